import { NO_WINDOW } from '@kinrelay/shared/handoff/responseWindow';
import { and, eq } from 'drizzle-orm';
import type { TransactionContext } from '../../../database/runInTransaction';
import type { Caller } from '../../auth/authenticateSession';
import type { Successor } from '../getSuccessor';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { ownershipTransfers } from '../tables';
import { CLOSED_WINDOW_COLUMNS } from '../windowColumns';

/** Cancels the successor's claim and notifies the circle. Returns false when there is none. */
export async function cancelOpenClaim(
  context: TransactionContext,
  successor: Successor,
  actor: Caller | null
): Promise<boolean> {
  const { rowCount } = await context.database
    .update(ownershipTransfers)
    .set({ state: 'allowed', ...NO_WINDOW, ...CLOSED_WINDOW_COLUMNS })
    .where(
      and(
        eq(ownershipTransfers.memberId, successor.memberId),
        eq(ownershipTransfers.state, 'claimed')
      )
    );
  if (rowCount === 0) {
    return false;
  }
  await recordHandoffEvent(context, successor, { event: 'ownership_transfer.cancelled', actor });
  return true;
}
