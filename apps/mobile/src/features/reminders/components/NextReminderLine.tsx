import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { formatDueDate } from '@kinrelay/shared/reminders/formatReminders';
import { compareDueAt } from '@kinrelay/shared/reminders/reminderSchedule';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { getUrgency, REMINDER_TYPE_ICONS } from '../reminderPresentation';

interface NextReminderLineProps {
  record: RecordSnapshot;
}

/** Renders nothing when the record has no open reminder. */
export function NextReminderLine({ record }: NextReminderLineProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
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
    <Touchable
      label={`Next reminder: ${reminder.title}, ${dueText}`}
      onPress={() => navigation.navigate('RecordReminders', { recordId: record.id })}
      style={[styles.line, { backgroundColor: colors.background }]}
    >
      <Icon name={REMINDER_TYPE_ICONS[reminder.type]} color={urgency?.tone} />
      <View style={styles.text}>
        <AppText variant="label">{reminder.title}</AppText>
        <AppText variant="secondary" color={urgency?.tone}>
          {dueText}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
