import type { TransactionContext } from '../../database/runInTransaction';
import { markRecordChanged } from '../records/markRecordChanged';
import { recordCheckIn } from './checkIns/recordCheckIn';
import { getSuccessor } from './getSuccessor';
import { recordHandoffEvent } from './recordHandoffEvent';
import { listOwnerRules } from './rules/listOwnerRules';
import { updateRule } from './rules/ruleRows';

/**
 * Call after clearing `deletionDueAt`. It counts as a check-in, and cancels a rule whose date passed
 * while it was suspended, so that cancelling a deletion never releases a record by itself.
 */
export async function resumeOwnerRules(
  context: TransactionContext,
  ownerId: string
): Promise<void> {
  await recordCheckIn(context, ownerId, null);

  for (const { rule, recordId } of await listOwnerRules(context, ownerId, 'scheduled')) {
    const successor = await getSuccessor(context, rule.memberId);
    const hasExpired =
      !successor.isReleased && rule.releaseAt !== null && rule.releaseAt <= context.now;
    await updateRule(context, successor, rule, { state: hasExpired ? 'cancelled' : 'armed' });
    if (hasExpired) {
      await markRecordChanged(context, recordId);
      await recordHandoffEvent(context, successor, { event: 'handoff_rule.expired', actor: null });
    }
  }
}
