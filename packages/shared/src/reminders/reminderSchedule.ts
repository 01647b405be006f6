import moment from 'moment-timezone';
import { CALENDAR_DATE_FORMAT, getCalendarDate } from '../common/dates';
import type { Reminder } from './reminderSchemas';

const ALL_DAY_NOTICE_TIME = '09:00';

type DueDate = Pick<Reminder, 'dueOn' | 'dueTime' | 'timeZone'>;
type Recurrence = Pick<Reminder, 'dueOn' | 'anchorOn' | 'repeat' | 'repeatDays'>;

function addToDate(date: string, amount: number, unit: 'days' | 'months' | 'years'): string {
  return moment.utc(date).add(amount, unit).format(CALENDAR_DATE_FORMAT);
}

export function getDueAt({ dueOn, dueTime, timeZone }: DueDate): string {
  return moment.tz(`${dueOn}T${dueTime ?? ALL_DAY_NOTICE_TIME}`, timeZone).toISOString();
}

/** Returns the instant of the advance notice: the same time of day, `leadDays` earlier. */
export function getLeadAt(reminder: DueDate & Pick<Reminder, 'leadDays'>): string {
  return getDueAt({ ...reminder, dueOn: addToDate(reminder.dueOn, -reminder.leadDays, 'days') });
}

/**
 * Returns the occurrence after `dueOn`, or `null` without a repeat. Months and years count from
 * `anchorOn`, so a short month does not shorten the following ones.
 */
export function getNextDueOn({ dueOn, anchorOn, repeat, repeatDays }: Recurrence): string | null {
  if (repeat === 'none') {
    return null;
  }
  if (repeat === 'days') {
    return repeatDays === null ? null : addToDate(dueOn, repeatDays, 'days');
  }
  const unit = repeat === 'monthly' ? 'months' : 'years';
  const elapsedCount = moment
    .utc(dueOn)
    .startOf(unit)
    .diff(moment.utc(anchorOn).startOf(unit), unit);
  return addToDate(anchorOn, elapsedCount + 1, unit);
}

/** A reminder with no time of day is overdue once its date has ended in the record's time zone. */
export function isReminderOverdue(reminder: Reminder, now: Date): boolean {
  if (reminder.done || reminder.dueAt >= now.toISOString()) {
    return false;
  }
  return reminder.dueTime !== null || reminder.dueOn < getCalendarDate(now, reminder.timeZone);
}

export function compareDueAt(first: Reminder, second: Reminder): number {
  return Date.parse(first.dueAt) - Date.parse(second.dueAt);
}
