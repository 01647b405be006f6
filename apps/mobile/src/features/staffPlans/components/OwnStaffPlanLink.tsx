import { getAcknowledgementStatus } from '@kinrelay/shared/staffPlans/acknowledgement';
import { findOwnAssignment } from '@kinrelay/shared/staffPlans/assignments';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CardLink } from '@/components/ui/CardLink';
import { formatAcknowledgementStatus } from './AcknowledgementPill';
import type { StaffPlanProps } from './StaffPlanLoader';

/** Renders nothing unless `plan` is assigned to this user. */
export function OwnStaffPlanLink({ record, plan }: StaffPlanProps): ReactNode {
  const navigation = useNavigation();
  const assignment = findOwnAssignment(record.permissions, plan);
  if (!assignment) {
    return null;
  }

  const status = getAcknowledgementStatus(record, plan, assignment);
  return (
    <CardLink
      title={plan.fields.title}
      description={`Your staff plan · ${formatAcknowledgementStatus(status)}`}
      icon="clipboard-text-outline"
      tone={status.state === 'current' ? undefined : 'warning'}
      onPress={() => navigation.navigate('StaffPlan', { recordId: record.id, planId: plan.id })}
    />
  );
}
