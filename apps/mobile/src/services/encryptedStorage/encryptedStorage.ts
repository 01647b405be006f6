import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, managedNonce, randomBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import { getServices } from '../Services';

const DIRECTORY = 'state';
const createCipher = managedNonce(xchacha20poly1305);

let storageKey: Uint8Array;
let writeQueue: Promise<unknown> = Promise.resolve();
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

export async function readEncryptedJson<Value>(name: string): Promise<Value | null> {
  const text = await getServices().fileCache.readText(`${DIRECTORY}/${name}`);
  if (text === null) {
    return null;
  }
  return JSON.parse(
    bytesToUtf8(createCipher(storageKey, utf8ToBytes(name)).decrypt(base64.decode(text)))
  );
}

function enqueueWrite(write: () => Promise<void>): Promise<void> {
  const completion = writeQueue.then(write);
  writeQueue = Promise.allSettled([completion]);
  return completion;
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

export async function waitForPendingWrites(): Promise<void> {
  await writeQueue;
}
