import type { HandoffEvent } from './auditSentences';
import type { EmergencyRequest } from './handoffSchemas';
import {
  EMERGENCY_WINDOW_MS,
  evaluateWindow,
  type ResponseWindow,
  type WindowInputs,
} from './responseWindow';

interface RequestInputs extends WindowInputs {
  isMemberActive: boolean;
  isDeniedByDefault: boolean;
}

export interface RequestEvaluation {
  state: EmergencyRequest['state'];
  window: ResponseWindow;
  event: HandoffEvent | null;
}

/** Evaluates an open request, given its window. */
export function evaluateEmergencyRequest(
  storedWindow: ResponseWindow,
  inputs: RequestInputs
): RequestEvaluation {
  if (!inputs.isMemberActive) {
    return { state: 'cancelled', window: storedWindow, event: 'emergency_request.cancelled' };
  }
  const { window, status } = evaluateWindow(storedWindow, EMERGENCY_WINDOW_MS, inputs);
  if (status !== 'expired') {
    return { state: 'open', window, event: status === 'open' ? null : 'handoff.interrupted' };
  }
  return inputs.isDeniedByDefault
    ? { state: 'denied', window, event: 'emergency_request.auto_denied' }
    : { state: 'auto_released', window, event: 'emergency_request.auto_released' };
}
