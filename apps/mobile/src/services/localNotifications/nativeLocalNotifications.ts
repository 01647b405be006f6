import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import { createTaskQueue } from '../createTaskQueue';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
  ScheduledNotification,
} from './LocalNotifications';

const ANDROID_CHANNEL = {
  id: 'notices',
  name: 'Check-ins, reminders and notices',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
/** notifee throws on a trigger time that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 1000;

const pressListeners = new Set<(linkPath: string) => void>();
let undeliveredLinkPath: string | undefined;
let lastPressedId: string | undefined;

/** A cold start reports its press twice: as the initial notification and as an event. */
function reportPress({ id, data }: Notification): void {
  const linkPath = data?.linkPath;
  if (typeof linkPath !== 'string' || id === lastPressedId) {
    return;
  }
  lastPressedId = id;
  undeliveredLinkPath = pressListeners.size === 0 ? linkPath : undefined;
  pressListeners.forEach((listener) => listener(linkPath));
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS && detail.notification) {
    reportPress(detail.notification);
  }
}

// Registered at import, because the press that starts the app arrives before any screen exists.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

/** Android reports `DENIED` also before the first prompt. */
function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function getPermission(): Promise<NotificationPermission> {
  const isChannelBlocked = await notifee.isChannelBlocked(ANDROID_CHANNEL.id);
  return isChannelBlocked ? 'denied' : toPermission(await notifee.getNotificationSettings());
}

function toNotifeeNotification({ id, title, body, linkPath }: LocalNotification): Notification {
  return {
    id,
    title,
    body,
    data: { linkPath },
    android: {
      channelId: ANDROID_CHANNEL.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Runs changes in order, so that one under way cannot schedule anything after a sign-out. */
const queueScheduleChange = createTaskQueue();

async function replaceTriggers(notifications: ScheduledNotification[]): Promise<void> {
  // Only obsolete triggers are cancelled, so an app that is closed midway keeps its check-in prompt.
  const currentIds = new Set(notifications.map(({ id }) => id));
  const obsoleteIds = (await notifee.getTriggerNotificationIds()).filter(
    (id) => !currentIds.has(id)
  );
  if (obsoleteIds.length > 0) {
    await notifee.cancelTriggerNotifications(obsoleteIds);
  }

  await notifee.createChannel(ANDROID_CHANNEL);
  for (const notification of notifications) {
    await notifee.createTriggerNotification(toNotifeeNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(notification.fireAt.getTime(), Date.now() + MIN_TRIGGER_DELAY_MS),
      // Fires in Doze mode without the exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

export const nativeLocalNotifications: LocalNotifications = {
  getPermission,

  async requestPermission() {
    await notifee.requestPermission();
    return getPermission();
  },

  openSettings: () => Linking.openSettings(),

  async displayNotification(notification) {
    await notifee.createChannel(ANDROID_CHANNEL);
    await notifee.displayNotification(toNotifeeNotification(notification));
  },

  replaceScheduledNotifications: (notifications) =>
    queueScheduleChange(() => replaceTriggers(notifications)),

  cancelAllNotifications: () => queueScheduleChange(() => notifee.cancelAllNotifications()),

  onPress(listener) {
    pressListeners.add(listener);
    if (undeliveredLinkPath) {
      listener(undeliveredLinkPath);
      undeliveredLinkPath = undefined;
    }
    void notifee
      .getInitialNotification()
      .then((launch) => launch && reportPress(launch.notification));
    return () => pressListeners.delete(listener);
  },
};
