import { canReadScope } from '@kinrelay/shared/members/permissions';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { ESSENTIAL_SCOPES, RECORD_SCOPES, SECTION_KEYS } from '@kinrelay/shared/records/scopes';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { LapsedPlanNotice } from '@/features/billing/components/LapsedPlanNotice';
import { ReprintNotice } from '@/features/exports/components/ReprintNotice';
import { SuccessorPanel } from '@/features/handoff/components/SuccessorPanel';
import { RecordKeyNotice } from '@/features/keys/components/RecordKeyNotice';
import { OwnStaffPlanLink } from '@/features/staffPlans/components/OwnStaffPlanLink';
import { LastSyncedText } from '@/features/sync/components/LastSyncedText';
import { EmergencySheetButton } from '../components/EmergencySheetButton';
import { DeleteRecordButton } from '../components/overview/DeleteRecordButton';
import { FeatureTiles } from '../components/overview/FeatureTiles';
import { ReadinessCard } from '../components/overview/ReadinessCard';
import { ScopeRows } from '../components/overview/ScopeRows';
import { ToolRows } from '../components/overview/ToolRows';
import { WarningList } from '../components/overview/WarningList';
import { RecordIdentity } from '../components/RecordIdentity';
import { RecordLoader } from '../components/RecordLoader';

const SCREEN_TITLE = 'Care record';

interface RecordOverviewProps {
  record: RecordSnapshot;
}

function RecordOverview({ record }: RecordOverviewProps): ReactNode {
  const navigation = useNavigation();
  const { id: recordId, permissions } = record;
  const readableScopeCount = RECORD_SCOPES.filter((scope) =>
    canReadScope(permissions, scope)
  ).length;
  const hasContent = readableScopeCount > 0;
  const isOwner = permissions.role === 'owner';

  return (
    <Screen
      title={SCREEN_TITLE}
      headerAction={
        hasContent && (
          <IconButton
            icon="magnify"
            label="Search this record"
            onPress={() => navigation.navigate('RecordSearch', { recordId })}
          />
        )
      }
    >
      <Card>
        <RecordIdentity record={record} />
        {record.staffPlans.map((plan) => (
          <OwnStaffPlanLink key={plan.id} record={record} plan={plan} />
        ))}
        <EmergencySheetButton record={record} />
      </Card>
      {permissions.role === 'successor' && <SuccessorPanel record={record} />}
      {hasContent && <LapsedPlanNotice record={record} />}
      <RecordKeyNotice record={record} />
      <ReprintNotice record={record} />
      {isOwner && !record.badge && <ReadinessCard record={record} />}
      {isOwner && <WarningList record={record} />}
      {hasContent && <FeatureTiles record={record} />}
      {isOwner && record.badge && <ReadinessCard record={record} />}
      <ScopeRows record={record} title="Essentials" scopes={ESSENTIAL_SCOPES} />
      <ScopeRows record={record} title="Daily life and the future" scopes={SECTION_KEYS} />
      <ToolRows record={record} />
      {permissions.role !== 'successor' && readableScopeCount < RECORD_SCOPES.length && (
        <AppText variant="secondary">
          The rest of this record is not shared with you. {record.ownerName} decides who sees what.
        </AppText>
      )}
      <LastSyncedText recordId={recordId} />
      {isOwner && <DeleteRecordButton record={record} />}
    </Screen>
  );
}

export function RecordOverviewScreen({
  route,
}: StaticScreenProps<{ recordId: string }>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title={SCREEN_TITLE}>
      {(record) => <RecordOverview record={record} />}
    </RecordLoader>
  );
}
