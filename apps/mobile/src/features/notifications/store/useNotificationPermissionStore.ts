import type { NotificationPermission } from '@/services/localNotifications/LocalNotifications';
import { getServices } from '@/services/Services';
import { createPersistedUserStore } from '@/store/createStores';

interface NotificationPermissionState {
  /** `null` until it has been read from the system. */
  permission: NotificationPermission | null;
  /** After one refusal, only the system's settings can grant the permission. */
  hasPrompted: boolean;
}

export const useNotificationPermissionStore = createPersistedUserStore<NotificationPermissionState>(
  'notificationPermission',
  { permission: null, hasPrompted: false }
);

export async function refreshNotificationPermission(): Promise<void> {
  const permission = await getServices().localNotifications.getPermission();
  useNotificationPermissionStore.setState({ permission });
}

export async function requestNotificationPermission(): Promise<void> {
  const permission = await getServices().localNotifications.requestPermission();
  useNotificationPermissionStore.setState({ permission, hasPrompted: true });
}
