/* eslint-disable -- PLACEHOLDER */
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { PushEvent, PushService } from './PushService';

export class PostgresPushService implements PushService {
  constructor(pool: Pool, logger: FastifyBaseLogger) {}
  publish(event: PushEvent): void {}
  onMessage(listener: (event: PushEvent) => void): () => void {
    return () => {};
  }
  async close(): Promise<void> {}
}
