import { DAY_MS } from '@kinrelay/shared/common/dates';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { compareDueAt, isReminderOverdue } from '@kinrelay/shared/reminders/reminderSchedule';
import type { Reminder } from '@kinrelay/shared/reminders/reminderSchemas';

const NEAR_TERM_DAYS = 30;

export interface RecordReminder extends Reminder {
  record: RecordSnapshot;
}

export function groupReminders(
  records: RecordSnapshot[],
  now: Date
): { title: string; data: RecordReminder[] }[] {
  const overdue: RecordReminder[] = [];
  const upcoming: RecordReminder[] = [];
  const later: RecordReminder[] = [];
  const done: RecordReminder[] = [];
  const reminders = records
    .flatMap((record) => record.reminders.map((reminder) => ({ ...reminder, record })))
    .sort(compareDueAt);
  for (const reminder of reminders) {
    if (reminder.done) {
      done.push(reminder);
    } else if (isReminderOverdue(reminder, now)) {
      overdue.push(reminder);
    } else if (Date.parse(reminder.dueAt) - now.getTime() <= NEAR_TERM_DAYS * DAY_MS) {
      upcoming.push(reminder);
    } else {
      later.push(reminder);
    }
  }
  return [
    { title: 'Overdue', data: overdue },
    { title: 'Upcoming', data: upcoming },
    { title: 'Later', data: later },
    { title: 'Done', data: done.reverse() },
  ];
}
