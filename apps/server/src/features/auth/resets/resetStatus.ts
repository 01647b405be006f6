import type { ResetStatus } from '@kinrelay/shared/auth/signInSchemas';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { TransactionContext } from '../../../database/runInTransaction';
import { emergencyRequests, handoffRules } from '../../handoff/tables';
import { isMemberActive } from '../../members/isMemberActive';
import { members } from '../../members/tables';
import { careRecords } from '../../records/tables';
import { factorResets, type FactorResetRow } from '../tables';

/** During a hand-off the owner may be dead, and whoever reads their mailbox could start a reset. */
async function hasPendingOrReleasedRecord(
  { database, now }: TransactionContext,
  ownerId: string
): Promise<boolean> {
  const rules = await database
    .select({ id: handoffRules.id })
    .from(handoffRules)
    .innerJoin(members, eq(members.id, handoffRules.memberId))
    .innerJoin(careRecords, eq(careRecords.id, members.recordId))
    .leftJoin(emergencyRequests, eq(emergencyRequests.memberId, members.id))
    .where(
      and(
        eq(careRecords.ownerId, ownerId),
        eq(members.role, 'successor'),
        isMemberActive(now),
        or(
          inArray(handoffRules.state, ['pending', 'released']),
          eq(emergencyRequests.state, 'open')
        )
      )
    );
  return rules.length > 0;
}

export async function getResetStatus(
  context: TransactionContext,
  reset: FactorResetRow
): Promise<ResetStatus> {
  return {
    completesAt: reset.completesAt.toISOString(),
    needsApproval: !reset.approvedBy && (await hasPendingOrReleasedRecord(context, reset.userId)),
  };
}

export async function findResetStatus(
  context: TransactionContext,
  userId: string
): Promise<ResetStatus | null> {
  const [reset] = await context.database
    .select()
    .from(factorResets)
    .where(eq(factorResets.userId, userId));
  return reset ? getResetStatus(context, reset) : null;
}
