import {
  createRecordRequestSchema,
  type CreateRecordRequest,
} from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import moment from 'moment-timezone';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { TextField } from '@/components/ui/TextField';
import { createRecord } from '@/services/api/endpoints/records';
import { createId } from '@/services/createId';
import { syncRecords } from '@/store/syncRecords';

interface NewRecordDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

export function NewRecordDialog({ isOpen, onClose }: NewRecordDialogProps): ReactNode {
  const navigation = useNavigation();
  // A retry after a lost response sends the same id, and so creates no second record.
  const [recordId, setRecordId] = useState(createId);
  const [name, setName] = useState('');
  const [nameError, setNameError] = useState<string>();

  const creation = useMutation({
    mutationFn: async (request: CreateRecordRequest) => {
      await createRecord(request);
      await syncRecords();
    },
    onSuccess: () => {
      onClose();
      setName('');
      setRecordId(createId());
      navigation.navigate('IntakeWizard', { recordId });
    },
  });

  function handleSubmit(): void {
    const { data, error } = createRecordRequestSchema.safeParse({
      id: recordId,
      name,
      timeZone: moment.tz.guess(),
    });
    setNameError(error?.issues[0]?.message);
    if (data && !creation.isPending) {
      creation.mutate(data);
    }
  }

  return (
    <Dialog isOpen={isOpen} title="Who is this record for?" onClose={onClose}>
      <TextField
        label="Their full name"
        error={nameError}
        value={name}
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ErrorNotice error={creation.error} />
      <Button label="Create record" isLoading={creation.isPending} onPress={handleSubmit} />
    </Dialog>
  );
}
