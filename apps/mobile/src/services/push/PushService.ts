import type { PushMessage } from '@kinrelay/shared/notifications/pushMessages';

export type PushEvent = PushMessage | { type: 'session_refused' };

export interface PushService {
  /** Stays connected as the session's user until the returned function is called. */
  register(sessionToken: string): () => void;
  /** Returns a function that removes `listener`. */
  onMessage(listener: (event: PushEvent) => void): () => void;
  /** Tells the server that the user was shown the notification, so that it is not e-mailed. */
  acknowledgeNotification(notificationId: string): void;
}
