import { useRecordCacheStore } from '@/store/useRecordCacheStore';

// PLACEHOLDER
/** Puts `snapshots` in the record cache, as if they had just synced. */
export function setCachedRecords(...snapshots) {
  useRecordCacheStore.setState({ snapshots, status: 'ready' });
}
