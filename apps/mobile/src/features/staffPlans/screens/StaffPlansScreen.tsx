import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { LapsedPlanNotice } from '@/features/billing/components/LapsedPlanNotice';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { createId } from '@/services/createId';
import { StaffPlanRow } from '../components/StaffPlanRow';
import { useStaffPlanDraftStore } from '../store/useStaffPlanDraftStore';

const SCREEN_TITLE = 'Staff plans';

function StaffPlanList({ record }: { record: RecordSnapshot }): ReactNode {
  const navigation = useNavigation();
  const planDraftByPlanId = useStaffPlanDraftStore((state) => state.planDraftByPlanId);
  const { id: recordId, staffPlans, permissions, ownerName } = record;
  const isOwner = permissions.role === 'owner';
  const drafts = Object.entries(planDraftByPlanId).filter(
    ([, draft]) => draft?.recordId === recordId
  );
  const openEditor = (planId: string): void =>
    navigation.navigate('StaffPlanEditor', { recordId, planId });

  return (
    <Screen
      title={SCREEN_TITLE}
      footer={
        isOwner &&
        !permissions.isPlanLapsed && (
          <Button label="New staff plan" icon="plus" onPress={() => openEditor(createId())} />
        )
      }
    >
      {isOwner && <LapsedPlanNotice record={record} />}
      {staffPlans.length > 0 && (
        <RowCard>
          {staffPlans.map((plan) => (
            <StaffPlanRow key={plan.id} record={record} plan={plan} />
          ))}
        </RowCard>
      )}
      {drafts.length > 0 && (
        <Group title="Drafts on this phone">
          <RowCard>
            {drafts.map(([planId, draft]) => (
              <ListRow
                key={planId}
                title={draft?.fields.title.trim() || 'Untitled plan'}
                description="Not saved yet"
                icon="pencil-outline"
                tone="warning"
                onPress={() => openEditor(planId)}
              />
            ))}
          </RowCard>
        </Group>
      )}
      {staffPlans.length + drafts.length === 0 && (
        <EmptyState
          icon="clipboard-text-outline"
          title="No staff plans yet"
          message={
            isOwner
              ? 'A staff plan guides a paid worker through one shift: dangers first, then tasks and who to call. It never shows money or account numbers.'
              : `Plans that ${ownerName} shares with you appear here.`
          }
        />
      )}
    </Screen>
  );
}

export function StaffPlansScreen({ route }: StaticScreenProps<{ recordId: string }>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title={SCREEN_TITLE}>
      {(record) => <StaffPlanList record={record} />}
    </RecordLoader>
  );
}
