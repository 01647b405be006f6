import type { TransactionContext } from '../../../database/runInTransaction';
import { updateNextDueAt } from '../checkIns/updateNextDueAt';
import type { Successor } from '../getSuccessor';
import { closeOpenRequest } from '../requests/requestRows';
import type { RuleRow } from '../tables';
import { findRule, updateRule } from './ruleRows';

/** Releases `rule` and closes the successor's other windows, which have nothing left to decide. */
export async function releaseRule(
  context: TransactionContext,
  successor: Successor,
  rule: RuleRow
): Promise<void> {
  await updateRule(context, successor, rule, { state: 'released' });
  await closeOpenRequest(context, successor, 'auto_released');

  const checkInRule = await findRule(context, successor, 'missed_checkin');
  if (checkInRule?.state === 'pending') {
    await updateRule(context, { ...successor, isReleased: true }, checkInRule, { state: 'armed' });
  }
  if (checkInRule) {
    await updateNextDueAt(context, successor.owner.id);
  }
}
