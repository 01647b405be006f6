import type { Member } from '@kinrelay/shared/members/memberSchemas';
import { getMemberName } from '@kinrelay/shared/members/memberStatus';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { StatusPill } from '@/components/ui/StatusPill';
import { NotSharedScreen } from '@/features/records/components/NotSharedScreen';
import {
  assignStaffPlan,
  unassignStaffPlan,
  type StaffPlanKey,
} from '@/services/api/endpoints/staffPlans';
import { syncRecord } from '@/store/syncRecords';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { StaffPlanLoader, type StaffPlanProps } from '../components/StaffPlanLoader';

const SCREEN_TITLE = 'Assign to staff';

function AssignmentRow({ record, plan, member }: StaffPlanProps & { member: Member }): ReactNode {
  const isNarrowLayout = useIsNarrowLayout();
  const name = getMemberName(member);
  const isAssigned = plan.assignments.some(({ memberId }) => memberId === member.id);
  const sendRequest = isAssigned ? unassignStaffPlan : assignStaffPlan;
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => sendRequest({ recordId: record.id, planId: plan.id }, member.id),
    onSuccess: () => syncRecord(record.id),
  });
  const label = isAssigned ? 'Stop sharing' : 'Assign';
  const button = (
    <Button
      label={label}
      accessibilityLabel={`${label}, ${name}`}
      variant="tonal"
      tone={isAssigned ? 'neutral' : 'primary'}
      isCompact
      isLoading={isPending}
      onPress={mutate}
    />
  );
  return (
    <ListRow
      title={name}
      description={
        member.state === 'invited' ? 'Can read it after accepting your invitation' : undefined
      }
      leading={<Avatar name={name} size={40} />}
      trailing={!isNarrowLayout && <View>{button}</View>}
    >
      {isAssigned && <StatusPill label="Has this plan" tone="success" icon="check" />}
      <ErrorNotice error={error} />
      {isNarrowLayout && button}
    </ListRow>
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
      {members.length > 0 ? (
        <RowCard>
          {members.map((member) => (
            <AssignmentRow key={member.id} record={record} plan={plan} member={member} />
          ))}
        </RowCard>
      ) : (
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
