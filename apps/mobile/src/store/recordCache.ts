import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import {
  hasAccessEnded,
  isReadAccessReduced,
  redactInaccessibleEdits,
} from '@kinrelay/shared/sync/accessLoss';
import { getSessionToken } from '@/services/api/apiClient';
import type { TaggedSnapshot } from '@/services/api/endpoints/sync';
import {
  listEncryptedNames,
  readEncryptedJson,
  removeEncryptedJson,
  writeEncryptedJson,
} from '@/services/encryptedStorage/encryptedStorage';
import { removeExportFiles } from '@/services/exportFiles';
import { getRecordFilesDirectory } from '@/services/fileCache/cachePaths';
import { getServices } from '@/services/Services';
import { clearStorageError, trackStorageWrite, useStorageErrorStore } from './createStores';
import { queryClient } from './queryClient';
import { getQueuedEdits, saveQueuedEdits } from './useEditQueueStore';
import {
  findSnapshot,
  listCachedRecordIds,
  useRecordCacheStore,
  useRecordIndexStore,
} from './useRecordCacheStore';

const RECORDS_DIRECTORY = 'records';

let cacheGeneration = 0;

/** The returned function turns false at sign-out, after which a late response must be dropped. */
export function createCacheGuard(): () => boolean {
  const generation = cacheGeneration;
  const sessionToken = getSessionToken();
  return () => generation === cacheGeneration && sessionToken === getSessionToken();
}

function getFileName(recordId: string): string {
  return `${RECORDS_DIRECTORY}/${recordId}`;
}

function publishSnapshot({ snapshot, etag }: TaggedSnapshot): void {
  useRecordCacheStore.setState(({ snapshots, etagByRecordId }) => ({
    snapshots: [...snapshots.filter(({ id }) => id !== snapshot.id), snapshot].sort(
      (left, right) =>
        left.createdAt.localeCompare(right.createdAt) || left.id.localeCompare(right.id)
    ),
    etagByRecordId: { ...etagByRecordId, [snapshot.id]: etag },
  }));
}

function writeSnapshot(file: TaggedSnapshot): Promise<void> {
  const fileName = getFileName(file.snapshot.id);
  return trackStorageWrite(fileName, writeEncryptedJson(fileName, file));
}

export function isSnapshotUnsaved(recordId: string): boolean {
  return useStorageErrorStore.getState().failedNames.includes(getFileName(recordId));
}

export function rewriteUnsavedSnapshots(): void {
  const { snapshots, etagByRecordId } = useRecordCacheStore.getState();
  for (const snapshot of snapshots.filter(({ id }) => isSnapshotUnsaved(id))) {
    void writeSnapshot({ snapshot, etag: etagByRecordId[snapshot.id] });
  }
}

/** An unreadable file is skipped: the other records still open, and the next sync replaces it. */
async function loadSnapshot(recordId: string): Promise<void> {
  const file = await readEncryptedJson<TaggedSnapshot>(getFileName(recordId)).catch(() => null);
  if (file) {
    publishSnapshot(file);
  }
}

export function markRecordSynced(recordId: string): void {
  const syncedAt = getServices().clock.now().toISOString();
  useRecordIndexStore.setState(({ syncedAtByRecordId }) => ({
    syncedAtByRecordId: { ...syncedAtByRecordId, [recordId]: syncedAt },
  }));
}

/** Removes what was derived from a snapshot under wider permissions than `snapshot` has. */
async function removeDerivedData(recordId: string, snapshot: RecordSnapshot | null): Promise<void> {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(recordId) });
  await saveQueuedEdits(
    redactInaccessibleEdits(getQueuedEdits(), recordId, snapshot?.permissions ?? null)
  );
  await getServices().fileCache.removePath(getRecordFilesDirectory(recordId));
  await removeExportFiles();
}

export async function saveSnapshot(file: TaggedSnapshot): Promise<void> {
  const { snapshot } = file;
  const previousSnapshot = findSnapshot(snapshot.id);
  const isCacheCurrent = createCacheGuard();
  // Before the new snapshot is stored, so that an interrupted removal is repeated.
  if (previousSnapshot && isReadAccessReduced(previousSnapshot.permissions, snapshot.permissions)) {
    await removeDerivedData(snapshot.id, snapshot);
  }
  if (isCacheCurrent()) {
    publishSnapshot(file);
    await writeSnapshot(file);
  }
}

export async function removeCachedRecord(recordId: string): Promise<void> {
  useRecordCacheStore.setState(({ snapshots, etagByRecordId }) => ({
    snapshots: snapshots.filter(({ id }) => id !== recordId),
    etagByRecordId: { ...etagByRecordId, [recordId]: undefined },
  }));
  await removeEncryptedJson(getFileName(recordId));
  clearStorageError(getFileName(recordId));
  await removeDerivedData(recordId, null);
  // Last, so that an interrupted removal is repeated.
  useRecordIndexStore.setState(({ syncedAtByRecordId }) => {
    const { [recordId]: removedEntry, ...remainingEntries } = syncedAtByRecordId;
    return { syncedAtByRecordId: remainingEntries };
  });
}

/** Enforces the end date of each membership. It needs no network. */
export async function removeEndedRecords(): Promise<void> {
  const now = getServices().clock.now();
  const endedSnapshots = useRecordCacheStore
    .getState()
    .snapshots.filter(({ permissions }) => hasAccessEnded(permissions, now));
  await Promise.all(endedSnapshots.map(({ id }) => removeCachedRecord(id)));
}

/** Runs at start-up, after the stores are hydrated: reads the cached records from disk. */
export async function loadRecordCache(): Promise<void> {
  // The directory is listed too, because the index is empty after its own file was damaged.
  const fileNames = await listEncryptedNames(RECORDS_DIRECTORY);
  await Promise.all([...new Set([...listCachedRecordIds(), ...fileNames])].map(loadSnapshot));
  await removeEndedRecords();
}

/** For sign-out: removes every cached record and queued edit, and abandons a running sync. */
export async function clearRecordCache(): Promise<void> {
  cacheGeneration += 1;
  useStorageErrorStore.setState({ failedNames: [] });
  useRecordCacheStore.setState(useRecordCacheStore.getInitialState());
  useRecordIndexStore.setState({ syncedAtByRecordId: {} });
  await Promise.all([saveQueuedEdits([]), removeEncryptedJson(RECORDS_DIRECTORY)]);
}
