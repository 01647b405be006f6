import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { createPersistedUserStore, createUserStore } from './createStores';

interface RecordCacheState {
  /** As the server sent them, oldest record first. Screens read them through `recordSelectors`. */
  snapshots: RecordSnapshot[];
  etagByRecordId: Record<string, string | undefined>;
  /** The result of the latest sync of all records; `loading` until the first one ends. */
  status: 'loading' | 'ready' | 'error';
  error: unknown;
}

export const useRecordCacheStore = createUserStore<RecordCacheState>({
  snapshots: [],
  etagByRecordId: {},
  status: 'loading',
  error: null,
});

export function findSnapshot(recordId: string): RecordSnapshot | undefined {
  return useRecordCacheStore.getState().snapshots.find(({ id }) => id === recordId);
}

/** Lists the records that have a file. It is apart from them, so that a 304 rewrites no record. */
export const useRecordIndexStore = createPersistedUserStore<{
  syncedAtByRecordId: Record<string, string>;
}>('recordIndex', { syncedAtByRecordId: {} });

/** Includes a record whose file is unreadable, and one that the index has lost. */
export function listCachedRecordIds(): string[] {
  const indexedIds = Object.keys(useRecordIndexStore.getState().syncedAtByRecordId);
  const loadedIds = useRecordCacheStore.getState().snapshots.map(({ id }) => id);
  return [...new Set([...indexedIds, ...loadedIds])];
}
