import { useEffect } from 'react';
import { useIsAppActive } from '@/features/sync/hooks/useIsAppActive';
import { getSessionToken } from '@/services/api/apiClient';
import type { PushEvent } from '@/services/push/PushService';
import { getServices } from '@/services/Services';
import { createSerialRunner } from '@/store/createSerialRunner';
import { queryClient } from '@/store/queryClient';
import { syncRecord, syncRecords } from '@/store/syncRecords';
import { refreshCheckIn } from '@/store/useCheckInStore';
import { useConnectivityStore } from '@/store/useConnectivityStore';
import { useSessionStore } from '@/store/useSessionStore';

// `stale` leaves out the queries that never expire, such as a downloaded file.
const refreshAccountData = createSerialRunner(async () => {
  await Promise.all([refreshCheckIn(), queryClient.invalidateQueries({ stale: true })]);
});

/** Follows each of the user's own saves too, so it reloads only what names the record. */
function refreshRecordData(recordId: string): void {
  void syncRecord(recordId);
  void refreshCheckIn();
  void queryClient.invalidateQueries({
    stale: true,
    predicate: ({ queryKey }) => queryKey.includes(recordId),
  });
}

/** A notification that could not be shown is left unacknowledged, so the server e-mails it. */
async function showNotification({
  notificationId,
  title,
  linkPath = 'inbox',
}: Extract<PushEvent, { type: 'notification' }>): Promise<void> {
  const { localNotifications, pushService } = getServices();
  if ((await localNotifications.getPermission()) === 'granted') {
    const body = 'Tap to see it in Kinrelay.';
    await localNotifications.displayNotification({ id: notificationId, title, body, linkPath });
    pushService.acknowledgeNotification(notificationId);
  }
}

function handlePushEvent(event: PushEvent): void {
  if (event.type === 'record_changed') {
    refreshRecordData(event.recordId);
    return;
  }
  void syncRecords();
  void refreshAccountData();
  if (event.type === 'notification') {
    showNotification(event).catch(() => undefined);
  }
}

/** Receives push events while the app is in the foreground, online and signed in. */
export function usePushConnection(): void {
  const isAppActive = useIsAppActive();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const sessionToken = useSessionStore(({ status }) =>
    status === 'signedIn' ? getSessionToken() : null
  );

  useEffect(() => getServices().pushService.onMessage(handlePushEvent), []);

  useEffect(() => {
    if (isAppActive && isOnline && sessionToken) {
      // Some networks block sockets, so this does not wait for the `connected` event.
      void refreshAccountData();
      return getServices().pushService.register(sessionToken);
    }
  }, [isAppActive, isOnline, sessionToken]);
}
