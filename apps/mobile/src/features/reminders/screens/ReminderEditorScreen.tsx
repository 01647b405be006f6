import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import {
  canCreateReminders,
  canWriteReminder,
} from '@kinrelay/shared/reminders/reminderPermissions';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { LapsedPlanNotice } from '@/features/billing/components/LapsedPlanNotice';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { ReminderDetails } from '../components/ReminderDetails';
import { ReminderForm } from '../components/ReminderForm';

interface ReminderEditorProps {
  record: RecordSnapshot;
  reminderId?: string;
}

function ReminderEditor({ record, reminderId }: ReminderEditorProps): ReactNode {
  const { permissions } = record;
  const reminder = record.reminders.find(({ id }) => id === reminderId);
  // An open form, with what was typed in it, outlives the reminder's deletion.
  const [initialReminder] = useState(reminder);
  const editedReminder = reminder ?? initialReminder;
  const hasWriteAccess = editedReminder
    ? canWriteReminder(permissions, editedReminder)
    : !reminderId && canCreateReminders(permissions);

  if (hasWriteAccess && !permissions.isPlanLapsed) {
    return <ReminderForm record={record} reminder={editedReminder} />;
  }
  return (
    <Screen title="Reminder">
      {hasWriteAccess && <LapsedPlanNotice record={record} />}
      {reminder && <ReminderDetails record={record} reminder={reminder} />}
      {!reminder && !hasWriteAccess && (
        <EmptyState
          icon="calendar-remove-outline"
          title="This reminder is not available"
          message="It was removed, or it is not shared with you."
        />
      )}
    </Screen>
  );
}

export function ReminderEditorScreen({
  route,
}: StaticScreenProps<{ recordId: string; reminderId?: string }>): ReactNode {
  const { recordId, reminderId } = route.params;
  return (
    <RecordLoader recordId={recordId} title="Reminder">
      {(record) => <ReminderEditor key={reminderId} record={record} reminderId={reminderId} />}
    </RecordLoader>
  );
}
