import type { CheckIn } from './handoffSchemas';
import type { SuccessorHandoff } from './successorHandoff';

export interface CheckInStatus {
  state: 'current' | 'paused' | 'due' | 'pending';
  /** The earliest release while `pending`; otherwise when the check-in is due. */
  deadline: string;
}

/** Returns `null` when the owner has nothing to check in for. */
export function getCheckInStatus(
  checkIn: CheckIn | null,
  successors: SuccessorHandoff[],
  now: Date
): CheckInStatus | null {
  const [releaseAt] = successors
    .flatMap(({ rules }) => rules.missed_checkin?.decideBy ?? [])
    .sort();
  if (releaseAt) {
    return { state: 'pending', deadline: releaseAt };
  }
  if (!checkIn) {
    return null;
  }
  const { nextDueAt, pausedUntil } = checkIn;
  if (new Date(nextDueAt) <= now) {
    return { state: 'due', deadline: nextDueAt };
  }
  const isPaused = pausedUntil !== null && new Date(pausedUntil) > now;
  return { state: isPaused ? 'paused' : 'current', deadline: nextDueAt };
}
