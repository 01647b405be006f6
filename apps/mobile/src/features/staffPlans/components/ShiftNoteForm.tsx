import {
  addShiftNoteRequestSchema,
  type AddShiftNoteRequest,
} from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { addShiftNote, type StaffPlanKey } from '@/services/api/endpoints/staffPlans';
import { createId } from '@/services/createId';
import { setNoteDraft, useStaffPlanDraftStore } from '../store/useStaffPlanDraftStore';

interface ShiftNoteFormProps extends StaffPlanKey {
  onAdded: () => void;
}

export function ShiftNoteForm({ recordId, planId, onAdded }: ShiftNoteFormProps): ReactNode {
  const draft = useStaffPlanDraftStore((state) => state.noteDraftByPlanId[planId]);
  const [fieldError, setFieldError] = useState<string>();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (note: AddShiftNoteRequest) => addShiftNote({ recordId, planId }, note),
    onSuccess: (_result, note) => {
      // Text that was typed during the request stays a draft.
      if (useStaffPlanDraftStore.getState().noteDraftByPlanId[planId]?.id === note.id) {
        setNoteDraft(planId, undefined);
      }
      onAdded();
    },
  });

  // The id belongs to the text: a retry adds nothing, and edited text is never taken for a retry.
  const handleChangeText = (text: string): void => {
    setNoteDraft(planId, text ? { id: createId(), text } : undefined);
    setFieldError(undefined);
  };
  const handleSubmit = (): void => {
    const result = addShiftNoteRequestSchema.safeParse(draft ?? { id: createId(), text: '' });
    setFieldError(result.error?.issues[0]?.message);
    if (result.success) {
      mutate(result.data);
    }
  };

  return (
    <Stack>
      <TextField
        label="How did the shift go?"
        help="The family and other staff on this plan can read it. A note cannot be changed later."
        multiline
        value={draft?.text ?? ''}
        error={fieldError}
        onChangeText={handleChangeText}
      />
      <ErrorNotice error={error} />
      <Button label="Add note" isLoading={isPending} onPress={handleSubmit} />
    </Stack>
  );
}
