import { evaluateEmergencyRequest } from '@kinrelay/shared/handoff/evaluateEmergencyRequest';
import { getWindow, type WindowInputs } from '@kinrelay/shared/handoff/responseWindow';
import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../../database/runInTransaction';
import { markRecordChanged } from '../../records/markRecordChanged';
import type { Successor } from '../getSuccessor';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { releaseRule } from '../rules/releaseRule';
import { getEmergencyRule } from '../rules/ruleRows';
import { emergencyRequests } from '../tables';
import { getOpenWindowColumns } from '../windowColumns';
import { closeOpenRequest, findOpenRequest } from './requestRows';

export async function processDueRequest(
  context: TransactionContext,
  successor: Successor,
  requestId: string,
  inputs: WindowInputs
): Promise<void> {
  const request = await findOpenRequest(context, successor);
  if (request?.id !== requestId) {
    return;
  }
  const rule = await getEmergencyRule(context, successor);
  const storedWindow = getWindow(request);
  const { state, window, event } = evaluateEmergencyRequest(storedWindow, {
    ...inputs,
    isMemberActive: successor.isActive,
    isDeniedByDefault: rule.isDeniedByDefault,
  });
  if (!event && window === storedWindow) {
    return;
  }

  await markRecordChanged(context, successor.recordId);
  if (state === 'open') {
    await context.database
      .update(emergencyRequests)
      .set(getOpenWindowColumns(window, request.warningId))
      .where(eq(emergencyRequests.id, requestId));
  } else {
    await closeOpenRequest(context, successor, state);
  }
  if (state === 'auto_released') {
    await releaseRule(context, successor, rule);
  }
  if (event) {
    await recordHandoffEvent(context, successor, { event, actor: null, deadline: window.decideBy });
  }
}
