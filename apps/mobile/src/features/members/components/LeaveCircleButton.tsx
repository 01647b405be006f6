import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { leaveCircle } from '@/services/api/endpoints/members';
import { syncRecord } from '@/store/syncRecords';

interface LeaveCircleButtonProps {
  record: RecordSnapshot;
  label: string;
}

export function LeaveCircleButton({ record, label }: LeaveCircleButtonProps): ReactNode {
  const navigation = useNavigation();

  async function handleLeave(): Promise<void> {
    await leaveCircle(record.id);
    await syncRecord(record.id);
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <ConfirmButton
      label={label}
      dialog={{
        title: `Leave ${record.name}’s circle?`,
        message: `You will no longer be able to open this record, even in an emergency. ${record.ownerName} will be told.`,
        confirmLabel: 'Leave',
      }}
      onConfirm={handleLeave}
    />
  );
}
