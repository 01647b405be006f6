export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** The text shows on the lock screen, so it holds no health detail. */
export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The screen that pressing it opens, as a path of the link table. */
  linkPath: string;
}

export interface ScheduledNotification extends LocalNotification {
  fireAt: Date;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Makes `notifications` the only scheduled ones. */
  replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes the scheduled notifications and the displayed ones. */
  cancelAllNotifications(): Promise<void>;
  /** Also reports the press that started the app. Returns a function that removes `listener`. */
  onPress(listener: (linkPath: string) => void): () => void;
}
