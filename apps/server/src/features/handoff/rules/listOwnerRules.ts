import type { OptionalTrigger } from '@kinrelay/shared/handoff/handoffSchemas';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../../database/definePreparedQuery';
import type { TransactionContext } from '../../../database/runInTransaction';
import { members } from '../../members/tables';
import { careRecords } from '../../records/tables';
import { isMemberReleased } from '../isMemberReleased';
import { handoffRules, type RuleRow } from '../tables';

interface OwnerRule {
  rule: RuleRow;
  recordId: string;
  isReleased: boolean;
}

const getOwnerRulesQuery = definePreparedQuery((database) =>
  database
    .select({
      rule: handoffRules,
      recordId: members.recordId,
      isReleased: isMemberReleased().mapWith(Boolean),
    })
    .from(careRecords)
    .innerJoin(members, eq(members.recordId, careRecords.id))
    .innerJoin(handoffRules, eq(handoffRules.memberId, members.id))
    .where(
      and(
        eq(careRecords.ownerId, sql.placeholder('ownerId')),
        eq(handoffRules.trigger, sql.placeholder('trigger')),
        inArray(handoffRules.state, ['armed', 'pending'])
      )
    )
    .prepare('select_owner_rules')
);

/** Lists the armed and pending rules with `trigger` across the owner's records. */
export function listOwnerRules(
  { database }: TransactionContext,
  ownerId: string,
  trigger: OptionalTrigger
): Promise<OwnerRule[]> {
  return getOwnerRulesQuery(database).execute({ ownerId, trigger });
}
