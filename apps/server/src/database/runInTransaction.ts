import type { Dependencies } from '../dependencies';
import type { KeyRing } from '../services/encryption/KeyRing';
import type { PushEvent } from '../services/push/PushService';
import { getClientDatabase, type Queryable } from './database';

/** What a read needs. Both `Dependencies` and `TransactionContext` satisfy it. */
export interface QueryContext {
  database: Queryable;
  keyRing: KeyRing;
}

export interface TransactionContext extends QueryContext {
  /** The open transaction. */
  database: Queryable;
  /** One instant for every row that the transaction writes. */
  now: Date;
  /** Published after the commit. */
  pushEvents: PushEvent[];
}

/** Commits a state change together with its audit events and notifications. */
export async function runInTransaction<Result>(
  { database, keyRing, clock, pushService }: Dependencies,
  operation: (context: TransactionContext) => Promise<Result>
): Promise<Result> {
  const pushEvents: PushEvent[] = [];
  const client = await database.$client.connect();
  try {
    await client.query('BEGIN');
    const result = await operation({
      database: getClientDatabase(client),
      keyRing,
      now: clock.now(),
      pushEvents,
    });
    await client.query('COMMIT');
    pushEvents.forEach((event) => pushService.publish(event));
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
