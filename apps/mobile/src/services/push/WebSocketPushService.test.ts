import { WebSocketPushService } from './WebSocketPushService';

let sockets, service, events, disconnect;

class RecordingWebSocket {
  static OPEN = 1;
  readyState = 0;
  sentMessages = [];

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.readyState = 3;
    this.onclose?.({ code: 1000 });
  }

  completeHandshake() {
    this.readyState = RecordingWebSocket.OPEN;
    this.onopen();
  }

  receiveMessage(message) {
    this.onmessage({ data: JSON.stringify(message) });
  }
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  globalThis.WebSocket = RecordingWebSocket;
  sockets = [];
  events = [];
  service = new WebSocketPushService('https://kinrelay.example');
  service.onMessage((event) => events.push(event));
  disconnect = service.register('session-token');
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function measureReconnectDelayMs() {
  const startMs = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

it('sends the token in the first message and not in the URL', () => {
  sockets[0].completeHandshake();

  expect(sockets[0]).toMatchObject({
    url: 'wss://kinrelay.example/push',
    sentMessages: [{ type: 'register', token: 'session-token' }],
  });
});

it('reports every message except heartbeats', () => {
  sockets[0].receiveMessage({ type: 'connected' });
  sockets[0].receiveMessage({ type: 'heartbeat' });

  expect(events).toEqual([{ type: 'connected' }]);
});

it('sends an acknowledgement only on an open socket', () => {
  service.acknowledgeNotification('id-1');
  sockets[0].completeHandshake();
  service.acknowledgeNotification('id-2');

  expect(sockets[0].sentMessages.slice(1)).toEqual([
    { type: 'acknowledge', notificationId: 'id-2' },
  ]);
});

it('doubles the reconnection delay up to 30 seconds', () => {
  const delays = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the delay after a message', () => {
  measureReconnectDelayMs();

  sockets.at(-1).receiveMessage({ type: 'connected' });

  expect(measureReconnectDelayMs()).toBe(1000);
});

it('replaces a socket that missed two heartbeats', () => {
  jest.advanceTimersByTime(51_000);

  expect(sockets).toHaveLength(2);
});

it('stops when the server refuses the session', () => {
  sockets[0].onclose({ code: 4401 });
  jest.runAllTimers();

  expect(events).toEqual([{ type: 'session_refused' }]);
  expect(sockets).toHaveLength(1);
});

it('does not reconnect after it is disconnected', () => {
  disconnect();
  jest.runAllTimers();

  expect(sockets).toMatchObject([{ readyState: 3 }]);
});
