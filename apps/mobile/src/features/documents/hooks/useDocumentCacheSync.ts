import { MINUTE_MS } from '@kinrelay/shared/common/dates';
import { useEffect } from 'react';
import { useRecordCacheStore, useRecordIndexStore } from '@/store/useRecordCacheStore';
import { useWaitingUploadCount } from '@/store/useUploadQueueStore';
import { useKeptIdsStore, useOpenDocumentStore } from '../store/documentCache';
import { syncDocumentCache } from '../store/syncDocumentCache';

const RETRY_DELAY_MS = MINUTE_MS;

/** Runs `syncDocumentCache` whenever one of its inputs changes, and again after a failure. */
export function useDocumentCacheSync(isConnected: boolean): void {
  const snapshots = useRecordCacheStore((state) => state.snapshots);
  const recordCount = useRecordIndexStore((state) => Object.keys(state.syncedAtByRecordId).length);
  const keptIds = useKeptIdsStore((state) => state.keptIds);
  const openDocumentId = useOpenDocumentStore((state) => state.documentId);
  const waitingUploadCount = useWaitingUploadCount();

  useEffect(() => {
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    function runSync(): void {
      syncDocumentCache().catch(() => {
        if (isCurrent && isConnected) {
          retryTimer = setTimeout(runSync, RETRY_DELAY_MS);
        }
      });
    }
    runSync();
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [snapshots, recordCount, keptIds, openDocumentId, waitingUploadCount, isConnected]);
}
