import { CodedError } from '@kinrelay/shared/common/CodedError';
import { MAX_DOCUMENT_NAME_LENGTH } from '@kinrelay/shared/documents/documentSchemas';
import { sanitizeFileName } from '@kinrelay/shared/documents/fileNames';
import { createId } from '@/services/createId';
import type { PickedFile } from '@/services/documentPicker/DocumentPicker';
import { waitForPendingWrites } from '@/services/encryptedStorage/encryptedStorage';
import { USER_FILES_DIRECTORY } from '@/services/fileCache/cachePaths';
import { getServices } from '@/services/Services';
import { findSnapshot, useRecordIndexStore } from '@/store/useRecordCacheStore';
import {
  getQueuedUploads,
  useUploadQueueStore,
  type QueuedUpload,
} from '@/store/useUploadQueueStore';

const UPLOADS_DIRECTORY = `${USER_FILES_DIRECTORY}/uploads`;

function getUploadDirectory(uploadId: string): string {
  return `${UPLOADS_DIRECTORY}/${uploadId}`;
}

export function getUploadPath({ id, metadata }: Omit<QueuedUpload, 'status'>): string {
  return `${getUploadDirectory(id)}/${sanitizeFileName(metadata.fileName)}`;
}

/** Resolves when the file and its queue entry are on disk. `DocumentRuntime` then sends it. */
export async function enqueueUpload(
  file: PickedFile,
  fields: Omit<QueuedUpload['metadata'], 'fileName'>
): Promise<void> {
  const upload: QueuedUpload = {
    id: createId(),
    metadata: { ...fields, fileName: file.fileName.slice(-MAX_DOCUMENT_NAME_LENGTH) },
    status: { state: 'waiting', failureCount: 0 },
  };
  try {
    await getServices().fileCache.importFile(file.uri, getUploadPath(upload));
  } catch {
    await removeUpload(upload.id);
    throw new CodedError('file_unreadable', `importFile failed for upload ${upload.id}`);
  }
  useUploadQueueStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
  await waitForPendingWrites();
}

/** Aborts the upload if it is being sent, and deletes the phone's copy of the file. */
export async function removeUpload(uploadId: string): Promise<void> {
  useUploadQueueStore.setState(({ uploads }) => ({
    uploads: uploads.filter(({ id }) => id !== uploadId),
  }));
  await getServices().fileCache.removePath(getUploadDirectory(uploadId));
}

/** The copy is kept during the scan, because until then it is the only way to show a new photo. */
function isUploadObsolete({ id, metadata, status }: QueuedUpload): boolean {
  const snapshot = findSnapshot(metadata.recordId);
  if (!snapshot) {
    return !(metadata.recordId in useRecordIndexStore.getState().syncedAtByRecordId);
  }
  return (
    status.state === 'acknowledged' &&
    snapshot.revision >= status.revision &&
    snapshot.documents.find((document) => document.id === id)?.scanState !== 'pending'
  );
}

/** Removes the uploads that have been scanned, and those of records that are no longer shared. */
export async function removeObsoleteUploads(): Promise<void> {
  await Promise.all(
    getQueuedUploads()
      .filter(isUploadObsolete)
      .map(({ id }) => removeUpload(id))
  );
}

/** For start-up only, because `enqueueUpload` stores a file before its queue entry. */
export async function removeUnqueuedUploadFiles(): Promise<void> {
  const queuedIds = getQueuedUploads().map(({ id }) => id);
  const storedIds = await getServices().fileCache.listDirectory(UPLOADS_DIRECTORY);
  await Promise.all(storedIds.filter((id) => !queuedIds.includes(id)).map(removeUpload));
}
