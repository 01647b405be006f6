import { decryptField, type FieldLocation } from '@kinrelay/shared/keys/fieldEncryption';
import type { RecordKey } from '@kinrelay/shared/keys/recordKey';

/** Returns `null` for ciphertext that `recordKey` does not decrypt, such as an earlier version's. */
export function tryDecryptField(
  ciphertext: string,
  recordKey: RecordKey,
  location: FieldLocation
): string | null {
  try {
    return decryptField(ciphertext, recordKey, location);
  } catch {
    return null;
  }
}
