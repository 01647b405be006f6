import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { TransactionContext } from '../../database/runInTransaction';
import { idempotencyKeys } from '../sync/tables';
import { getRecordRow } from './getRecordRow';
import { careRecords } from './tables';

const getRevisionUpdates = definePreparedQuery((database) => {
  const update = database
    .update(careRecords)
    .set({ revision: sql`${careRecords.revision} + 1` })
    .where(eq(careRecords.id, sql.placeholder('recordId')))
    .returning({ id: careRecords.id, revision: careRecords.revision });

  // The insert reads from the update, so the record is locked before the key is stored.
  const record = database.$with('record').as(update);
  const newKey = database.$with('new_key').as(
    database
      .insert(idempotencyKeys)
      .select(sql`SELECT id, ${sql.placeholder('idempotencyKey')}::uuid FROM ${record}`)
      .onConflictDoNothing()
      .returning()
  );
  return {
    withoutKey: update.prepare('increment_record_revision'),
    withKey: database
      .with(record, newKey)
      .select({ revision: record.revision, isNewKey: sql<boolean>`EXISTS (SELECT FROM ${newKey})` })
      .from(record)
      .prepare('increment_record_revision_with_key'),
  };
});

function publishChange<Row>(
  { pushEvents }: TransactionContext,
  recordId: string,
  updatedRows: Row[]
): Row {
  const updatedRow = getRecordRow(updatedRows, recordId);
  pushEvents.push({ type: 'record_changed', recordId });
  return updatedRow;
}

/**
 * Changes the record's ETag, tells connected phones, and returns the new revision. It also locks
 * the record's row, so calling it first serializes the transactions of one record.
 */
export async function markRecordChanged(
  context: TransactionContext,
  recordId: string
): Promise<number> {
  const rows = await getRevisionUpdates(context.database).withoutKey.execute({ recordId });
  return publishChange(context, recordId, rows).revision;
}

/** `markRecordChanged` that also stores `idempotencyKey`, in the same round trip. */
export async function markRecordChangedWithKey(
  context: TransactionContext,
  recordId: string,
  idempotencyKey: string
): Promise<{ revision: number; isNewKey: boolean }> {
  const rows = await getRevisionUpdates(context.database).withKey.execute({
    recordId,
    idempotencyKey,
  });
  return publishChange(context, recordId, rows);
}
