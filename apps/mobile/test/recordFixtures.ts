import { markRecordSynced } from '@/store/recordCache';
import { getQueuedEdits } from '@/store/useEditQueueStore';
import { useRecordCacheStore } from '@/store/useRecordCacheStore';

/** Puts `snapshots` in the record cache, as if they had just synced. */
export function setCachedRecords(...snapshots) {
  useRecordCacheStore.setState({ snapshots, status: 'ready' });
  snapshots.forEach(({ id }) => markRecordSynced(id));
}

/** Makes `api`, a `FakeApi`, answer the next sync with `snapshots`. */
export function setServerRecords(api, ...snapshots) {
  api.setResponse('GET /records', { data: { records: snapshots.map(({ id }) => ({ id })) } });
  for (const snapshot of snapshots) {
    const headers = { etag: `"${snapshot.revision}"` };
    api.setResponse(`GET /records/${snapshot.id}`, { data: snapshot, headers });
  }
}

/** Lists the edits that were passed to `enqueueEdit` and are still in the queue. */
export function listQueuedEdits() {
  return getQueuedEdits().map((entry) => entry.edit);
}
