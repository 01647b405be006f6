import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Stack } from '@/components/ui/Stack';
import { deleteStaffPlan, type StaffPlanKey } from '@/services/api/endpoints/staffPlans';
import { syncRecord } from '@/store/syncRecords';
import { setNoteDraft, setPlanDraft } from '../store/useStaffPlanDraftStore';

interface DiscardActionsProps extends StaffPlanKey {
  hasDraft: boolean;
  isSaved: boolean;
}

/** The editor's two destructive actions, each with its confirmation. */
export function DiscardActions({
  recordId,
  planId,
  hasDraft,
  isSaved,
}: DiscardActionsProps): ReactNode {
  const navigation = useNavigation();
  const [openDialog, setOpenDialog] = useState<'discard' | 'delete' | null>(null);
  const handleClose = (): void => setOpenDialog(null);
  const deletion = useMutation({
    mutationFn: () => deleteStaffPlan({ recordId, planId }),
    onSuccess: async () => {
      await syncRecord(recordId);
      setPlanDraft(planId, undefined);
      setNoteDraft(planId, undefined);
      navigation.dispatch(StackActions.popTo('StaffPlans', { recordId }));
    },
  });
  const handleDiscard = (): void => {
    setPlanDraft(planId, undefined);
    navigation.goBack();
  };

  return (
    <Stack gap="xxs">
      {hasDraft && (
        <Button
          label="Discard draft"
          variant="text"
          tone="neutral"
          onPress={() => setOpenDialog('discard')}
        />
      )}
      {isSaved && (
        <Button
          label="Delete plan"
          variant="text"
          tone="error"
          onPress={() => setOpenDialog('delete')}
        />
      )}
      <ConfirmDialog
        isOpen={openDialog === 'discard'}
        title="Discard this draft?"
        message="Everything that you have not saved will be lost."
        confirmLabel="Discard"
        isDestructive
        onConfirm={handleDiscard}
        onClose={handleClose}
      />
      <ConfirmDialog
        isOpen={openDialog === 'delete'}
        title="Delete this plan?"
        message="Its tasks and all of its shift notes will be deleted, and staff will lose the access it gave them. The record does not change."
        confirmLabel="Delete plan and notes"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={handleClose}
      />
    </Stack>
  );
}
