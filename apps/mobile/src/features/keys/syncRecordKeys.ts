import { CodedError, hasErrorCode } from '@kinrelay/shared/common/CodedError';
import type { KeyRecipient } from '@kinrelay/shared/keys/keySchemas';
import { generateRecordKey, wrapRecordKey } from '@kinrelay/shared/keys/recordKey';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { postRecordKey, putRecordKeyCopy } from '@/services/api/endpoints/keys';
import { createSerialRunner } from '@/store/createSerialRunner';
import { getRecords } from '@/store/recordSelectors';
import { syncRecord } from '@/store/syncRecords';
import { useSessionStore } from '@/store/useSessionStore';
import { loadRecordKey } from './loadRecordKey';

/**
 * Starts the next key version. The generated key is discarded here and used only once a snapshot
 * returns it, so two phones that race both end up with the one that the server kept.
 */
export async function createRecordKey(record: RecordSnapshot): Promise<void> {
  const publicKey = useSessionStore.getState().user?.publicKey;
  if (!publicKey) {
    throw new CodedError('private_key_unavailable', 'The signed-in user has no publicKey');
  }
  const keyVersion = record.recordKey.keyVersion + 1;
  const recordKey = generateRecordKey({ recordId: record.id, keyVersion });
  const wrappedKey = await wrapRecordKey(recordKey, publicKey);
  try {
    await postRecordKey(record.id, { keyVersion, publicKey, wrappedKey });
  } catch (error) {
    if (!hasErrorCode(error, 'record_key_exists')) {
      throw error;
    }
  }
  await syncRecord(record.id);
}

export async function deliverRecordKey(
  record: RecordSnapshot,
  { userId, publicKey }: KeyRecipient,
  { isConfirmed }: { isConfirmed: boolean }
): Promise<void> {
  const recordKey = await loadRecordKey(record);
  const wrappedKey = await wrapRecordKey(recordKey, publicKey);
  const { keyVersion } = recordKey;
  await putRecordKeyCopy(record.id, userId, { keyVersion, publicKey, wrappedKey, isConfirmed });
  await syncRecord(record.id);
}

function startKeyRequests(record: RecordSnapshot): Promise<void>[] {
  if (record.permissions.role === 'owner' && record.recordKey.keyVersion === 0) {
    return [createRecordKey(record)];
  }
  return record.recordKey.pendingRecipients
    .filter((recipient) => !recipient.needsConfirmation)
    .map((recipient) => deliverRecordKey(record, recipient, { isConfirmed: false }));
}

/** Never rejects: a failed step stays pending in the snapshot and is retried after the next sync. */
export const syncRecordKeys = createSerialRunner(async () => {
  await Promise.allSettled(getRecords().flatMap(startKeyRequests));
});
