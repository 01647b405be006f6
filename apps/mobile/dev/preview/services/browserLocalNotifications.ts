import { SECOND_MS } from '@kinrelay/shared/common/dates';
import type {
  LocalNotification,
  LocalNotifications,
  ScheduledNotification,
} from '@/services/localNotifications/LocalNotifications';
import { browserClock } from './browserClock';

const PERMISSIONS = { default: 'undetermined', granted: 'granted', denied: 'denied' } as const;

const pressListeners = new Set<(linkPath: string) => void>();
let scheduledNotifications: ScheduledNotification[] = [];

function showNotification({ id, title, body, linkPath }: LocalNotification): void {
  new Notification(title, { body, tag: id }).onclick = () => {
    window.focus();
    pressListeners.forEach((listener) => listener(linkPath));
  };
}

// Polling follows the adjustable clock, which a timer per notification would not.
setInterval(() => {
  const now = browserClock.now();
  scheduledNotifications.filter(({ fireAt }) => fireAt <= now).forEach(showNotification);
  scheduledNotifications = scheduledNotifications.filter(({ fireAt }) => fireAt > now);
}, SECOND_MS);

export const browserLocalNotifications: LocalNotifications = {
  getPermission: async () => PERMISSIONS[Notification.permission],
  requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
  openSettings: async () => window.alert('Allow notifications in the browser’s site settings.'),
  displayNotification: async (notification) => showNotification(notification),
  async replaceScheduledNotifications(notifications) {
    scheduledNotifications = notifications;
  },
  async cancelAllNotifications() {
    scheduledNotifications = [];
  },
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
