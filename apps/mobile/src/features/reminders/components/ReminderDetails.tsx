import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import {
  formatDayCount,
  formatDueDate,
  formatRepeat,
} from '@kinrelay/shared/reminders/formatReminders';
import type { Reminder } from '@kinrelay/shared/reminders/reminderSchemas';
import { REMINDER_TYPE_LABELS } from '@kinrelay/shared/reminders/reminderTypes';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { LinkedItemRow } from './LinkedItemRow';

interface ReminderDetailsProps {
  record: RecordSnapshot;
  reminder: Reminder;
}

export function ReminderDetails({ record, reminder }: ReminderDetailsProps): ReactNode {
  return (
    <>
      <Card>
        <AppText variant="dialogTitle" isHeading>
          {reminder.title}
        </AppText>
        <LabelledValue label="For" value={record.name} />
        <LabelledValue label="Kind" value={REMINDER_TYPE_LABELS[reminder.type]} />
        <LabelledValue label="Due" value={formatDueDate(reminder)} />
        <LabelledValue label="How often" value={formatRepeat(reminder)} />
        <LabelledValue label="Notice" value={formatDayCount(reminder.leadDays)} />
      </Card>
      <LinkedItemRow record={record} link={reminder} />
    </>
  );
}
