export class FakeLocalNotifications {
  permission = 'granted';
  /** What the user chooses in the system's prompt. */
  promptResult = 'granted';
  /** The link of the notification that started the app, if one did. */
  launchLinkPath = null;
  hasOpenedSettings = false;
  displayedNotifications = [];
  scheduledNotifications = [];
  pressListeners = new Set();

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = this.promptResult;
    return this.permission;
  }

  async openSettings() {
    this.hasOpenedSettings = true;
  }

  async displayNotification(notification) {
    this.displayedNotifications.push(notification);
  }

  async replaceScheduledNotifications(notifications) {
    this.scheduledNotifications = notifications;
  }

  async cancelAllNotifications() {
    this.displayedNotifications = [];
    this.scheduledNotifications = [];
  }

  onPress(listener) {
    this.pressListeners.add(listener);
    if (this.launchLinkPath) {
      listener(this.launchLinkPath);
      this.launchLinkPath = null;
    }
    return () => this.pressListeners.delete(listener);
  }

  pressNotification({ linkPath }) {
    this.pressListeners.forEach((listener) => listener(linkPath));
  }
}
