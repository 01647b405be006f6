import type { ResetStatus } from '@kinrelay/shared/auth/signInSchemas';
import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../../database/runInTransaction';
import { hasHandoffInProgress } from '../../handoff/hasHandoffInProgress';
import { factorResets, type FactorResetRow } from '../tables';

/** During a hand-off the owner may be dead, and whoever reads their mailbox could start a reset. */
export async function getResetStatus(
  context: TransactionContext,
  reset: FactorResetRow
): Promise<ResetStatus> {
  return {
    completesAt: reset.completesAt.toISOString(),
    needsApproval: !reset.approvedBy && (await hasHandoffInProgress(context, reset.userId)),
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
