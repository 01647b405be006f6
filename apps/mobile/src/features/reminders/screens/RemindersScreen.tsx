import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRecords } from '@/store/recordSelectors';
import { syncRecords } from '@/store/syncRecords';
import { useRecordCacheStore } from '@/store/useRecordCacheStore';
import { ReminderList } from '../components/ReminderList';

function NoRecordsState(): ReactNode {
  const navigation = useNavigation();
  const { status, error } = useRecordCacheStore();
  if (status === 'loading') {
    return <Skeleton />;
  }
  if (status === 'error') {
    return <ErrorNotice error={error} onRetry={syncRecords} />;
  }
  return (
    <EmptyState
      icon="calendar-clock-outline"
      title="Reminders start with a care record"
      message="Its refills, renewals and appointments will appear here."
      action={{
        label: 'Go to Home',
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
      }}
    />
  );
}

export function RemindersScreen(): ReactNode {
  const records = useRecords();
  return (
    <ReminderList
      title="Reminders"
      isTabRoot
      records={records}
      emptyState={records.length === 0 ? <NoRecordsState /> : undefined}
    />
  );
}
