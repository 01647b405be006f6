import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../common/dates';

export const CANCEL_WINDOW_MS = 48 * HOUR_MS;
export const EMERGENCY_WINDOW_MS = 72 * HOUR_MS;
export const OBJECTION_WINDOW_MS = 7 * DAY_MS;

const WARNING_DELIVERY_TIMEOUT_MS = 72 * HOUR_MS;
const OUTAGE_EXTENSION_MS = 24 * HOUR_MS;
const MAX_EXTENSION_COUNT = 3;
const MAX_API_HEARTBEAT_AGE_MS = MINUTE_MS;

/** The time in which a warned owner can stop a release or a transfer. */
export interface ResponseWindow {
  /** When the warning was enqueued. */
  warnedAt: Date;
  /** `null` until the window starts; then its start, or the latest outage notice. */
  ownerNotifiedAt: Date | null;
  /** The end of the window. It only ever moves later. */
  decideBy: Date;
  extensionCount: number;
}

/** The window's fields in a row that does not always have a window. */
export interface OptionalWindow extends Omit<ResponseWindow, 'warnedAt' | 'decideBy'> {
  warnedAt: Date | null;
  decideBy: Date | null;
}

export const NO_WINDOW: OptionalWindow = {
  warnedAt: null,
  ownerNotifiedAt: null,
  decideBy: null,
  extensionCount: 0,
};

export interface Availability {
  apiHeartbeatAt: Date | null;
  /** The end of the latest API or worker outage. */
  recoveredAt: Date | null;
}

export interface WindowInputs extends Availability {
  now: Date;
  /** When the mail server accepted or permanently refused the warning. */
  warningSettledAt: Date | null;
}

export interface WindowEvaluation {
  /** The evaluated object itself when no field changed. */
  window: ResponseWindow;
  /** `interrupted` means that an outage fell in the window and the owner must be notified again. */
  status: 'open' | 'interrupted' | 'expired';
}

export function createWindow(now: Date, durationMs: number): ResponseWindow {
  return { ...NO_WINDOW, warnedAt: now, decideBy: addMilliseconds(now, durationMs) };
}

/** Throws when `row` has no window. */
export function getWindow(row: OptionalWindow): ResponseWindow {
  const { warnedAt, ownerNotifiedAt, decideBy, extensionCount } = row;
  if (!warnedAt || !decideBy) {
    throw new Error('Expected a window, but warnedAt or decideBy is null');
  }
  return { warnedAt, ownerNotifiedAt, decideBy, extensionCount };
}

/** Returns when the window changes if its warning does not settle and no outage ends. */
export function getWindowEvaluationAt(window: ResponseWindow): Date {
  return window.ownerNotifiedAt
    ? window.decideBy
    : addMilliseconds(window.warnedAt, WARNING_DELIVERY_TIMEOUT_MS);
}

function startWindow(
  window: ResponseWindow,
  durationMs: number,
  { now, warningSettledAt }: WindowInputs
): ResponseWindow {
  const hasDeliveryTimedOut = now >= getWindowEvaluationAt(window);
  const startedAt = warningSettledAt ?? (hasDeliveryTimedOut ? now : null);
  return startedAt
    ? { ...window, ownerNotifiedAt: startedAt, decideBy: addMilliseconds(startedAt, durationMs) }
    : window;
}

function extendWindow(window: ResponseWindow, now: Date): ResponseWindow {
  const decideBy = addMilliseconds(now, OUTAGE_EXTENSION_MS);
  return window.decideBy < decideBy
    ? { ...window, decideBy, extensionCount: window.extensionCount + 1 }
    : window;
}

export function evaluateWindow(
  storedWindow: ResponseWindow,
  durationMs: number,
  inputs: WindowInputs
): WindowEvaluation {
  const { now, apiHeartbeatAt, recoveredAt } = inputs;
  const window = storedWindow.ownerNotifiedAt
    ? storedWindow
    : startWindow(storedWindow, durationMs, inputs);
  if (!window.ownerNotifiedAt) {
    return { window, status: 'open' };
  }

  const hasElapsed = now >= window.decideBy;
  const canExtend = window.extensionCount < MAX_EXTENSION_COUNT;
  if (hasElapsed && !canExtend) {
    return { window, status: 'expired' };
  }
  if (recoveredAt && recoveredAt > window.ownerNotifiedAt) {
    const extendedWindow = canExtend ? extendWindow(window, now) : window;
    return { window: { ...extendedWindow, ownerNotifiedAt: now }, status: 'interrupted' };
  }

  // While the API is down the owner cannot respond, and the length of the outage is not yet known.
  const isApiUp =
    apiHeartbeatAt !== null && now <= addMilliseconds(apiHeartbeatAt, MAX_API_HEARTBEAT_AGE_MS);
  return { window, status: hasElapsed && isApiUp ? 'expired' : 'open' };
}
