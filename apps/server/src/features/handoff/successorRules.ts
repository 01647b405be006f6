import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { updateNextDueAt } from './checkIns/updateNextDueAt';
import { getSuccessor } from './getSuccessor';
import { recordHandoffEvent } from './recordHandoffEvent';
import { closeOpenRequest } from './requests/requestRows';
import { listRules, updateRule } from './rules/ruleRows';
import { handoffRules, ownershipTransfers } from './tables';
import { cancelOpenClaim } from './transfers/cancelOpenClaim';

/** Called under the record's lock when a member is invited as, or becomes, a successor. */
export async function createSuccessorRules(
  { database }: TransactionContext,
  memberId: string
): Promise<void> {
  await database
    .insert(handoffRules)
    .values({ memberId, trigger: 'emergency', state: 'armed' })
    .onConflictDoUpdate({
      target: [handoffRules.memberId, handoffRules.trigger],
      set: { state: 'armed', isDeniedByDefault: false },
      setWhere: eq(handoffRules.state, 'cancelled'),
    });
}

/** Called after a successor's membership becomes `active`. An overdue rule becomes due at once. */
export async function activateSuccessorRules(
  context: TransactionContext,
  memberId: string
): Promise<void> {
  const successor = await getSuccessor(context, memberId);
  for (const rule of await listRules(context, successor)) {
    await updateRule(context, successor, rule, {});
  }
}

/** Called when a successor is revoked, leaves, declines, expires or changes role. */
export async function cancelSuccessorRules(
  context: TransactionContext,
  memberId: string
): Promise<void> {
  const successor = await getSuccessor(context, memberId);
  for (const rule of await listRules(context, successor)) {
    await updateRule(context, successor, rule, { state: 'cancelled' });
  }
  if (await closeOpenRequest(context, successor, 'cancelled')) {
    await recordHandoffEvent(context, successor, {
      event: 'emergency_request.cancelled',
      actor: null,
    });
  }
  await cancelOpenClaim(context, successor, null);
  await context.database
    .delete(ownershipTransfers)
    .where(eq(ownershipTransfers.memberId, memberId));
  await updateNextDueAt(context, successor.owner.id);
}
