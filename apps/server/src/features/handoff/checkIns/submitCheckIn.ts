import { addMilliseconds, DAY_MS } from '@kinrelay/shared/common/dates';
import type { HandoffEvent } from '@kinrelay/shared/handoff/auditSentences';
import type { CheckInResponse } from '@kinrelay/shared/handoff/handoffSchemas';
import { runInTransaction } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { insertAuditEvent } from '../../audit/insertAuditEvent';
import type { Caller } from '../../auth/authenticateSession';
import { getCheckIn } from './getCheckIn';
import { recordCheckIn } from './recordCheckIn';

function submitCheckIn(
  dependencies: Dependencies,
  caller: Caller,
  action: HandoffEvent,
  pausedUntil?: Date | null
): Promise<CheckInResponse> {
  return runInTransaction(dependencies, async (context) => {
    const recordIds = await recordCheckIn(context, caller.userId, caller, pausedUntil);
    for (const recordId of recordIds) {
      await insertAuditEvent(context, { recordId, actor: caller, action, target: caller.userId });
    }
    return getCheckIn(context, caller.userId);
  });
}

export function confirmCheckIn(
  dependencies: Dependencies,
  caller: Caller
): Promise<CheckInResponse> {
  return submitCheckIn(dependencies, caller, 'check_in.confirmed');
}

/** Checks in, and makes the next check-in due no sooner than `days` from now. */
export function pauseCheckIns(
  dependencies: Dependencies,
  caller: Caller,
  days: number
): Promise<CheckInResponse> {
  const pausedUntil = addMilliseconds(dependencies.clock.now(), days * DAY_MS);
  return submitCheckIn(dependencies, caller, 'check_in.paused', pausedUntil);
}

export function resumeCheckIns(
  dependencies: Dependencies,
  caller: Caller
): Promise<CheckInResponse> {
  return submitCheckIn(dependencies, caller, 'check_in.resumed', null);
}
