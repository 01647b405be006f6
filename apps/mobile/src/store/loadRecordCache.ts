import { loadSnapshot, removeEndedRecords } from './recordCache';
import { useRecordIndexStore } from './useRecordCacheStore';

/** Runs at start-up, after the stores are hydrated: reads the cached records from disk. */
export async function loadRecordCache(): Promise<void> {
  const recordIds = Object.keys(useRecordIndexStore.getState().syncedAtByRecordId);
  await Promise.all(recordIds.map(loadSnapshot));
  await removeEndedRecords();
}
