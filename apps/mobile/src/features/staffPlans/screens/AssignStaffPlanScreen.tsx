import type { Member } from '@kinrelay/shared/members/memberSchemas';
import { getMemberName } from '@kinrelay/shared/members/memberStatus';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { StatusPill } from '@/components/ui/StatusPill';
import { NotSharedScreen } from '@/features/exports/components/NotSharedScreen';
import {
  assignStaffPlan,
  unassignStaffPlan,
  type StaffPlanKey,
} from '@/services/api/endpoints/staffPlans';
import { syncRecord } from '@/store/syncRecords';
import { StaffPlanLoader, type StaffPlanProps } from '../components/StaffPlanLoader';

const SCREEN_TITLE = 'Assign to staff';

function MemberCard({ record, plan, member }: StaffPlanProps & { member: Member }): ReactNode {
  const name = getMemberName(member);
  const isAssigned = plan.assignments.some(({ memberId }) => memberId === member.id);
  const sendRequest = isAssigned ? unassignStaffPlan : assignStaffPlan;
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => sendRequest({ recordId: record.id, planId: plan.id }, member.id),
    onSuccess: () => syncRecord(record.id),
  });
  const label = isAssigned ? 'Stop sharing' : 'Assign';
  return (
    <Card>
      <Row>
        <Avatar name={name} />
        <Stack gap="xxs" isFlexible>
          <AppText variant="cardTitle">{name}</AppText>
          {isAssigned && <StatusPill label="Has this plan" tone="success" icon="check" />}
          {member.state === 'invited' && (
            <AppText variant="secondary">Can read it after accepting your invitation</AppText>
          )}
        </Stack>
      </Row>
      <ErrorNotice error={error} />
      <Button
        label={label}
        accessibilityLabel={`${label}, ${name}`}
        variant="tonal"
        tone={isAssigned ? 'neutral' : 'primary'}
        isLoading={isPending}
        onPress={mutate}
      />
    </Card>
  );
}

function AssignStaffPlan({ record, plan }: StaffPlanProps): ReactNode {
  const navigation = useNavigation();
  if (record.permissions.role !== 'owner') {
    return <NotSharedScreen title={SCREEN_TITLE} ownerName={record.ownerName} />;
  }
  const members = record.members.filter((member) => member.state !== 'revoked');
  return (
    <Screen
      title={SCREEN_TITLE}
      footer={
        <Button
          label="Invite someone new"
          icon="account-plus-outline"
          variant="outlined"
          onPress={() =>
            navigation.navigate('InviteMember', { recordId: record.id, role: 'viewer' })
          }
        />
      }
    >
      <AppText color="onSurfaceVariant">
        Assigning “{plan.fields.title}” shares exactly what its preview shows, and its shift notes.
        Staff are asked to read it again whenever it changes.
      </AppText>
      <Stack>
        {members.map((member) => (
          <MemberCard key={member.id} record={record} plan={plan} member={member} />
        ))}
      </Stack>
      {members.length === 0 && (
        <EmptyState
          icon="account-group-outline"
          title="Nobody is in the circle yet"
          message="Invite the worker as a viewer, then come back to assign this plan."
        />
      )}
    </Screen>
  );
}

export function AssignStaffPlanScreen({ route }: StaticScreenProps<StaffPlanKey>): ReactNode {
  return <StaffPlanLoader {...route.params} title={SCREEN_TITLE} component={AssignStaffPlan} />;
}
