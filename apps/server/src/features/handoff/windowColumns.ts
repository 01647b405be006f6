import {
  getWindowEvaluationAt,
  type ResponseWindow,
} from '@kinrelay/shared/handoff/responseWindow';

interface OpenWindowColumns extends ResponseWindow {
  warningId: string | null;
  nextEvaluationAt: Date;
}

/** Clears every column by which the job finds a row. */
export const CLOSED_WINDOW_COLUMNS = {
  warningId: null,
  ownerNotifiedAt: null,
  nextEvaluationAt: null,
};

export function getOpenWindowColumns(
  window: ResponseWindow,
  warningId: string | null
): OpenWindowColumns {
  return { ...window, warningId, nextEvaluationAt: getWindowEvaluationAt(window) };
}
