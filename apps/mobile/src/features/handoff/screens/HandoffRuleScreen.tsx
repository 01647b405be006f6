import { HANDOFF_TRIGGERS, type HandoffTrigger } from '@kinrelay/shared/handoff/handoffSchemas';
import { listSuccessors } from '@kinrelay/shared/handoff/successorHandoff';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { CheckInRuleForm } from '../components/CheckInRuleForm';
import { EmergencyRuleForm } from '../components/EmergencyRuleForm';
import { ScheduledRuleForm } from '../components/ScheduledRuleForm';

const TITLE = 'Hand-off rule';

const RULE_FORMS = {
  emergency: EmergencyRuleForm,
  missed_checkin: CheckInRuleForm,
  scheduled: ScheduledRuleForm,
};

type HandoffRuleScreenProps = StaticScreenProps<{
  recordId: string;
  memberId: string;
  trigger: HandoffTrigger;
}>;

export function HandoffRuleScreen({ route }: HandoffRuleScreenProps): ReactNode {
  const { recordId, memberId, trigger } = route.params;

  function renderForm(record: RecordSnapshot): ReactNode {
    const successor = listSuccessors(record).find((candidate) => candidate.memberId === memberId);
    // A link can carry any value as `trigger`.
    if (!successor || !HANDOFF_TRIGGERS.includes(trigger)) {
      return (
        <Screen title={TITLE}>
          <EmptyState
            icon="account-off-outline"
            title="This rule is not available"
            message="Go back to Hand-off to see the current successors."
          />
        </Screen>
      );
    }
    const RuleForm = RULE_FORMS[trigger];
    return <RuleForm key={memberId} successor={successor} />;
  }

  return (
    <RecordLoader recordId={recordId} title={TITLE}>
      {renderForm}
    </RecordLoader>
  );
}
