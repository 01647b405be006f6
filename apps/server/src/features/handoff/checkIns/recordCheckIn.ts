import type { TransactionContext } from '../../../database/runInTransaction';
import type { Caller } from '../../auth/authenticateSession';
import { markRecordChanged } from '../../records/markRecordChanged';
import { getSuccessor } from '../getSuccessor';
import { lockOwnedRecords } from '../lockOwnedRecords';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { listOwnerRules } from '../rules/listOwnerRules';
import { updateRule } from '../rules/ruleRows';
import { checkIns } from '../tables';
import { updateNextDueAt } from './updateNextDueAt';

/**
 * Sets the owner's `lastAt` and re-arms their pending rules. An omitted `pausedUntil` keeps the
 * current pause. Returns the ids of the records that have a check-in rule.
 */
export async function recordCheckIn(
  context: TransactionContext,
  ownerId: string,
  actor: Caller | null,
  pausedUntil?: Date | null
): Promise<string[]> {
  await lockOwnedRecords(context, ownerId);
  const values = { lastAt: context.now, pausedUntil };
  await context.database
    .insert(checkIns)
    .values({ ownerId, ...values })
    .onConflictDoUpdate({ target: checkIns.ownerId, set: values });

  const ownerRules = await listOwnerRules(context, ownerId, 'missed_checkin');
  for (const { rule, recordId } of ownerRules) {
    await markRecordChanged(context, recordId);
    const successor = await getSuccessor(context, rule.memberId);
    await updateRule(context, successor, rule, { state: 'armed' });
    if (rule.state === 'pending') {
      await recordHandoffEvent(context, successor, { event: 'handoff_rule.rearmed', actor });
    }
  }
  await updateNextDueAt(context, ownerId);
  return [...new Set(ownerRules.map(({ recordId }) => recordId))];
}
