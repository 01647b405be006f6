import { createWindow, OBJECTION_WINDOW_MS } from '@kinrelay/shared/handoff/responseWindow';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../../dependencies';
import { ConflictError } from '../../../http/errors';
import type { RecordAccess } from '../../records/resolveRecordAccess';
import { assertBelowDailyLimit } from '../assertBelowDailyLimit';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { assertReleased } from '../releaseAssertions';
import { runSuccessorTransaction } from '../runSuccessorTransaction';
import { ownershipTransfers } from '../tables';
import { getOpenWindowColumns } from '../windowColumns';

/** Opens the owner's 7-day objection window and notifies the circle. */
export async function claimOwnership(
  dependencies: Dependencies,
  access: RecordAccess
): Promise<void> {
  const { recordId, caller } = access;
  const { memberId } = access.permissions;
  await runSuccessorTransaction(dependencies, access, memberId, async (context, successor) => {
    const { database, now } = context;
    assertReleased(successor);
    const transfers = await database
      .select()
      .from(ownershipTransfers)
      .where(eq(ownershipTransfers.recordId, recordId));
    if (transfers.some(({ state }) => state === 'claimed')) {
      throw new ConflictError('transfer_already_claimed', `recordId ${recordId} has an open claim`);
    }
    const transfer = transfers.find((row) => row.memberId === memberId && row.state === 'allowed');
    if (!transfer) {
      throw new ConflictError(
        'transfer_not_allowed',
        `memberId ${memberId} has no allowed transfer`
      );
    }
    if (successor.user?.deletionDueAt) {
      throw new ConflictError('claimant_deletion_pending', 'deletionDueAt is set for the caller');
    }
    await assertBelowDailyLimit(context, successor, 'ownership_transfer.claimed');

    const window = createWindow(now, OBJECTION_WINDOW_MS);
    const warningId = await recordHandoffEvent(context, successor, {
      event: 'ownership_transfer.claimed',
      actor: caller,
      deadline: window.decideBy,
    });
    await database
      .update(ownershipTransfers)
      .set({ state: 'claimed', ...getOpenWindowColumns(window, warningId) })
      .where(eq(ownershipTransfers.id, transfer.id));
  });
}
