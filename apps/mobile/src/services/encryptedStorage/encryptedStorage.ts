import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, managedNonce, randomBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import { createTaskQueue } from '../createTaskQueue';
import { getServices } from '../Services';

const DIRECTORY = 'state';
const createCipher = managedNonce(xchacha20poly1305);

let storageKey: Uint8Array;
const enqueueWrite = createTaskQueue();
const waitingWrites = new Map<string, { value: unknown; completion: Promise<void> }>();

/** Loads the storage key from the keychain, or creates it on the first launch. */
export async function openEncryptedStorage(): Promise<void> {
  const { credentialStore, fileCache } = getServices();
  const storedKey = await credentialStore.getCredential('storageKey');
  storageKey = storedKey ? base64.decode(storedKey) : randomBytes(32);
  if (!storedKey) {
    // Files that outlived their key can never be decrypted.
    await fileCache.removePath(DIRECTORY);
    await credentialStore.setCredential('storageKey', base64.encode(storageKey));
  }
}

/**
 * Returns `null` for a missing file and for a damaged one, which a power loss during a write can
 * leave. Rejects when the file cannot be read, because a later attempt may succeed.
 */
export async function readEncryptedJson<Value>(name: string): Promise<Value | null> {
  const text = await getServices().fileCache.readText(`${DIRECTORY}/${name}`);
  if (text === null) {
    return null;
  }
  try {
    return JSON.parse(
      bytesToUtf8(createCipher(storageKey, utf8ToBytes(name)).decrypt(base64.decode(text)))
    );
  } catch {
    return null;
  }
}

export function listEncryptedNames(directoryName: string): Promise<string[]> {
  return getServices().fileCache.listDirectory(`${DIRECTORY}/${directoryName}`);
}

/** Writes run one at a time. Of several waiting values for one `name`, only the last is written. */
export function writeEncryptedJson(name: string, value: unknown): Promise<void> {
  const completion =
    waitingWrites.get(name)?.completion ??
    enqueueWrite(async () => {
      const plaintext = utf8ToBytes(JSON.stringify(waitingWrites.get(name)?.value));
      waitingWrites.delete(name);
      const ciphertext = createCipher(storageKey, utf8ToBytes(name)).encrypt(plaintext);
      await getServices().fileCache.writeText(`${DIRECTORY}/${name}`, base64.encode(ciphertext));
    });
  waitingWrites.set(name, { value, completion });
  return completion;
}

/** `name` may be a directory, which removes every name under it. */
export function removeEncryptedJson(name: string): Promise<void> {
  return enqueueWrite(() => getServices().fileCache.removePath(`${DIRECTORY}/${name}`));
}

export function waitForPendingWrites(): Promise<void> {
  return enqueueWrite(async () => undefined);
}
