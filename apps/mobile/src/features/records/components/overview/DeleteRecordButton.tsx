import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { runWithReverification } from '@/features/auth/reverification';
import { deleteRecord } from '@/services/api/endpoints/records';
import { syncRecords } from '@/store/syncRecords';

interface DeleteRecordButtonProps {
  record: RecordSnapshot;
}

export function DeleteRecordButton({ record }: DeleteRecordButtonProps): ReactNode {
  const navigation = useNavigation();

  async function handleDelete(): Promise<void> {
    await runWithReverification(() => deleteRecord(record.id));
    navigation.goBack();
    await syncRecords();
  }

  return (
    <ConfirmButton
      label="Delete record"
      dialog={{
        title: `Delete ${record.name}’s record?`,
        message: 'Everything in it, including its documents and history, will be gone for good.',
        confirmLabel: 'Delete for good',
      }}
      onConfirm={handleDelete}
    />
  );
}
