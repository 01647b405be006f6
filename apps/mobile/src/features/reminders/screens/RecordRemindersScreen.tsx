import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { ReminderList } from '../components/ReminderList';

export function RecordRemindersScreen({
  route,
}: StaticScreenProps<{ recordId: string }>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title="Reminders">
      {(record) => <ReminderList title={`Reminders for ${record.name}`} records={[record]} />}
    </RecordLoader>
  );
}
