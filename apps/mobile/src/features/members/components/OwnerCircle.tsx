import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { LapsedPlanNotice } from '@/features/billing/components/LapsedPlanNotice';
import { MemberList } from './MemberList';

interface OwnerCircleProps {
  record: RecordSnapshot;
}

export function OwnerCircle({ record }: OwnerCircleProps): ReactNode {
  const navigation = useNavigation();
  const recordId = record.id;
  const successors = record.members.filter(({ role }) => role === 'successor');
  const otherMembers = record.members.filter(({ role }) => role !== 'successor');
  const inviteButton = (
    <Button
      label="Invite someone"
      icon="account-plus-outline"
      onPress={() => navigation.navigate('InviteMember', { recordId })}
    />
  );

  return (
    <Screen title="Circle" footer={!record.permissions.isPlanLapsed && inviteButton}>
      <LapsedPlanNotice record={record} />
      <AppText color="onSurfaceVariant">
        The people you trust with {record.name}’s record. Each sees only what you choose.
      </AppText>
      <Group title="Successors">
        {successors.length > 0 ? (
          <>
            <MemberList record={record} members={successors} />
            <RowCard>
              <ListRow
                icon="hand-heart-outline"
                title="Hand-off rules"
                description="When they get the whole record"
                onPress={() => navigation.navigate('Handoff', { recordId })}
              />
            </RowCard>
          </>
        ) : (
          <Card>
            <EmptyState
              icon="account-heart-outline"
              title="No successor yet"
              message="A successor takes over care if you cannot."
              action={{
                label: 'Invite a successor',
                onPress: () => navigation.navigate('InviteMember', { recordId, role: 'successor' }),
              }}
            />
          </Card>
        )}
      </Group>
      {otherMembers.length > 0 && (
        <Group title="Contributors and viewers">
          <MemberList record={record} members={otherMembers} />
        </Group>
      )}
    </Screen>
  );
}
