import type { RecordSnapshot } from '../records/recordSchemas';

/** Whether this phone can open a record's sensitive fields, and otherwise why not. */
export type RecordKeyStatus =
  'available' | 'notShared' | 'privateKeyMissing' | 'notCreated' | 'notDelivered' | 'noHolder';

export function getRecordKeyStatus(
  { permissions, recordKey }: RecordSnapshot,
  hasPrivateKey: boolean
): RecordKeyStatus {
  if (!permissions.canReadSensitive) {
    return 'notShared';
  }
  if (!hasPrivateKey) {
    return 'privateKeyMissing';
  }
  if (recordKey.wrappedKey) {
    return 'available';
  }
  if (recordKey.keyVersion === 0) {
    return 'notCreated';
  }
  return recordKey.holderCount === 0 ? 'noHolder' : 'notDelivered';
}
