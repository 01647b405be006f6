import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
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

  async function handleDelete(): Promise<void> {
    await deleteStaffPlan({ recordId, planId });
    await syncRecord(recordId);
    setPlanDraft(planId, undefined);
    setNoteDraft(planId, undefined);
    navigation.dispatch(StackActions.popTo('StaffPlans', { recordId }));
  }

  function handleDiscard(): void {
    setPlanDraft(planId, undefined);
    navigation.goBack();
  }

  return (
    <Stack gap="xxs">
      {hasDraft && (
        <ConfirmButton
          label="Discard draft"
          tone="neutral"
          dialog={{
            title: 'Discard this draft?',
            message: 'Everything that you have not saved will be lost.',
            confirmLabel: 'Discard',
          }}
          onConfirm={handleDiscard}
        />
      )}
      {isSaved && (
        <ConfirmButton
          label="Delete plan"
          icon="trash-can-outline"
          dialog={{
            title: 'Delete this plan?',
            message:
              'Its tasks and all of its shift notes will be deleted, and staff will lose the access it gave them. The record does not change.',
            confirmLabel: 'Delete plan and notes',
          }}
          onConfirm={handleDelete}
        />
      )}
    </Stack>
  );
}
