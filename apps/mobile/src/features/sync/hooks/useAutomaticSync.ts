import { MINUTE_MS } from '@kinrelay/shared/common/dates';
import { useEffect } from 'react';
import { syncRecords } from '@/store/syncRecords';
import { useConnectivityStore } from '@/store/useConnectivityStore';
import { useSessionStore } from '@/store/useSessionStore';
import { useIsAppActive } from './useIsAppActive';

/** Push events bring changes at once. The poll covers a lost event. */
const POLL_INTERVAL_MS = MINUTE_MS;

/** Syncs at launch, in the foreground, on reconnection, after sign-in and at an interval. */
export function useAutomaticSync(): void {
  const isAppActive = useIsAppActive();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');

  useEffect(() => {
    if (!isAppActive) {
      return;
    }
    // Offline this fails at once, which ends the loading state of an empty cache.
    void syncRecords();
    if (isOnline && isSignedIn) {
      const timer = setInterval(syncRecords, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isAppActive, isOnline, isSignedIn]);
}
