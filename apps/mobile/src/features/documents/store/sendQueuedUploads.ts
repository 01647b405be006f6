import { SECOND_MS } from '@kinrelay/shared/common/dates';
import { getErrorCodeMessage, getErrorMessage } from '@kinrelay/shared/common/errorMessages';
import { ApiError } from '@/services/api/ApiError';
import { postDocument } from '@/services/api/endpoints/documents';
import { getServices } from '@/services/Services';
import { createSerialRunner } from '@/store/createSerialRunner';
import { createUserStore } from '@/store/createStores';
import { syncRecord } from '@/store/syncRecords';
import { showUpgradePrompt } from '@/store/useUpgradePromptStore';
import {
  getQueuedUploads,
  setUploadStatus,
  useUploadQueueStore,
  type QueuedUpload,
  type UploadStatus,
} from '@/store/useUploadQueueStore';
import { isConnected } from './isConnected';
import { getUploadPath } from './uploadQueue';

const IDLE_TIMEOUT_MS = 90 * SECOND_MS;
const REFUSAL_STATUS_CODES = [400, 402, 403, 404, 409, 413];
const INVALID_FILE_STATUS_CODES = [400, 413];

/** Apart from the queue, so that progress (from 0 to 1) is not written to disk. */
export const useActiveUploadStore = createUserStore<{ uploadId: string | null; progress: number }>({
  uploadId: null,
  progress: 0,
});

/** Posts the upload, and aborts it when no byte has been sent for `IDLE_TIMEOUT_MS`. */
async function postUpload(upload: QueuedUpload): Promise<UploadStatus> {
  const abortController = new AbortController();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  function reportProgress(progress: number): void {
    clearTimeout(idleTimer);
    if (!abortController.signal.aborted) {
      idleTimer = setTimeout(() => abortController.abort(), IDLE_TIMEOUT_MS);
      useActiveUploadStore.setState({ uploadId: upload.id, progress });
    }
  }
  // Cancelling and signing out both remove the queue entry.
  const unsubscribe = useUploadQueueStore.subscribe(({ uploads }) => {
    if (!uploads.some(({ id }) => id === upload.id)) {
      abortController.abort();
    }
  });

  reportProgress(0);
  try {
    const path = getUploadPath(upload);
    // React Native reports a missing file as a network error, which would be retried forever.
    if (!(await getServices().fileCache.getFileUri(path))) {
      return { state: 'refused', reason: getErrorCodeMessage('file_unreadable'), canRetry: false };
    }
    const { revision } = await postDocument({
      metadata: { id: upload.id, ...upload.metadata },
      path,
      signal: abortController.signal,
      onProgress: reportProgress,
    });
    return { state: 'acknowledged', revision };
  } finally {
    unsubscribe();
    // axios throttles progress events, so one can still follow the response.
    abortController.abort();
    clearTimeout(idleTimer);
    useActiveUploadStore.setState({ uploadId: null });
  }
}

function getFailureStatus(error: unknown, failureCount: number): UploadStatus {
  const isRefusal =
    error instanceof ApiError &&
    REFUSAL_STATUS_CODES.includes(error.statusCode) &&
    error.code !== 'upload_incomplete';
  if (!isRefusal) {
    return { state: 'waiting', failureCount: failureCount + 1 };
  }
  return {
    state: 'refused',
    reason: getErrorMessage(error),
    canRetry: !INVALID_FILE_STATUS_CODES.includes(error.statusCode),
  };
}

/** Tries each waiting upload once, in order. One that fails does not block the others. */
export const sendQueuedUploads = createSerialRunner(async () => {
  for (const upload of getQueuedUploads()) {
    if (
      upload.status.state !== 'waiting' ||
      !getQueuedUploads().includes(upload) ||
      !isConnected()
    ) {
      continue;
    }
    try {
      setUploadStatus(upload.id, await postUpload(upload));
      await syncRecord(upload.metadata.recordId);
    } catch (error) {
      setUploadStatus(upload.id, getFailureStatus(error, upload.status.failureCount));
      showUpgradePrompt(error);
    }
  }
});
