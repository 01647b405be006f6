import moment from 'moment-timezone';
import { formatDate, getCalendarDate } from '../common/dates';
import type { Reminder, ReminderFields } from './reminderSchemas';

export function formatDayCount(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}

/** Formats the date and time as they were entered, in the record's time zone. */
export function formatDueDate({ dueOn, dueTime }: Pick<Reminder, 'dueOn' | 'dueTime'>): string {
  return dueTime
    ? `${formatDate(dueOn)} at ${moment.utc(dueTime, 'HH:mm').format('h:mm A')}`
    : formatDate(dueOn);
}

export function formatRepeat({ repeat, repeatDays }: ReminderFields): string {
  if (repeat === 'days') {
    return repeatDays === 1 ? 'Every day' : `Every ${repeatDays} days`;
  }
  return { none: 'Once', monthly: 'Monthly', yearly: 'Yearly' }[repeat];
}

/** Negative once the date has passed in the record's time zone. */
export function countDaysUntilDue({ dueOn, timeZone }: Reminder, now: Date): number {
  return moment.utc(dueOn).diff(moment.utc(getCalendarDate(now, timeZone)), 'days');
}

/** Formats as `“Refill”, March 14, 2027, monthly, with 7 days of notice`. */
export function formatReminderSummary(fields: ReminderFields): string {
  const repeatText = formatRepeat(fields).toLowerCase();
  return `“${fields.title}”, ${formatDueDate(fields)}, ${repeatText}, with ${formatDayCount(fields.leadDays)} of notice`;
}
