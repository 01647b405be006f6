import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { TransactionContext } from '../../database/runInTransaction';
import { NotFoundError } from '../../http/errors';
import { careRecords } from './tables';

const getRevisionUpdate = definePreparedQuery((database) =>
  database
    .update(careRecords)
    .set({ revision: sql`${careRecords.revision} + 1` })
    .where(eq(careRecords.id, sql.placeholder('recordId')))
    .returning({ revision: careRecords.revision })
    .prepare('increment_record_revision')
);

/**
 * Changes the record's ETag, tells connected phones, and returns the new revision. It also locks
 * the record's row, so calling it first serializes the transactions of one record.
 */
export async function markRecordChanged(
  { database, pushEvents }: TransactionContext,
  recordId: string
): Promise<number> {
  const [record] = await getRevisionUpdate(database).execute({ recordId });
  if (!record) {
    throw new NotFoundError('record_not_found', `recordId ${recordId} was deleted`);
  }
  pushEvents.push({ type: 'record_changed', recordId });
  return record.revision;
}
