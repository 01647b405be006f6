import { INTAKE_STEPS, type IntakeStep } from '@kinrelay/shared/intake/intakeSteps';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { useFieldLabel } from '@/components/ui/useFieldLabel';

interface StepHeadingProps {
  step: IntakeStep;
  stepNumber: number;
}

/** Takes the screen reader's focus when it mounts, which is once for each step. */
export function StepHeading({ step, stepNumber }: StepHeadingProps): ReactNode {
  const headingRef = useRef<Text>(null);
  const headingLabel = useFieldLabel(step.title);

  useEffect(() => {
    if (headingRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
    }
  }, []);

  return (
    <Stack gap="lg">
      <ProgressBar label="Setup progress" progress={stepNumber / INTAKE_STEPS.length} />
      <Stack gap="xxs">
        <AppText ref={headingRef} variant="pageTitle" isHeading aria-label={headingLabel}>
          {step.title}
        </AppText>
        <AppText color="onSurfaceVariant">{step.help}</AppText>
      </Stack>
    </Stack>
  );
}
