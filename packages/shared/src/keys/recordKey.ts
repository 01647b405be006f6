import { randomBytes } from '@noble/ciphers/utils.js';
import { decryptWithPrivateKey, encryptToPublicKey } from './userKeyPair';

const RECORD_KEY_BYTES = 32;

export interface RecordKeyId {
  recordId: string;
  keyVersion: number;
}

/** The key of one record's sensitive fields. It exists only in a phone's memory. */
export interface RecordKey extends RecordKeyId {
  keyBytes: Uint8Array;
}

function getWrapInfo({ recordId, keyVersion }: RecordKeyId): string {
  return `kinrelay/record-key/v1/${recordId}/${keyVersion}`;
}

export function generateRecordKey({ recordId, keyVersion }: RecordKeyId): RecordKey {
  return { recordId, keyVersion, keyBytes: randomBytes(RECORD_KEY_BYTES) };
}

export function wrapRecordKey(recordKey: RecordKey, publicKey: string): Promise<string> {
  return encryptToPublicKey(recordKey.keyBytes, publicKey, getWrapInfo(recordKey));
}

/** Rejects when `wrappedKey` was made for another key pair, record or key version. */
export async function unwrapRecordKey(
  { recordId, keyVersion, wrappedKey }: RecordKeyId & { wrappedKey: string },
  privateKey: string
): Promise<RecordKey> {
  const info = getWrapInfo({ recordId, keyVersion });
  const keyBytes = await decryptWithPrivateKey(wrappedKey, privateKey, info);
  return { recordId, keyVersion, keyBytes };
}
