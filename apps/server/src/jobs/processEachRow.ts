import { runInTransaction, type TransactionContext } from '../database/runInTransaction';
import type { Dependencies } from '../dependencies';

/**
 * Runs `processRow` in one transaction per row; a failure is logged and the other rows continue.
 * Another worker may hold the same list, so `processRow` locks its row and checks it again.
 */
export async function processEachRow<Row extends { id: string }>(
  dependencies: Dependencies,
  rows: Row[],
  processRow: (context: TransactionContext, row: Row) => Promise<void>
): Promise<void> {
  for (const row of rows) {
    try {
      await runInTransaction(dependencies, (context) => processRow(context, row));
    } catch (error) {
      dependencies.logger.error({ err: error, rowId: row.id }, 'Job row failed');
    }
  }
}
