import { getFailureCount } from '@kinrelay/shared/sync/queuedEdits';
import { getRetryDelayMs } from '@kinrelay/shared/sync/replayEditQueue';
import { useEffect } from 'react';
import { useShallow } from 'zustand/shallow';
import { syncRecords } from '@/store/syncRecords';
import { useEditQueueStore } from '@/store/useEditQueueStore';

/** Schedules a sync after each failure to send an edit, with exponential backoff. */
export function useEditRetry(): void {
  const failureCounts = useEditQueueStore(
    useShallow(({ entries }) => entries.map(getFailureCount).filter((count) => count > 0))
  );

  useEffect(() => {
    if (failureCounts.length > 0) {
      const timer = setTimeout(syncRecords, getRetryDelayMs(Math.max(...failureCounts)));
      return () => clearTimeout(timer);
    }
  }, [failureCounts]);
}
