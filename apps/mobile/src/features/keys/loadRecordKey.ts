import { CodedError } from '@kinrelay/shared/common/CodedError';
import { unwrapRecordKey, type RecordKey } from '@kinrelay/shared/keys/recordKey';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { getServices } from '@/services/Services';

export async function loadPrivateKey(): Promise<string> {
  const privateKey = await getServices().credentialStore.getCredential('privateKey');
  if (!privateKey) {
    throw new CodedError('private_key_unavailable', 'The credential store has no privateKey');
  }
  return privateKey;
}

/** Unwraps the copy in the cached snapshot, so it needs no connection. */
export async function loadRecordKey({
  id: recordId,
  recordKey,
}: RecordSnapshot): Promise<RecordKey> {
  const { keyVersion, wrappedKey } = recordKey;
  if (!wrappedKey) {
    throw new CodedError('record_key_not_held', `recordId ${recordId} has no wrappedKey`);
  }
  return unwrapRecordKey({ recordId, keyVersion, wrappedKey }, await loadPrivateKey());
}
