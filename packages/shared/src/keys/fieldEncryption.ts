import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, managedNonce, utf8ToBytes, type Cipher } from '@noble/ciphers/utils.js';
import { base64urlnopad } from '@scure/base';
import type { RecordScope } from '../records/scopes';
import type { RecordKey } from './recordKey';

const FORMAT_VERSION = 'v1';

export interface FieldLocation {
  scope: RecordScope;
  /** The id of the list item or group row, or `null` for a top-level field of a form. */
  rowId: string | null;
  fieldKey: string;
}

function createFieldCipher(
  { recordId, keyVersion, keyBytes }: RecordKey,
  { scope, rowId, fieldKey }: FieldLocation
): Cipher {
  const associatedData = [FORMAT_VERSION, keyVersion, recordId, scope, rowId, fieldKey];
  return managedNonce(xchacha20poly1305)(keyBytes, utf8ToBytes(JSON.stringify(associatedData)));
}

/** Returns `v1.<keyVersion>.<base64url of nonce, ciphertext and tag>`. */
export function encryptField(
  plaintext: string,
  recordKey: RecordKey,
  location: FieldLocation
): string {
  const payload = createFieldCipher(recordKey, location).encrypt(utf8ToBytes(plaintext));
  return `${FORMAT_VERSION}.${recordKey.keyVersion}.${base64urlnopad.encode(payload)}`;
}

/** Throws when `ciphertext` was altered, or was made with another key or for another `location`. */
export function decryptField(
  ciphertext: string,
  recordKey: RecordKey,
  location: FieldLocation
): string {
  const [, , payload = ''] = ciphertext.split('.');
  const cipher = createFieldCipher(recordKey, location);
  return bytesToUtf8(cipher.decrypt(base64urlnopad.decode(payload)));
}
