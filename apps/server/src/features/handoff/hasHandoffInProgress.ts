import { and, eq, inArray, or } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { isActiveSuccessor } from '../members/memberConditions';
import { members } from '../members/tables';
import { careRecords } from '../records/tables';
import { emergencyRequests, handoffRules } from './tables';

/** Whether a record of `ownerId` has an open emergency request, or a pending or released rule. */
export async function hasHandoffInProgress(
  { database, now }: TransactionContext,
  ownerId: string
): Promise<boolean> {
  const rules = await database
    .select({ id: handoffRules.id })
    .from(careRecords)
    .innerJoin(members, and(eq(members.recordId, careRecords.id), isActiveSuccessor(now)))
    .innerJoin(handoffRules, eq(handoffRules.memberId, members.id))
    .leftJoin(emergencyRequests, eq(emergencyRequests.memberId, members.id))
    .where(
      and(
        eq(careRecords.ownerId, ownerId),
        or(
          inArray(handoffRules.state, ['pending', 'released']),
          eq(emergencyRequests.state, 'open')
        )
      )
    )
    .limit(1);
  return rules.length > 0;
}
