import type { VaultDocument } from '@kinrelay/shared/documents/documentSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { getServices } from '@/services/Services';
import { createSerialRunner } from '@/store/createSerialRunner';
import { findSnapshot, useRecordCacheStore } from '@/store/useRecordCacheStore';
import {
  getImageFile,
  listKeptDocuments,
  listOfflineFiles,
  loadDocumentFile,
  removeStaleFiles,
  useCachedDocumentsStore,
} from './documentCache';
import { isConnected } from './isConnected';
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

function markDocumentCached(recordId: string, documentId: string): void {
  useCachedDocumentsStore.setState((state) => ({
    [recordId]: [...(state[recordId] ?? []), documentId],
  }));
}

/** Lists the kept documents that are not on disk, and marks the others as cached. */
async function listMissingDocuments(record: RecordSnapshot): Promise<VaultDocument[]> {
  const cachedIds = new Set(useCachedDocumentsStore.getState()[record.id]);
  const missingDocuments = [];
  for (const document of listKeptDocuments(record).filter(({ id }) => !cachedIds.has(id))) {
    const uris = await Promise.all(
      listOfflineFiles(record.id, document).map(({ path }) =>
        getServices().fileCache.getFileUri(path)
      )
    );
    if (uris.includes(null)) {
      missingDocuments.push(document);
    } else {
      markDocumentCached(record.id, document.id);
    }
  }
  return missingDocuments;
}

async function cacheDocument(recordId: string, document: VaultDocument): Promise<void> {
  // Earlier downloads may have taken minutes, during which access or the user's choice can change.
  const record = findSnapshot(recordId);
  if (record && listKeptDocuments(record).some(({ id }) => id === document.id)) {
    await waitForAll(listOfflineFiles(recordId, document).map(loadDocumentFile));
    markDocumentCached(recordId, document.id);
  }
}

/** One document that fails to download does not block the others. */
async function cacheKeptDocuments(record: RecordSnapshot): Promise<void> {
  const downloads = [];
  for (const document of await listMissingDocuments(record)) {
    if (isConnected()) {
      const download = cacheDocument(record.id, document);
      downloads.push(download);
      await Promise.allSettled([download]);
    }
  }
  await Promise.all(downloads);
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
