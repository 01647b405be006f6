import type { HandoffTrigger } from '@kinrelay/shared/handoff/handoffSchemas';
import {
  describeWorstCase,
  getRuleTimeline,
  type RuleSettings,
} from '@kinrelay/shared/handoff/ruleTimeline';
import type { SuccessorSummary } from '@kinrelay/shared/handoff/successorHandoff';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/Screen';
import { getServices } from '@/services/Services';
import { useCheckInStore } from '@/store/useCheckInStore';
import { useHandoffMutation } from '../hooks/useHandoffMutation';
import { RULE_DISPLAY } from '../ruleDisplay';
import { CancelRuleButton } from './CancelRuleButton';
import { Timeline } from './Timeline';

export interface RuleFormProps {
  successor: SuccessorSummary;
}

interface RuleEditorProps<Settings> extends RuleFormProps {
  trigger: HandoffTrigger;
  introduction: string;
  /** `undefined` while a field is invalid. */
  settings: Settings | undefined;
  onSave: (settings: Settings) => Promise<void>;
  /** Called in place of `onSave` while a field is invalid. */
  onInvalid?: () => void;
  children: ReactNode;
}

/** The screen around a rule's fields: a preview of its timeline, and its buttons. */
export function RuleEditor<Settings extends RuleSettings>({
  successor,
  trigger,
  introduction,
  settings,
  onSave,
  onInvalid,
  children,
}: RuleEditorProps<Settings>): ReactNode {
  const navigation = useNavigation();
  const save = useHandoffMutation(onSave);
  const now = getServices().clock.now();
  const pausedUntil = useCheckInStore((state) => state.checkIn?.pausedUntil ?? null);
  // Saving counts as a check-in.
  const checkIn = { lastAt: now.toISOString(), pausedUntil };

  function handleSave(): void {
    if (settings) {
      save.mutate(settings, { onSuccess: () => navigation.goBack() });
    } else {
      onInvalid?.();
    }
  }

  return (
    <Screen
      title={RULE_DISPLAY[trigger].title}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button label="Save rule" isLoading={save.isPending} onPress={handleSave} />
        </>
      }
    >
      <AppText color="onSurfaceVariant">{introduction}</AppText>
      {children}
      {settings && (
        <Group title={`When ${successor.name} gets access`}>
          <Card>
            <AppText variant="cardTitle">{describeWorstCase(settings)}</AppText>
            <Timeline
              steps={getRuleTimeline(settings, { now, checkIn, successorName: successor.name })}
            />
          </Card>
        </Group>
      )}
      {trigger !== 'emergency' && <CancelRuleButton successor={successor} trigger={trigger} />}
    </Screen>
  );
}
