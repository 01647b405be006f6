import type { EditResponse } from '@kinrelay/shared/sync/editRequest';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { markRecordChangedWithKey } from '../records/markRecordChanged';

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
    const { revision, isNewKey } = await markRecordChangedWithKey(
      context,
      recordId,
      idempotencyKey
    );
    if (isNewKey) {
      await applyEdit(context);
    }
    return { revision };
  });
}
