import { canReadWholeRecord } from '@kinrelay/shared/members/permissions';
import { getAcknowledgementStatus } from '@kinrelay/shared/staffPlans/acknowledgement';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { AcknowledgementPill } from './AcknowledgementPill';
import type { StaffPlanProps } from './StaffPlanLoader';

/** Who has read the plan, and the links to its assignments and shift notes. */
export function StaffPlanLinks({ record, plan }: StaffPlanProps): ReactNode {
  const navigation = useNavigation();
  const params = { recordId: record.id, planId: plan.id };
  const assignments = canReadWholeRecord(record.permissions) ? plan.assignments : [];
  return (
    <RowCard>
      {assignments.map((assignment) => (
        <ListRow
          key={assignment.memberId}
          title={assignment.memberName}
          leading={<Avatar name={assignment.memberName} size={40} />}
        >
          <AcknowledgementPill status={getAcknowledgementStatus(record, plan, assignment)} />
        </ListRow>
      ))}
      {record.permissions.role === 'owner' && (
        <ListRow
          title="Assign to staff"
          description={assignments.length === 0 ? 'Nobody has this plan yet' : undefined}
          icon="account-plus-outline"
          tone="info"
          onPress={() => navigation.navigate('AssignStaffPlan', params)}
        />
      )}
      <ListRow
        title="Shift notes"
        icon="note-text-outline"
        tone="info"
        onPress={() => navigation.navigate('ShiftNotes', params)}
      />
    </RowCard>
  );
}
