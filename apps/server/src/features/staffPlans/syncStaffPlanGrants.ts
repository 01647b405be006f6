import { eq, sql } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { members } from '../members/tables';
import { staffPlanAssignments } from './tables';

/** Gives the `staffPlan` grant to the members of the record who have an assignment, and no others. */
export async function syncStaffPlanGrants(
  { database }: TransactionContext,
  recordId: string
): Promise<void> {
  const grants = sql`array_remove(${members.grants}, 'staffPlan') || ARRAY(
    SELECT DISTINCT 'staffPlan'::text FROM ${staffPlanAssignments}
    WHERE ${staffPlanAssignments.memberId} = ${members.id}
  )`;
  await database.update(members).set({ grants }).where(eq(members.recordId, recordId));
}
