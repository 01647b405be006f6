import type { RecordKey } from '@kinrelay/shared/keys/recordKey';
import { getRecordKeyStatus, type RecordKeyStatus } from '@kinrelay/shared/keys/recordKeyStatus';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useQuery } from '@tanstack/react-query';
import { useSessionStore } from '@/store/useSessionStore';
import { loadRecordKey } from '../loadRecordKey';

export type MissingKeyReason = Exclude<RecordKeyStatus, 'available'> | 'loading' | 'unwrapFailed';

type RecordKeyResult = { recordKey: RecordKey } | { recordKey: null; reason: MissingKeyReason };

/** The mounted fields of a record share one unwrapped key, which is dropped with the last of them. */
export function useRecordKey(record: RecordSnapshot): RecordKeyResult {
  const status = useSessionStore((state) => getRecordKeyStatus(record, state.hasPrivateKey));
  const { data: recordKey, isError } = useQuery({
    queryKey: ['recordKey', record.id, record.recordKey.wrappedKey],
    queryFn: () => loadRecordKey(record),
    enabled: status === 'available',
    staleTime: Infinity,
    gcTime: 0,
  });
  if (status !== 'available') {
    return { recordKey: null, reason: status };
  }
  return recordKey
    ? { recordKey }
    : { recordKey: null, reason: isError ? 'unwrapFailed' : 'loading' };
}
