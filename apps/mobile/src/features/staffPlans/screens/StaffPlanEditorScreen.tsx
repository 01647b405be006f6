import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { LapsedPlanNotice } from '@/features/billing/components/LapsedPlanNotice';
import { NotSharedScreen } from '@/features/records/components/NotSharedScreen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import type { StaffPlanKey } from '@/services/api/endpoints/staffPlans';
import { DiscardActions } from '../components/DiscardActions';
import { TaskListEditor } from '../components/TaskListEditor';
import { useStaffPlanForm } from '../hooks/useStaffPlanForm';

const SCREEN_TITLE = 'Edit staff plan';

function StaffPlanEditor({
  record,
  planId,
}: {
  record: RecordSnapshot;
  planId: string;
}): ReactNode {
  const navigation = useNavigation();
  const params = { recordId: record.id, planId };
  // `popTo` replaces the editor when the plan's screen is not under it, as for a new plan.
  const form = useStaffPlanForm(record, planId, () =>
    navigation.dispatch(StackActions.popTo('StaffPlan', params))
  );
  const { fields, fieldErrors, updateFields } = form;
  const isSaved = record.staffPlans.some(({ id }) => id === planId);
  const [firstError] = Object.values(fieldErrors);

  const footer = (
    <>
      {firstError ? <Notice tone="error" message={`Not saved yet. ${firstError}`} /> : null}
      <ErrorNotice error={form.saveError} />
      <Button label="Save and preview" isLoading={form.isSaving} onPress={form.submitForm} />
    </>
  );
  return (
    <Screen title={isSaved ? SCREEN_TITLE : 'New staff plan'} footer={footer}>
      <LapsedPlanNotice record={record} />
      <AppText color="onSurfaceVariant">
        Write only what is special to this shift. Allergies, rescue plans, medications and contacts
        come from the record and stay up to date.
      </AppText>
      <TextField
        label="Plan name"
        help="For example Friday evening respite."
        value={fields.title}
        error={fieldErrors.title}
        onChangeText={(title) => updateFields({ title })}
      />
      <TextField
        label="Days and hours"
        value={fields.schedule}
        error={fieldErrors.schedule}
        onChangeText={(schedule) => updateFields({ schedule })}
      />
      <TaskListEditor
        tasks={fields.tasks}
        fieldErrors={fieldErrors}
        onChange={(tasks) => updateFields({ tasks })}
      />
      <TextField
        label="What staff may not do"
        help="For example driving, swimming or having visitors."
        multiline
        value={fields.restrictions}
        error={fieldErrors.restrictions}
        onChangeText={(restrictions) => updateFields({ restrictions })}
      />
      {form.hasDraft && (
        <AppText variant="secondary" isCentered>
          Your draft is kept on this phone until you save it.
        </AppText>
      )}
      <DiscardActions {...params} hasDraft={form.hasDraft} isSaved={isSaved} />
    </Screen>
  );
}

export function StaffPlanEditorScreen({ route }: StaticScreenProps<StaffPlanKey>): ReactNode {
  const { recordId, planId } = route.params;
  return (
    <RecordLoader recordId={recordId} title={SCREEN_TITLE}>
      {(record) =>
        record.permissions.role === 'owner' ? (
          <StaffPlanEditor record={record} planId={planId} />
        ) : (
          <NotSharedScreen title={SCREEN_TITLE} ownerName={record.ownerName} />
        )
      }
    </RecordLoader>
  );
}
