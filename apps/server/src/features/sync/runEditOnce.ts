import type { EditResponse } from '@kinrelay/shared/sync/editRequest';
import { sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { markRecordChanged } from '../records/markRecordChanged';
import { idempotencyKeys } from './tables';

const getKeyInsert = definePreparedQuery((database) =>
  database
    .insert(idempotencyKeys)
    .values({ recordId: sql.placeholder('recordId'), key: sql.placeholder('idempotencyKey') })
    .onConflictDoNothing()
    .prepare('insert_idempotency_key')
);

/**
 * Runs a queued edit under the record's lock, unless `idempotencyKey` has already committed.
 * `applyEdit` checks grants and the plan, so that the replay of an applied edit is never refused.
 */
export function runEditOnce(
  dependencies: Dependencies,
  { recordId, idempotencyKey }: { recordId: string; idempotencyKey: string },
  applyEdit: (context: TransactionContext) => Promise<void>
): Promise<EditResponse> {
  return runInTransaction(dependencies, async (context) => {
    const revision = await markRecordChanged(context, recordId);
    const { rowCount } = await getKeyInsert(context.database).execute({ recordId, idempotencyKey });
    if (rowCount === 1) {
      await applyEdit(context);
    }
    return { revision };
  });
}
