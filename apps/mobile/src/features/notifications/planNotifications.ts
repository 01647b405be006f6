import { DAY_MS } from '@kinrelay/shared/common/dates';
import type { CheckIn } from '@kinrelay/shared/handoff/handoffSchemas';
import { canReadWholeRecord } from '@kinrelay/shared/members/permissions';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { formatDueDate } from '@kinrelay/shared/reminders/formatReminders';
import type { Reminder } from '@kinrelay/shared/reminders/reminderSchemas';
import type { ScheduledNotification } from '@/services/localNotifications/LocalNotifications';

/** Below the limits of both platforms. */
const MAX_SCHEDULED_COUNT = 50;
const CHECK_IN_PROMPT_COUNT = 7;

interface ReminderAlert {
  record: RecordSnapshot;
  reminder: Reminder;
  leadDays: number;
  fireAt: Date;
}

/** Plans the next prompts of a series that starts at `nextDueAt` and repeats daily. */
function planCheckInPrompts({ nextDueAt }: CheckIn, now: Date): ScheduledNotification[] {
  const dueAtMs = Date.parse(nextDueAt);
  const pastPromptCount = Math.max(0, Math.floor((now.getTime() - dueAtMs) / DAY_MS) + 1);
  return Array.from({ length: CHECK_IN_PROMPT_COUNT }, (_, index) => {
    const overdueDays = pastPromptCount + index;
    const fireAt = new Date(dueAtMs + overdueDays * DAY_MS);
    return {
      id: `check-in:${fireAt.getTime()}`,
      title: overdueDays === 0 ? 'Time to check in' : 'Your check-in is overdue',
      body: 'Open Kinrelay and tap “I’m here”.',
      linkPath: 'check-in',
      fireAt,
    };
  });
}

/** Ignores clock changes within the lead time, because it runs for every reminder at each sync. */
function listReminderAlerts(record: RecordSnapshot): ReminderAlert[] {
  return record.reminders
    .filter((reminder) => !reminder.done)
    .flatMap((reminder) =>
      [...new Set([reminder.leadDays, 0])].map((leadDays) => {
        const fireAt = new Date(Date.parse(reminder.dueAt) - leadDays * DAY_MS);
        return { record, reminder, leadDays, fireAt };
      })
    );
}

function toNotification({
  record,
  reminder,
  leadDays,
  fireAt,
}: ReminderAlert): ScheduledNotification {
  return {
    id: `${reminder.id}:${fireAt.getTime()}`,
    title: `A reminder for ${record.name} is ${leadDays === 0 ? 'due' : 'coming up'}`,
    body: `Due ${formatDueDate(reminder)}.`,
    linkPath: `records/${record.id}/reminders`,
    fireAt,
  };
}

/** Returns what the phone shows while the app is closed: the check-in and the soonest reminders. */
export function planNotifications(
  records: RecordSnapshot[],
  checkIn: CheckIn | null,
  now: Date
): ScheduledNotification[] {
  const prompts = checkIn ? planCheckInPrompts(checkIn, now) : [];
  const alerts = records
    .filter((record) => canReadWholeRecord(record.permissions))
    .flatMap(listReminderAlerts)
    .filter((alert) => alert.fireAt > now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_SCHEDULED_COUNT - prompts.length);
  return [...prompts, ...alerts.map(toNotification)];
}
