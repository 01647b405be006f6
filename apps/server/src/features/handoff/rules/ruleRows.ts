import { getNextEvaluationAt, type RuleInputs } from '@kinrelay/shared/handoff/evaluateHandoffRule';
import type { HandoffTrigger } from '@kinrelay/shared/handoff/handoffSchemas';
import { NO_WINDOW } from '@kinrelay/shared/handoff/responseWindow';
import { and, eq, ne, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../../database/definePreparedQuery';
import { getOnlyRow } from '../../../database/getOnlyRow';
import type { TransactionContext } from '../../../database/runInTransaction';
import type { Successor } from '../getSuccessor';
import { handoffRules, type RuleRow } from '../tables';

const getRulesQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(handoffRules)
    .where(
      and(
        eq(handoffRules.memberId, sql.placeholder('memberId')),
        ne(handoffRules.state, 'cancelled')
      )
    )
    .prepare('select_member_rules')
);

/** Lists the successor's rules that are not cancelled. */
export function listRules(
  { database }: TransactionContext,
  { memberId }: Successor
): Promise<RuleRow[]> {
  return getRulesQuery(database).execute({ memberId });
}

export async function findRule(
  context: TransactionContext,
  successor: Successor,
  trigger: HandoffTrigger
): Promise<RuleRow | undefined> {
  return (await listRules(context, successor)).find((rule) => rule.trigger === trigger);
}

export async function getEmergencyRule(
  context: TransactionContext,
  successor: Successor
): Promise<RuleRow> {
  const rules = await listRules(context, successor);
  return getOnlyRow(rules.filter((rule) => rule.trigger === 'emergency'));
}

export function getRuleInputs(
  { checkIn, isActive, isReleased, owner }: Successor,
  now: Date
): RuleInputs {
  return { now, checkIn, isSuspended: !isActive || isReleased || owner.deletionDueAt !== null };
}

/** Stores `changes` and schedules the next evaluation. Throws if the rule has left `rule.state`. */
export async function updateRule(
  { database, now }: TransactionContext,
  successor: Successor,
  rule: RuleRow,
  changes: Partial<RuleRow>
): Promise<void> {
  const nextRule = { ...rule, ...changes };
  await database
    .update(handoffRules)
    .set({
      ...changes,
      ...(nextRule.state !== 'pending' && { ...NO_WINDOW, warningId: null }),
      releasedAt: nextRule.state === 'released' ? (rule.releasedAt ?? now) : null,
      nextEvaluationAt: getNextEvaluationAt(nextRule, getRuleInputs(successor, now)),
    })
    .where(and(eq(handoffRules.id, rule.id), eq(handoffRules.state, rule.state)))
    .returning({ id: handoffRules.id })
    .then(getOnlyRow);
}
