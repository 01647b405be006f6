import { formatDueDate, formatRepeat } from '@kinrelay/shared/reminders/formatReminders';
import { canCompleteReminder } from '@kinrelay/shared/reminders/reminderPermissions';
import { REMINDER_TYPE_LABELS } from '@kinrelay/shared/reminders/reminderTypes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { StatusPill } from '@/components/ui/StatusPill';
import { Touchable } from '@/components/ui/Touchable';
import { SyncStatusPill } from '@/features/sync/components/SyncStatusPill';
import { useRecordViewReport } from '@/features/sync/hooks/useRecordViewReport';
import { SPACING } from '@/theme/metrics';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import type { RecordReminder } from '../groupReminders';
import { getUrgency, REMINDER_TYPE_ICONS } from '../reminderPresentation';

interface ReminderRowProps {
  reminder: RecordReminder;
  now: Date;
  showsRecordName: boolean;
  isToggleDisabled: boolean;
  onToggle: () => void;
}

export function ReminderRow({
  reminder,
  now,
  showsRecordName,
  isToggleDisabled,
  onToggle,
}: ReminderRowProps): ReactNode {
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const { record, id, type, title, done } = reminder;
  // The Reminders tab shows record content outside a `RecordLoader`.
  useRecordViewReport(record);
  const urgency = getUrgency(reminder, now);
  const dueText = formatDueDate(reminder);
  const description = showsRecordName ? `${record.name} · ${dueText}` : dueText;
  const typeLabel = REMINDER_TYPE_LABELS[type];

  const toggle = canCompleteReminder(record.permissions, reminder) ? (
    <Touchable
      label={`${done ? 'Mark not done' : 'Mark done'}: ${title}`}
      disabled={isToggleDisabled}
      onPress={onToggle}
      style={styles.toggle}
    >
      <Icon name={done ? 'check-circle' : 'circle-outline'} color="primary" size={28} />
    </Touchable>
  ) : (
    <IconTile icon={REMINDER_TYPE_ICONS[type]} />
  );

  return (
    <View style={styles.row}>
      {!isNarrowLayout && toggle}
      <Stack gap="xs" isFlexible>
        <Touchable
          label={`${title}, ${description}`}
          onPress={() =>
            navigation.navigate('ReminderEditor', { recordId: record.id, reminderId: id })
          }
          style={styles.summary}
        >
          <View style={styles.text}>
            <AppText variant="cardTitle" color={done ? 'onSurfaceVariant' : 'onSurface'}>
              {title}
            </AppText>
            <AppText variant="secondary">{description}</AppText>
          </View>
          {!isNarrowLayout && <Icon name="chevron-right" color="outline" />}
        </Touchable>
        <Row gap="xs" isWrapping>
          {isNarrowLayout && toggle}
          {urgency && <StatusPill {...urgency} />}
          <StatusPill
            tone="neutral"
            icon={REMINDER_TYPE_ICONS[type]}
            label={
              reminder.repeat === 'none' ? typeLabel : `${typeLabel} · ${formatRepeat(reminder)}`
            }
          />
          <SyncStatusPill recordId={record.id} itemKey={id} />
        </Row>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs, padding: SPACING.sm },
  toggle: { alignItems: 'center', justifyContent: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
