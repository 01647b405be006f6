import { hasErrorCode } from '@kinrelay/shared/common/CodedError';
import { removeSyncedEdits } from '@kinrelay/shared/sync/queuedEdits';
import { fetchSnapshot, listRecordIds } from '@/services/api/endpoints/sync';
import { createSerialRunner } from './createSerialRunner';
import { rewriteUnsavedStores } from './createStores';
import {
  createCacheGuard,
  isSnapshotUnsaved,
  markRecordSynced,
  removeCachedRecord,
  rewriteUnsavedSnapshots,
  saveSnapshot,
} from './recordCache';
import { sendUnreportedViews } from './recordViews';
import { sendQueuedEdits } from './sendQueuedEdits';
import { getQueuedEdits, saveQueuedEdits } from './useEditQueueStore';
import { findSnapshot, listCachedRecordIds, useRecordCacheStore } from './useRecordCacheStore';

const refreshRunnerByRecordId = new Map<string, () => Promise<void>>();

async function downloadRecord(recordId: string): Promise<void> {
  const isCacheCurrent = createCacheGuard();
  const file = await fetchSnapshot(
    recordId,
    useRecordCacheStore.getState().etagByRecordId[recordId]
  );
  if (!isCacheCurrent()) {
    return;
  }
  if (file) {
    await saveSnapshot(file);
  }
  // Until the snapshot is on disk, a restart shows the older one, with its sync time and its edits.
  if (!isCacheCurrent() || isSnapshotUnsaved(recordId)) {
    return;
  }

  markRecordSynced(recordId);
  const snapshot = findSnapshot(recordId);
  const entries = getQueuedEdits();
  const remainingEntries = snapshot ? removeSyncedEdits(entries, snapshot) : entries;
  if (remainingEntries.length < entries.length) {
    await saveQueuedEdits(remainingEntries);
  }
}

async function downloadOrRemoveRecord(recordId: string): Promise<void> {
  try {
    await downloadRecord(recordId);
  } catch (error) {
    if (!hasErrorCode(error, 'record_not_found')) {
      throw error;
    }
    await removeCachedRecord(recordId);
  }
}

/** Requests for one record run one at a time, so an older snapshot never replaces a newer one. */
function refreshRecord(recordId: string): Promise<void> {
  const runRefresh =
    refreshRunnerByRecordId.get(recordId) ??
    createSerialRunner(() => downloadOrRemoveRecord(recordId));
  refreshRunnerByRecordId.set(recordId, runRefresh);
  return runRefresh();
}

/** A cached record that the list omits is requested too, and its 404 removes it. */
async function refreshEveryRecord(): Promise<void> {
  const listedIds = await listRecordIds();
  const refreshes = [...new Set([...listedIds, ...listCachedRecordIds()])].map(refreshRecord);
  // One failing record is reported only after the others have been refreshed.
  await Promise.allSettled(refreshes);
  await Promise.all(refreshes);
}

const refreshRecordCache = createSerialRunner(async () => {
  const isCacheCurrent = createCacheGuard();
  const result = await refreshEveryRecord().then(
    () => ({ status: 'ready', error: null }) as const,
    (error: unknown) => ({ status: 'error', error }) as const
  );
  if (isCacheCurrent()) {
    useRecordCacheStore.setState(result);
  }
});

/**
 * Sends the queued edits and refreshes every record. Resolves once a refresh that started after
 * this call has ended. Never rejects.
 */
export async function syncRecords(): Promise<void> {
  rewriteUnsavedStores();
  rewriteUnsavedSnapshots();
  await sendQueuedEdits();
  await Promise.all([refreshRecordCache(), sendUnreportedViews()]);
}

/** `syncRecords` for one record. Never rejects: the next full sync repeats a failed refresh. */
export async function syncRecord(recordId: string): Promise<void> {
  await sendQueuedEdits();
  await Promise.allSettled([refreshRecord(recordId)]);
}
