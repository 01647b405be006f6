import { formatDate, getCalendarDate } from '@kinrelay/shared/common/dates';
import type { ScopeValues } from '@kinrelay/shared/records/scopeFields';
import { isStepOnDate } from '@kinrelay/shared/records/taperSteps';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { StatusPill } from '@/components/ui/StatusPill';
import { useCurrentTime } from '@/features/reminders/hooks/useCurrentTime';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';

interface TaperScheduleProps {
  medication: ScopeValues<'medications'>;
  timeZone: string;
}

/** The dated steps of a taper, with the one for today marked. */
export function TaperSchedule({ medication, timeZone }: TaperScheduleProps): ReactNode {
  const { colors } = useAppTheme();
  const today = getCalendarDate(useCurrentTime(), timeZone);
  const steps = medication.taperSteps ?? [];
  const currentStep = medication.isStopped
    ? undefined
    : steps.find((step) => isStepOnDate(step, today));
  const currentStepStyle = { borderColor: colors.primary, backgroundColor: colors.surfaceSelected };
  return (
    <Stack gap="xs">
      {!currentStep && !medication.isStopped && (
        <Notice tone="warning" message="No dose is listed for today." />
      )}
      {steps.map((step) => (
        <View
          key={step.id}
          style={[
            styles.step,
            step === currentStep ? currentStepStyle : { borderColor: colors.outlineVariant },
          ]}
        >
          {step === currentStep && <StatusPill label="Today" tone="primary" />}
          <AppText variant={step === currentStep ? 'cardTitle' : 'body'} selectable>
            {[step.dose, step.schedule].filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="secondary">
            {[step.startsOn, step.endsOn].map((date) => date && formatDate(date)).join(' to ')}
          </AppText>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  step: { gap: 2, padding: SPACING.sm, borderWidth: 1, borderRadius: RADIUS.control },
});
