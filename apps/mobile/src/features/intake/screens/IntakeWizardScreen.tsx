import { getFirstIncompleteStepIndex, INTAKE_STEPS } from '@kinrelay/shared/intake/intakeSteps';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { isListScope, SCOPE_LABELS, type FormScope } from '@kinrelay/shared/records/scopes';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { StepHeading } from '@/components/ui/StepHeading';
import { FieldLabelSuffixContext } from '@/components/ui/useFieldLabel';
import { LapsedPlanNotice } from '@/features/billing/components/LapsedPlanNotice';
import { SuccessorSetup } from '@/features/members/components/SuccessorSetup';
import { DraftErrorNotice } from '@/features/records/components/editor/DraftErrorNotice';
import { ScopeEditor } from '@/features/records/components/editor/ScopeEditor';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { SCOPE_ICONS } from '@/features/records/scopeIcons';
import { publishFormDraft } from '@/features/records/store/publishFormDraft';
import { getDraft } from '@/features/records/store/useDraftStore';
import { saveIntakeStepIndex, useIntakeStore } from '../store/useIntakeStore';

interface IntakeWizardProps {
  record: RecordSnapshot;
}

function IntakeWizard({ record }: IntakeWizardProps): ReactNode {
  const navigation = useNavigation();
  const recordId = record.id;
  const [stepIndex, setStepIndex] = useState(
    () =>
      useIntakeStore.getState().stepIndexByRecordId[recordId] ?? getFirstIncompleteStepIndex(record)
  );
  useEffect(() => saveIntakeStepIndex(recordId, stepIndex), [recordId, stepIndex]);

  const step = INTAKE_STEPS[stepIndex] ?? INTAKE_STEPS[0];
  const position = `${stepIndex + 1} of ${INTAKE_STEPS.length}`;
  const isLastStep = stepIndex === INTAKE_STEPS.length - 1;
  const formScope = step.scopes.find((scope): scope is FormScope => !isListScope(scope));
  const formTarget = formScope && { recordId, scope: formScope, itemId: null };
  const hasSuccessor = record.members.some(
    ({ role, state }) => role === 'successor' && state !== 'revoked'
  );

  function handleExit(): void {
    navigation.dispatch(StackActions.popTo('RecordOverview', { recordId }));
  }

  function handleFinish(): void {
    saveIntakeStepIndex(recordId, undefined);
    handleExit();
  }

  async function handleContinue(): Promise<void> {
    if (formTarget) {
      await publishFormDraft(formTarget);
      if (Object.keys(getDraft(formTarget).errors).length > 0) {
        return;
      }
    }
    setStepIndex(stepIndex + 1);
  }

  return (
    <FieldLabelSuffixContext value={`step ${position}`}>
      <Screen
        key={stepIndex}
        title={`Step ${position}`}
        onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
        headerAction={
          <HeaderButton
            label="Save and exit"
            icon="content-save-move-outline"
            onPress={handleExit}
          />
        }
        footer={
          isLastStep ? (
            hasSuccessor && <Button label="Finish" onPress={handleFinish} />
          ) : (
            <>
              {formTarget && <DraftErrorNotice target={formTarget} />}
              <Button label="Continue" onPress={handleContinue} />
            </>
          )
        }
      >
        <StepHeading
          title={step.title}
          help={step.help}
          stepNumber={stepIndex + 1}
          stepCount={INTAKE_STEPS.length}
        />
        <LapsedPlanNotice record={record} />
        {step.scopes.map((scope) => (
          <Stack key={scope}>
            {step.scopes.length > 1 && (
              <Row gap="xs">
                <IconTile icon={SCOPE_ICONS[scope]} size={32} />
                <AppText variant="barTitle" isHeading>
                  {SCOPE_LABELS[scope]}
                </AppText>
              </Row>
            )}
            <ScopeEditor record={record} scope={scope} isCompact />
          </Stack>
        ))}
        {isLastStep && <SuccessorSetup record={record} />}
      </Screen>
    </FieldLabelSuffixContext>
  );
}

export function IntakeWizardScreen({ route }: StaticScreenProps<{ recordId: string }>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title="Set up the record">
      {(record) => <IntakeWizard key={record.id} record={record} />}
    </RecordLoader>
  );
}
