import { SECOND_MS } from '@kinrelay/shared/common/dates';
import {
  HEARTBEAT_INTERVAL_MS,
  SESSION_INVALID_CLOSE_CODE,
  type ClientMessage,
  type ServerMessage,
} from '@kinrelay/shared/notifications/pushMessages';
import type { PushEvent, PushService } from './PushService';

const FIRST_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
/** A socket that lost its network stays open and silent, so missed heartbeats end it. */
const IDLE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;

export class WebSocketPushService implements PushService {
  private readonly listeners = new Set<(event: PushEvent) => void>();
  private readonly socketUrl: string;
  private socket: WebSocket | null = null;
  /** The idle timeout while there is a socket, and the reconnection delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(apiUrl: string) {
    this.socketUrl = `${apiUrl.replace(/^http/, 'ws')}/push`;
  }

  register(sessionToken: string): () => void {
    this.failureCount = 0;
    this.openSocket(sessionToken);
    return () => this.closeSocket();
  }

  onMessage(listener: (event: PushEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  acknowledgeNotification(notificationId: string): void {
    this.sendMessage({ type: 'acknowledge', notificationId });
  }

  private openSocket(token: string): void {
    this.closeSocket();
    this.socket = new WebSocket(this.socketUrl);
    this.restartIdleTimer(token);
    this.socket.onopen = () => this.sendMessage({ type: 'register', token });
    this.socket.onmessage = ({ data }) => {
      this.failureCount = 0;
      this.restartIdleTimer(token);
      const message: ServerMessage = JSON.parse(data);
      if (message.type !== 'heartbeat') {
        this.emitEvent(message);
      }
    };
    this.socket.onclose = ({ code }) => {
      if (code === SESSION_INVALID_CLOSE_CODE) {
        this.closeSocket();
        this.emitEvent({ type: 'session_refused' });
      } else {
        this.scheduleReconnection(token);
      }
    };
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private restartIdleTimer(token: string): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnection(token), IDLE_TIMEOUT_MS);
  }

  private scheduleReconnection(token: string): void {
    this.closeSocket();
    const delayMs = Math.min(
      FIRST_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS
    );
    this.failureCount += 1;
    // The jitter spreads out the phones that one server restart disconnected.
    this.timer = setTimeout(() => this.openSocket(token), delayMs * (0.5 + Math.random() / 2));
  }

  private sendMessage(message: ClientMessage): void {
    if (this.socket?.readyState === WebSocket.OPEN) {
      this.socket.send(JSON.stringify(message));
    }
  }

  private emitEvent(event: PushEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
