import type { DocumentVariant, UploadMetadata } from '@kinrelay/shared/documents/documentSchemas';
import { editResponseSchema, type EditResponse } from '@kinrelay/shared/sync/editRequest';
import { getServices } from '../../Services';
import { apiClient } from '../apiClient';
import { downloadApiFile } from '../downloadApiFile';

interface UploadRequest {
  metadata: UploadMetadata;
  /** The file's path in the file cache. */
  path: string;
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Has no timeout, because 50 MB can take many minutes. The caller aborts a stalled request. */
export async function postDocument({
  metadata,
  path,
  signal,
  onProgress,
}: UploadRequest): Promise<EditResponse> {
  const form = new FormData();
  form.append('metadata', JSON.stringify(metadata));
  form.append('file', await getServices().fileCache.createUploadPart(path));
  const response = await apiClient.postForm('/documents', form, {
    signal,
    timeout: 0,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  // The phone deletes its copy after this response, so a proxy's page must not pass for it.
  return editResponseSchema.parse(response.data);
}

export function downloadDocument(
  documentId: string,
  variant: DocumentVariant,
  path: string
): Promise<string> {
  return downloadApiFile(`/documents/${documentId}/${variant}`, path);
}
