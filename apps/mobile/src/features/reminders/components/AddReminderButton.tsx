import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';

interface AddReminderButtonProps {
  /** With more than one, the button first asks which. */
  records: RecordSnapshot[];
}

export function AddReminderButton({ records }: AddReminderButtonProps): ReactNode {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const onlyRecord = records.length === 1 ? records[0] : undefined;

  function openEditor({ id }: RecordSnapshot): void {
    setIsChoosing(false);
    navigation.navigate('ReminderEditor', { recordId: id });
  }

  return (
    <>
      <Button
        label="Add reminder"
        icon="plus"
        onPress={() => (onlyRecord ? openEditor(onlyRecord) : setIsChoosing(true))}
      />
      <Dialog isOpen={isChoosing} title="Who is it for?" onClose={() => setIsChoosing(false)}>
        <RowCard>
          {records.map((record) => (
            <ListRow
              key={record.id}
              icon="account-outline"
              title={record.name}
              onPress={() => openEditor(record)}
            />
          ))}
        </RowCard>
      </Dialog>
    </>
  );
}
