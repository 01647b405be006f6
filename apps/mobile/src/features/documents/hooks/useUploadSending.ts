import { getRetryDelayMs } from '@kinrelay/shared/sync/replayEditQueue';
import { useEffect } from 'react';
import { useUploadQueueStore } from '@/store/useUploadQueueStore';
import { sendQueuedUploads } from '../store/sendQueuedUploads';

/** Sends a new upload at once, a failed one after a backoff, and all of them on reconnection. */
export function useUploadSending(isConnected: boolean): void {
  const uploads = useUploadQueueStore((state) => state.uploads);

  useEffect(() => {
    if (isConnected) {
      sendQueuedUploads();
    }
  }, [isConnected]);

  useEffect(() => {
    const failureCounts = uploads.flatMap(({ status }) =>
      status.state === 'waiting' ? status.failureCount : []
    );
    if (failureCounts.length === 0) {
      return undefined;
    }
    const failureCount = Math.min(...failureCounts);
    const timer = setTimeout(
      sendQueuedUploads,
      failureCount === 0 ? 0 : getRetryDelayMs(failureCount)
    );
    return () => clearTimeout(timer);
  }, [uploads]);
}
