import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { formatDueDate } from '@kinrelay/shared/reminders/formatReminders';
import { compareDueAt } from '@kinrelay/shared/reminders/reminderSchedule';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CardLink } from '@/components/ui/CardLink';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { getUrgency, REMINDER_TYPE_ICONS } from '../reminderPresentation';

interface NextReminderLineProps {
  record: RecordSnapshot;
}

/** Renders nothing when the record has no open reminder. */
export function NextReminderLine({ record }: NextReminderLineProps): ReactNode {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const [reminder] = record.reminders.filter(({ done }) => !done).sort(compareDueAt);
  if (!reminder) {
    return null;
  }

  const urgency = getUrgency(reminder, now);
  const dueText = urgency
    ? `${urgency.label} · ${formatDueDate(reminder)}`
    : formatDueDate(reminder);
  return (
    <CardLink
      title={reminder.title}
      description={dueText}
      icon={REMINDER_TYPE_ICONS[reminder.type]}
      tone={urgency?.tone}
      accessibilityLabel={`Next reminder: ${reminder.title}, ${dueText}`}
      onPress={() => navigation.navigate('RecordReminders', { recordId: record.id })}
    />
  );
}
