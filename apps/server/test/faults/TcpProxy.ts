import { EventEmitter, on, once } from 'node:events';
import { connect, createServer } from 'node:net';
import { CONDITION_TIMEOUT_MS } from './waitUntil';

/** Forwards a loopback port to `target`, except during an outage. */
export class TcpProxy {
  port = 0;
  /** Counted from the start of the latest outage. */
  refusedConnectionCount = 0;
  private isAvailable = true;
  private readonly sockets = new Set();
  private readonly traffic = new EventEmitter();
  private readonly server = createServer({ noDelay: true }, (socket) => this.forwardSocket(socket));

  constructor(private readonly target) {}

  async listen() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.port = this.server.address().port;
  }

  async close() {
    this.sockets.forEach((socket) => socket.destroy());
    await once(this.server.close(), 'close');
  }

  /** Drops the open connections, and resets new ones until `operation` has settled. */
  async runDuringOutage(operation) {
    this.isAvailable = false;
    this.refusedConnectionCount = 0;
    this.sockets.forEach((socket) => socket.destroy());
    try {
      return await operation();
    } finally {
      this.isAvailable = true;
    }
  }

  /**
   * Resolves when the bytes that one client has sent match `pattern`. They have been forwarded by
   * then, and the target's response has not.
   */
  async waitForTraffic(pattern) {
    const textBySocket = new Map();
    const signal = AbortSignal.timeout(CONDITION_TIMEOUT_MS);
    for await (const [socket, chunk] of on(this.traffic, 'data', { signal })) {
      const text = (textBySocket.get(socket) ?? '') + chunk.toString('latin1');
      if (pattern.test(text)) {
        return;
      }
      textBySocket.set(socket, text);
    }
  }

  private forwardSocket(clientSocket) {
    if (!this.isAvailable) {
      this.refusedConnectionCount += 1;
      clientSocket.on('error', () => undefined).resetAndDestroy();
      return;
    }
    const targetSocket = connect({ ...this.target, noDelay: true });
    this.pipeSocket(clientSocket, targetSocket);
    this.pipeSocket(targetSocket, clientSocket);
    clientSocket.on('data', (chunk) => this.traffic.emit('data', clientSocket, chunk));
  }

  private pipeSocket(source, destination) {
    this.sockets.add(source);
    source.on('close', () => this.sockets.delete(source));
    source.on('error', () => destination.destroy());
    source.pipe(destination);
  }
}
