import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useUploadQueueStore, type QueuedUpload } from '@/store/useUploadQueueStore';

/** Lists the record's document uploads that its snapshot does not show yet. */
export function useUnlistedUploads(record: RecordSnapshot): QueuedUpload[] {
  const uploads = useUploadQueueStore((state) => state.uploads);
  return uploads.filter(
    ({ id, metadata, status }) =>
      metadata.recordId === record.id &&
      !metadata.isPhoto &&
      (status.state !== 'acknowledged' || record.revision < status.revision) &&
      !record.documents.some((document) => document.id === id)
  );
}

/** Returns the most recently chosen photo, until its scan has ended. */
export function usePhotoUpload(recordId: string): QueuedUpload | undefined {
  return useUploadQueueStore(({ uploads }) =>
    uploads.filter(({ metadata }) => metadata.recordId === recordId && metadata.isPhoto).at(-1)
  );
}
