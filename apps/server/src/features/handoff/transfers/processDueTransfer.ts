import {
  evaluateWindow,
  getWindow,
  OBJECTION_WINDOW_MS,
  type WindowInputs,
} from '@kinrelay/shared/handoff/responseWindow';
import { and, eq } from 'drizzle-orm';
import type { TransactionContext } from '../../../database/runInTransaction';
import { markRecordChanged } from '../../records/markRecordChanged';
import type { Successor } from '../getSuccessor';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { ownershipTransfers } from '../tables';
import { getOpenWindowColumns } from '../windowColumns';
import { cancelOpenClaim } from './cancelOpenClaim';
import { transferOwnership } from './transferOwnership';

export async function processDueTransfer(
  context: TransactionContext,
  successor: Successor,
  transferId: string,
  inputs: WindowInputs
): Promise<void> {
  const { database } = context;
  const isOpenClaim = and(
    eq(ownershipTransfers.id, transferId),
    eq(ownershipTransfers.state, 'claimed')
  );
  const [transfer] = await database.select().from(ownershipTransfers).where(isOpenClaim);
  if (!transfer) {
    return;
  }
  const { user, isActive, isReleased, recordId } = successor;
  // The record would be deleted with a claimant's account.
  if (!user || user.deletionDueAt || !isActive || !isReleased) {
    await markRecordChanged(context, recordId);
    await cancelOpenClaim(context, successor, null);
    return;
  }

  const storedWindow = getWindow(transfer);
  const { window, status } = evaluateWindow(storedWindow, OBJECTION_WINDOW_MS, inputs);
  if (status === 'expired') {
    await transferOwnership(context, successor, user.id);
  } else if (window !== storedWindow) {
    await markRecordChanged(context, recordId);
    await database
      .update(ownershipTransfers)
      .set(getOpenWindowColumns(window, transfer.warningId))
      .where(isOpenClaim);
  }
  if (status === 'interrupted') {
    await recordHandoffEvent(context, successor, {
      event: 'handoff.interrupted',
      actor: null,
      deadline: window.decideBy,
    });
  }
}
