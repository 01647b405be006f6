import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Client, type Pool } from 'pg';
import type { PushEvent, PushListener, PushService } from './PushService';

const CHANNEL = 'kinrelay_push';
const BATCH_DELAY_MS = 100;
/** Keeps a batch under PostgreSQL's payload limit of 8,000 bytes. */
const MAX_BATCH_EVENT_COUNT = 50;
const RECONNECT_DELAY_MS = 1000;

export class PostgresPushService implements PushService {
  private readonly listeners = new Set<PushListener>();
  /** Serialized, so that a burst of edits to one record becomes one event. */
  private readonly pendingEvents = new Set<string>();
  private readonly shutdown = new AbortController();
  private flushTimer: NodeJS.Timeout | undefined;
  private listenLoop: Promise<void> | undefined;

  constructor(
    private readonly pool: Pool,
    private readonly logger: FastifyBaseLogger
  ) {}

  publish(event: PushEvent): void {
    this.pendingEvents.add(JSON.stringify(event));
    this.flushTimer ??= setTimeout(() => void this.flushEvents(), BATCH_DELAY_MS);
  }

  onMessage(listener: PushListener): () => void {
    this.listeners.add(listener);
    this.listenLoop ??= this.listenUntilClosed();
    return () => this.listeners.delete(listener);
  }

  async close(): Promise<void> {
    this.shutdown.abort();
    await Promise.all([this.flushEvents(), this.listenLoop]);
  }

  private async flushEvents(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    const events = [...this.pendingEvents];
    this.pendingEvents.clear();
    try {
      while (events.length > 0) {
        const payload = `[${events.splice(0, MAX_BATCH_EVENT_COUNT).join(',')}]`;
        await this.pool.query('SELECT pg_notify($1, $2)', [CHANNEL, payload]);
      }
    } catch (error) {
      this.logger.warn({ err: error }, 'NOTIFY failed; push events were dropped');
    }
  }

  private async listenUntilClosed(): Promise<void> {
    const { signal } = this.shutdown;
    while (!signal.aborted) {
      await this.listenUntilDisconnected(signal);
      // An abort rejects the timer, and the loop condition then ends the loop.
      await sleep(RECONNECT_DELAY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  private async listenUntilDisconnected(signal: AbortSignal): Promise<void> {
    const client = new Client(this.pool.options);
    const logError = (error: unknown): void => {
      if (!signal.aborted) {
        this.logger.warn({ err: error }, 'LISTEN connection failed');
      }
    };
    client.on('error', logError);
    client.on('notification', ({ payload }) => this.emitEvents(JSON.parse(payload || '[]')));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      this.emitEvents([{ type: 'listening' }]);
      await once(client, 'error', { signal });
    } catch (error) {
      logError(error);
    } finally {
      await client.end();
    }
  }

  private emitEvents(events: PushEvent[]): void {
    this.listeners.forEach((listener) => listener(events));
  }
}
