/** Records what the app sends, and delivers the events that a test gives it. */
export class FakePushService {
  /** `null` while disconnected. */
  sessionToken = null;
  acknowledgedIds = [];
  listeners = new Set();

  register(sessionToken) {
    this.sessionToken = sessionToken;
    return () => {
      this.sessionToken = null;
    };
  }

  onMessage(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  acknowledgeNotification(notificationId) {
    this.acknowledgedIds.push(notificationId);
  }

  emitEvent(event) {
    this.listeners.forEach((listener) => listener(event));
  }
}
