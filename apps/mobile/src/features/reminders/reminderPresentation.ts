import { countDaysUntilDue, formatDayCount } from '@kinrelay/shared/reminders/formatReminders';
import { isReminderOverdue } from '@kinrelay/shared/reminders/reminderSchedule';
import type { Reminder } from '@kinrelay/shared/reminders/reminderSchemas';
import type { ReminderType } from '@kinrelay/shared/reminders/reminderTypes';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

export const REMINDER_TYPE_ICONS: Record<ReminderType, IconName> = {
  refill: 'pill',
  recert: 'file-check-outline',
  appointment: 'calendar-account-outline',
  renewal: 'file-refresh-outline',
};

/** Returns the pill of a reminder that is overdue or within its lead time. */
export function getUrgency(reminder: Reminder, now: Date): { label: string; tone: Tone } | null {
  const dayCount = countDaysUntilDue(reminder, now);
  if (isReminderOverdue(reminder, now)) {
    return {
      label: dayCount < 0 ? `${formatDayCount(-dayCount)} overdue` : 'Overdue',
      tone: 'error',
    };
  }
  if (reminder.done || dayCount > reminder.leadDays) {
    return null;
  }
  return { label: ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`, tone: 'warning' };
}
