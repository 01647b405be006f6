import { getAcknowledgementStatus } from '@kinrelay/shared/staffPlans/acknowledgement';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { AcknowledgementPill, formatAcknowledgementStatus } from './AcknowledgementPill';
import type { StaffPlanProps } from './StaffPlanLoader';

export function StaffPlanRow({ record, plan }: StaffPlanProps): ReactNode {
  const navigation = useNavigation();
  const { title, schedule } = plan.fields;
  const statuses = plan.assignments.map((assignment) =>
    getAcknowledgementStatus(record, plan, assignment)
  );
  const status = statuses.find(({ state }) => state !== 'current') ?? statuses[0];
  const memberNames = plan.assignments.map((assignment) => assignment.memberName).join(', ');
  const details = [schedule, memberNames || 'Not assigned yet'].filter(Boolean);
  return (
    <ListRow
      title={title}
      description={details.join('\n')}
      icon="clipboard-text-outline"
      accessibilityLabel={[title, ...details, status && formatAcknowledgementStatus(status)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('StaffPlan', { recordId: record.id, planId: plan.id })}
    >
      {status && <AcknowledgementPill status={status} />}
    </ListRow>
  );
}
