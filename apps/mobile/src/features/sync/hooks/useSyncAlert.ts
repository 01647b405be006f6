import { needsDecision } from '@kinrelay/shared/sync/queuedEdits';
import type { IconName } from '@/components/ui/Icon';
import { useStorageErrorStore } from '@/store/createStores';
import { useConnectivityStore } from '@/store/useConnectivityStore';
import { useEditQueueStore } from '@/store/useEditQueueStore';
import { useRecordCacheStore } from '@/store/useRecordCacheStore';
import { useSessionStore } from '@/store/useSessionStore';
import type { Tone } from '@/theme/colors';
import { formatChangeCount } from '../formatChangeCount';

export interface SyncSummary {
  tone: Tone;
  icon: IconName;
  title: string;
  explanation: string;
}

interface SyncAlert extends SyncSummary {
  route: 'SignIn' | 'SyncStatus';
}

const STORAGE_ALERT: SyncAlert = {
  tone: 'error',
  icon: 'content-save-alert-outline',
  title: 'This phone could not save. Free some space.',
  explanation: 'Keep Kinrelay open until your changes have synced, or they may be lost.',
  route: 'SyncStatus',
};

const EXPIRED_SESSION_ALERT: SyncAlert = {
  tone: 'warning',
  icon: 'lock-clock',
  title: 'Sign in again to keep syncing',
  explanation: 'Your records stay readable. Your changes are sent once you sign in.',
  route: 'SignIn',
};

const OFFLINE_ALERT: SyncAlert = {
  tone: 'warning',
  icon: 'cloud-off-outline',
  title: 'You are offline',
  explanation: 'You can read and edit the copy on this phone. Changes sync when you reconnect.',
  route: 'SyncStatus',
};

const UNREACHABLE_ALERT: SyncAlert = {
  ...OFFLINE_ALERT,
  title: 'Cannot sync right now',
  explanation: 'You can read and edit the copy on this phone. Kinrelay keeps trying.',
};

/** Returns the most urgent problem with syncing, or `null` when there is none. */
export function useSyncAlert(): SyncAlert | null {
  const hasStorageError = useStorageErrorStore((state) => state.failedNames.length > 0);
  const isSessionExpired = useSessionStore((state) => state.status === 'expired');
  const decisionCount = useEditQueueStore((state) => state.entries.filter(needsDecision).length);
  const isOnline = useConnectivityStore((state) => state.isOnline);
  // With nothing cached, the screen itself shows the error.
  const isCopyStale = useRecordCacheStore(
    (state) => state.status === 'error' && state.snapshots.length > 0
  );

  if (hasStorageError) {
    return STORAGE_ALERT;
  }
  if (isSessionExpired) {
    return EXPIRED_SESSION_ALERT;
  }
  if (decisionCount > 0) {
    return {
      tone: 'secondary',
      icon: 'call-split',
      title: `${formatChangeCount(decisionCount, 'needs', 'need')} your decision`,
      explanation: 'Nothing is overwritten or thrown away until you choose.',
      route: 'SyncStatus',
    };
  }
  if (!isOnline) {
    return OFFLINE_ALERT;
  }
  return isCopyStale ? UNREACHABLE_ALERT : null;
}
