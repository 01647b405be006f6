import { randomUUID } from 'node:crypto';
import { createWindow, EMERGENCY_WINDOW_MS } from '@kinrelay/shared/handoff/responseWindow';
import type { Dependencies } from '../../../dependencies';
import { ConflictError } from '../../../http/errors';
import type { RecordAccess } from '../../records/resolveRecordAccess';
import { assertBelowDailyLimit } from '../assertBelowDailyLimit';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { assertNotReleased } from '../releaseAssertions';
import { getEmergencyRule } from '../rules/ruleRows';
import { runSuccessorTransaction } from '../runSuccessorTransaction';
import { emergencyRequests } from '../tables';
import { getOpenWindowColumns } from '../windowColumns';
import { findOpenRequest } from './requestRows';

/** Opens the calling successor's request and warns the owner. */
export async function createEmergencyRequest(
  dependencies: Dependencies,
  access: RecordAccess,
  reason: string
): Promise<void> {
  const { memberId } = access.permissions;
  await runSuccessorTransaction(dependencies, access, memberId, async (context, successor) => {
    const { database, keyRing, now } = context;
    assertNotReleased(successor);
    if (await findOpenRequest(context, successor)) {
      throw new ConflictError('request_already_open', `memberId ${memberId} has an open request`);
    }
    await assertBelowDailyLimit(context, successor, 'emergency_request.created');

    const { isDeniedByDefault } = await getEmergencyRule(context, successor);
    const window = createWindow(now, EMERGENCY_WINDOW_MS);
    const warningId = await recordHandoffEvent(context, successor, {
      event: 'emergency_request.created',
      actor: access.caller,
      deadline: window.decideBy,
      isDeniedByDefault,
    });
    const id = randomUUID();
    await database.insert(emergencyRequests).values({
      id,
      memberId: successor.memberId,
      content: keyRing.encrypt(id, { reason }),
      createdAt: now,
      state: 'open',
      ...getOpenWindowColumns(window, warningId),
    });
  });
}
