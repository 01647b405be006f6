import { getNextEvaluationAt, type RuleInputs } from '@kinrelay/shared/handoff/evaluateHandoffRule';
import type { HandoffTrigger } from '@kinrelay/shared/handoff/handoffSchemas';
import { NO_WINDOW } from '@kinrelay/shared/handoff/responseWindow';
import { and, eq, ne, sql } from 'drizzle-orm';
import {
  defineKeyedQuery,
  definePreparedQuery,
  hashStatementName,
} from '../../../database/definePreparedQuery';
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

const getRuleUpdate = defineKeyedQuery(String, (database, columnKeys: string[]) =>
  database
    .update(handoffRules)
    .set(Object.fromEntries(columnKeys.map((key) => [key, sql`${sql.placeholder(key)}`])))
    .where(
      and(
        eq(handoffRules.id, sql.placeholder('ruleId')),
        eq(handoffRules.state, sql.placeholder('previousState'))
      )
    )
    .returning({ id: handoffRules.id })
    .prepare(hashStatementName(`update_rule(${columnKeys})`))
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
  const values = {
    ...changes,
    ...(nextRule.state !== 'pending' && { ...NO_WINDOW, warningId: null }),
    releasedAt: nextRule.state === 'released' ? (rule.releasedAt ?? now) : null,
    nextEvaluationAt: getNextEvaluationAt(nextRule, getRuleInputs(successor, now)),
  };
  await getRuleUpdate(database, Object.keys(values))
    .execute({ ruleId: rule.id, previousState: rule.state, ...values })
    .then(getOnlyRow);
}
