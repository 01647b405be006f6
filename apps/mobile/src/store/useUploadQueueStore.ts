import type { UploadMetadata } from '@kinrelay/shared/documents/documentSchemas';
import { createPersistedUserStore } from './createStores';

export type UploadStatus =
  | { state: 'waiting'; failureCount: number }
  /** `reason` is shown to the user. With `canRetry`, the same file may be accepted later. */
  | { state: 'refused'; reason: string; canRetry: boolean }
  /** A snapshot with at least `revision` reflects the upload. */
  | { state: 'acknowledged'; revision: number };

export interface QueuedUpload {
  /** The id of the document that the upload creates. */
  id: string;
  metadata: Omit<UploadMetadata, 'id'>;
  status: UploadStatus;
}

export const useUploadQueueStore = createPersistedUserStore<{ uploads: QueuedUpload[] }>(
  'uploadQueue',
  { uploads: [] }
);

export function getQueuedUploads(): QueuedUpload[] {
  return useUploadQueueStore.getState().uploads;
}

export function setUploadStatus(uploadId: string, status: UploadStatus): void {
  useUploadQueueStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === uploadId ? { ...upload, status } : upload)),
  }));
}

/** Counts the files that the server does not have, which signing out would discard. */
export function useWaitingUploadCount(): number {
  return useUploadQueueStore(
    ({ uploads }) => uploads.filter(({ status }) => status.state !== 'acknowledged').length
  );
}
