import { createWindow, EMERGENCY_WINDOW_MS } from '@kinrelay/shared/handoff/responseWindow';
import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../../database/runInTransaction';
import type { Successor } from '../getSuccessor';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { getEmergencyRule } from '../rules/ruleRows';
import { emergencyRequests } from '../tables';
import { getOpenWindowColumns } from '../windowColumns';
import { findOpenRequest } from './requestRows';

/** Gives a new owner their own warning and a full window for a request that is already open. */
export async function restartOpenRequest(
  context: TransactionContext,
  successor: Successor
): Promise<void> {
  const request = await findOpenRequest(context, successor);
  if (!request) {
    return;
  }
  const { isDeniedByDefault } = await getEmergencyRule(context, successor);
  const window = createWindow(context.now, EMERGENCY_WINDOW_MS);
  const warningId = await recordHandoffEvent(context, successor, {
    event: 'emergency_request.restarted',
    actor: null,
    deadline: window.decideBy,
    isDeniedByDefault,
  });
  await context.database
    .update(emergencyRequests)
    .set(getOpenWindowColumns(window, warningId))
    .where(eq(emergencyRequests.id, request.id));
}
