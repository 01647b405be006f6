import { and, eq, exists, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { subqueryBuilder } from '../../database/subqueryBuilder';
import { members } from '../members/tables';
import { handoffRules } from './tables';

const releasedRules = alias(handoffRules, 'released_rules');

/** SQL condition: one of the member's rules is in state `released`. */
export function isMemberReleased(): SQL {
  return exists(
    subqueryBuilder
      .select({ id: releasedRules.id })
      .from(releasedRules)
      .where(and(eq(releasedRules.memberId, members.id), eq(releasedRules.state, 'released')))
  );
}
