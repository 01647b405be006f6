import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { z } from 'zod';
import { deriveRecoverySecret, parseRecoveryKey } from './recoveryKey';

const FORMAT_PREFIX = 'v1.';
const ENCRYPTION_KEY_LABEL = 'kinrelay/private-key-encryption/v1';

const createCipher = managedNonce(xchacha20poly1305);

const keySchema = z
  .string()
  .regex(/^[\w-]{42}[AEIMQUYcgkosw048]$/, 'Expected 32 bytes in base64url.');

/** `v1.<base64url of nonce, ciphertext and tag>` */
export const encryptedPrivateKeySchema = z.string().regex(/^v1\.[\w-]{96}$/);

/** What the server needs to store a user's key pair without being able to use it. */
export const keyBackupSchema = z.object({
  publicKey: keySchema,
  encryptedPrivateKey: encryptedPrivateKeySchema,
  recoverySecret: keySchema,
});
export type KeyBackup = z.infer<typeof keyBackupSchema>;

function deriveEncryptionKey(secret: Uint8Array): Uint8Array {
  return hkdf(sha256, secret, undefined, utf8ToBytes(ENCRYPTION_KEY_LABEL), 32);
}

export function derivePublicKey(privateKey: string): string {
  return base64urlnopad.encode(x25519.getPublicKey(base64urlnopad.decode(privateKey)));
}

/** `secret` is the bytes of a recovery key, or a passkey's PRF output. */
export function encryptPrivateKey(privateKey: string, secret: Uint8Array): string {
  const cipher = createCipher(deriveEncryptionKey(secret));
  return FORMAT_PREFIX + base64urlnopad.encode(cipher.encrypt(base64urlnopad.decode(privateKey)));
}

/** Returns `null` when `encryptedPrivateKey` was not encrypted under `secret`. */
export function decryptPrivateKey(encryptedPrivateKey: string, secret: Uint8Array): string | null {
  const ciphertext = base64urlnopad.decode(encryptedPrivateKey.slice(FORMAT_PREFIX.length));
  try {
    return base64urlnopad.encode(createCipher(deriveEncryptionKey(secret)).decrypt(ciphertext));
  } catch {
    return null;
  }
}

export function createKeyBackup(privateKey: string, recoveryKey: string): KeyBackup {
  const recoveryKeyBytes = parseRecoveryKey(recoveryKey);
  return {
    publicKey: derivePublicKey(privateKey),
    encryptedPrivateKey: encryptPrivateKey(privateKey, recoveryKeyBytes),
    recoverySecret: deriveRecoverySecret(recoveryKeyBytes),
  };
}
