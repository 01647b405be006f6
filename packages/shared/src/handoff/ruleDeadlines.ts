import { addMilliseconds, DAY_MS } from '../common/dates';

const ADVANCE_NOTICE_MS = 7 * DAY_MS;
const MAX_SCHEDULE_YEARS = 100;

export interface CheckInTimes {
  lastAt: Date;
  pausedUntil: Date | null;
}

export interface CheckInPeriod {
  intervalDays: number;
  graceDays: number;
}

export function getCheckInDueAt({ lastAt, pausedUntil }: CheckInTimes, intervalDays: number): Date {
  const dueAt = addMilliseconds(lastAt, intervalDays * DAY_MS);
  return pausedUntil && pausedUntil > dueAt ? pausedUntil : dueAt;
}

export function getPendingAt(checkIn: CheckInTimes, period: CheckInPeriod): Date {
  return addMilliseconds(getCheckInDueAt(checkIn, period.intervalDays), period.graceDays * DAY_MS);
}

export function getAdvanceNoticeAt(releaseAt: Date): Date {
  return addMilliseconds(releaseAt, -ADVANCE_NOTICE_MS);
}

/** Returns the text for the user when `releaseAt` cannot be scheduled. */
export function getReleaseAtError(releaseAt: Date, now: Date): string | undefined {
  if (releaseAt <= now) {
    return 'This time has already passed. Choose a later one.';
  }
  const isInRange = releaseAt <= addMilliseconds(now, MAX_SCHEDULE_YEARS * 365 * DAY_MS);
  return isInRange ? undefined : `Choose a date within ${MAX_SCHEDULE_YEARS} years.`;
}
