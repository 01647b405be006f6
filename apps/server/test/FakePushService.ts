/** Records every published event, and delivers it at once to this process's listeners. */
export class FakePushService {
  events = [];
  listeners = new Set();

  publish(event) {
    this.events.push(event);
    this.listeners.forEach((listener) => listener([event]));
  }

  onMessage(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async close() {
    this.listeners.clear();
  }
}
