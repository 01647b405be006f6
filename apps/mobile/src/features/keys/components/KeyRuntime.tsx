import { useEffect, type ReactNode } from 'react';
import { useRecordCacheStore, useRecordIndexStore } from '@/store/useRecordCacheStore';
import { useSessionStore } from '@/store/useSessionStore';
import { syncRecordKeys } from '../syncRecordKeys';

/** After every sync, creates missing record keys and delivers them to entitled members. */
export function KeyRuntime(): ReactNode {
  const canUseKeys = useSessionStore((state) => state.status === 'signedIn' && state.hasPrivateKey);
  const snapshots = useRecordCacheStore((state) => state.snapshots);
  const syncedAtByRecordId = useRecordIndexStore((state) => state.syncedAtByRecordId);

  useEffect(() => {
    if (canUseKeys) {
      void syncRecordKeys();
    }
  }, [canUseKeys, snapshots, syncedAtByRecordId]);
  return null;
}
