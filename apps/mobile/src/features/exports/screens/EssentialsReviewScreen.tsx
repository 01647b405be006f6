import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { ESSENTIAL_SCOPES, SCOPE_LABELS } from '@kinrelay/shared/records/scopes';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { StepHeading } from '@/components/ui/StepHeading';
import { LapsedPlanNotice } from '@/features/billing/components/LapsedPlanNotice';
import { NotSharedScreen } from '@/features/records/components/NotSharedScreen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { ScopeContent } from '@/features/records/components/ScopeContent';
import { confirmReview } from '@/services/api/endpoints/exports';
import { syncRecord } from '@/store/syncRecords';
import { ReprintNotice } from '../components/ReprintNotice';

const SCREEN_TITLE = 'Review the essentials';

const QUESTIONS: Record<(typeof ESSENTIAL_SCOPES)[number], string> = {
  identity: 'Is the weight recent? Is there a new diagnosis or device?',
  allergies: 'Has anything new caused a reaction?',
  medications: 'Check each dose against the label on the bottle.',
  protocols: 'Is the rescue medication still in date, and still kept there?',
  safety: 'Do they need more supervision now, or less?',
  contacts: 'Would each of these numbers be answered today?',
  coverage: 'Has a new card or renewal letter come?',
};

function EssentialsReview({ record }: { record: RecordSnapshot }): ReactNode {
  const navigation = useNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const confirmation = useMutation({
    mutationFn: () => confirmReview(record.id),
    onSuccess: () => syncRecord(record.id),
  });
  const scope = ESSENTIAL_SCOPES[stepIndex] ?? 'identity';
  const isLastStep = stepIndex === ESSENTIAL_SCOPES.length - 1;

  if (confirmation.isSuccess) {
    return (
      <Screen title={SCREEN_TITLE} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState
          icon="check-decagram-outline"
          title="The essentials are up to date"
          message="Today’s date now shows on the emergency sheet and the letter. We will ask again in six months."
        />
        <ReprintNotice record={record} />
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={confirmation.error} />
      <Button
        label={isLastStep ? 'Still right, finish review' : 'Still right'}
        icon="check"
        isLoading={confirmation.isPending}
        onPress={isLastStep ? confirmation.mutate : () => setStepIndex(stepIndex + 1)}
      />
      <Button
        label="Make a change"
        variant="text"
        onPress={() => navigation.navigate('RecordScope', { recordId: record.id, scope })}
      />
    </>
  );
  return (
    <Screen
      key={scope}
      title={`Review ${stepIndex + 1} of ${ESSENTIAL_SCOPES.length}`}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      footer={footer}
    >
      <StepHeading
        title={SCOPE_LABELS[scope]}
        help={QUESTIONS[scope]}
        stepNumber={stepIndex + 1}
        stepCount={ESSENTIAL_SCOPES.length}
      />
      <LapsedPlanNotice record={record} />
      <ScopeContent record={record} scope={scope} />
    </Screen>
  );
}

export function EssentialsReviewScreen({
  route,
}: StaticScreenProps<{ recordId: string }>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title={SCREEN_TITLE}>
      {(record) =>
        record.permissions.role === 'owner' ? (
          <EssentialsReview record={record} />
        ) : (
          <NotSharedScreen title={SCREEN_TITLE} ownerName={record.ownerName} />
        )
      }
    </RecordLoader>
  );
}
