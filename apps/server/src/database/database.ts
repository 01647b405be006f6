import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import { Pool, type PoolClient } from 'pg';

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;
const MAX_CONNECTION_COUNT = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;
/** Longer than the SMTP timeouts, which elapse inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 180_000;

export type Database = NodePgDatabase & { $client: Pool };

/** The pool or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(databaseUrl: string, logger: FastifyBaseLogger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A host that loses power closes no socket. Without these, a query to such a database never
    // returns, and the record locks of such a client are held for hours.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });

  // A dropped connection emits `error`, which ends the process unless it has a listener.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return drizzle(pool, DRIZZLE_CONFIG);
}

const databaseByClient = new WeakMap<PoolClient, Queryable>();

/**
 * Returns one lasting Drizzle object per connection. Drizzle's own `transaction()` creates a new
 * one each time, which would rebuild every prepared query.
 */
export function getClientDatabase(client: PoolClient): Queryable {
  const database = databaseByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
  databaseByClient.set(client, database);
  return database;
}
