/* eslint-disable -- PLACEHOLDER */
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useRecordCacheStore } from './useRecordCacheStore';

/** Every cached record, with its pending edits applied. References are stable between changes. */
export function useRecords(): RecordSnapshot[] {
  return useRecordCacheStore((state) => state.snapshots);
}

export function useRecord(recordId: string): RecordSnapshot | undefined {
  return useRecords().find((record) => record.id === recordId);
}

export function getRecords(): RecordSnapshot[] {
  return useRecordCacheStore.getState().snapshots;
}

export function getRecord(recordId: string): RecordSnapshot | undefined {
  return getRecords().find((record) => record.id === recordId);
}
