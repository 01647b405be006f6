import type { VaultDocument } from '@kinrelay/shared/documents/documentSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { createSerialRunner } from '@/store/createSerialRunner';
import { findSnapshot, useRecordCacheStore } from '@/store/useRecordCacheStore';
import {
  getImageFile,
  getOriginalFile,
  listKeptDocuments,
  loadDocumentFile,
  removeStaleFiles,
  useCachedDocumentsStore,
} from './documentCache';
import { removeObsoleteUploads } from './uploadQueue';

function getSnapshots(): RecordSnapshot[] {
  return useRecordCacheStore.getState().snapshots;
}

/** Waits for every task, so that one failure neither stops nor outruns the others. */
async function waitForAll(tasks: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

async function cachePhoto({ id, photoDocId }: RecordSnapshot): Promise<void> {
  if (photoDocId) {
    await loadDocumentFile(getImageFile(id, photoDocId, 'thumbnail'));
  }
}

async function cacheDocument(recordId: string, document: VaultDocument): Promise<void> {
  // Earlier downloads may have taken minutes, during which access or the user's choice can change.
  const record = findSnapshot(recordId);
  if (!record || !listKeptDocuments(record).some(({ id }) => id === document.id)) {
    return;
  }
  if (document.hasPreview) {
    await loadDocumentFile(getImageFile(recordId, document.id, 'preview'));
  }
  await loadDocumentFile(getOriginalFile(recordId, document));
  useCachedDocumentsStore.setState((state) => ({
    [recordId]: [...(state[recordId] ?? []), document.id],
  }));
}

async function cacheKeptDocuments(record: RecordSnapshot): Promise<void> {
  const cachedIds = new Set(useCachedDocumentsStore.getState()[record.id]);
  const errors: unknown[] = [];
  for (const document of listKeptDocuments(record).filter(({ id }) => !cachedIds.has(id))) {
    await cacheDocument(record.id, document).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

// Two runners, so that a removal never waits for a long download.
const runRemovals = createSerialRunner(() => waitForAll(getSnapshots().map(removeStaleFiles)));
const runDownloads = createSerialRunner(() => waitForAll(getSnapshots().map(cacheKeptDocuments)));

/** Makes the files on disk match the snapshots. Rejects when something is left to retry. */
export async function syncDocumentCache(): Promise<void> {
  await runRemovals();
  await waitForAll([
    // The new photo is on disk before its upload, which the screens show meanwhile, is removed.
    waitForAll(getSnapshots().map(cachePhoto)).finally(removeObsoleteUploads),
    runDownloads(),
  ]);
}
