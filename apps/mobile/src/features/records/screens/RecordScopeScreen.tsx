import { canEditScope, canReadScope } from '@kinrelay/shared/members/permissions';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { SCOPE_HELP } from '@kinrelay/shared/records/scopeHelp';
import {
  isListScope,
  RECORD_SCOPES,
  SCOPE_LABELS,
  type RecordScope,
} from '@kinrelay/shared/records/scopes';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { LapsedPlanNotice } from '@/features/billing/components/LapsedPlanNotice';
import { LinkedDocuments } from '@/features/documents/components/LinkedDocuments';
import { AllergyNotice } from '@/features/sections/components/AllergyNotice';
import { SyncStatusPill } from '@/features/sync/components/SyncStatusPill';
import { SPACING } from '@/theme/metrics';
import { AddItemButton } from '../components/editor/AddItemButton';
import { ScopeEditor } from '../components/editor/ScopeEditor';
import { LastChangeLink } from '../components/LastChangeLink';
import { RecordLoader } from '../components/RecordLoader';
import { RecordOverviewScreen } from './RecordOverviewScreen';

interface ScopePageProps {
  record: RecordSnapshot;
  scope: RecordScope;
}

function ScopePage({ record, scope }: ScopePageProps): ReactNode {
  const navigation = useNavigation();
  const canEdit = canEditScope(record.permissions, scope);
  const form = isListScope(scope) ? undefined : record.forms[scope];
  const listHistoryButton = canReadScope(record.permissions, scope) && (
    <IconButton
      icon="history"
      label="History and deleted items"
      onPress={() => navigation.navigate('ItemHistory', { recordId: record.id, scope })}
    />
  );
  return (
    <Screen
      title={SCOPE_LABELS[scope]}
      footer={canEdit && isListScope(scope) && <AddItemButton recordId={record.id} scope={scope} />}
      headerAction={isListScope(scope) && listHistoryButton}
    >
      <LapsedPlanNotice record={record} />
      <View>
        <View style={styles.nameRow}>
          <AppText variant="label" color="primary">
            {record.name}
          </AppText>
          {!isListScope(scope) && <SyncStatusPill recordId={record.id} itemKey={scope} />}
        </View>
        {canEdit && (
          <AppText color="onSurfaceVariant">
            {SCOPE_HELP[scope]}
            {!isListScope(scope) && ' Answers save as you type.'}
          </AppText>
        )}
      </View>
      {scope === 'diet' && <AllergyNotice record={record} />}
      <ScopeEditor record={record} scope={scope} />
      <LinkedDocuments record={record} scope={scope} />
      {form && <LastChangeLink record={record} scope={scope} item={form} />}
    </Screen>
  );
}

export function RecordScopeScreen({
  route,
}: StaticScreenProps<{ recordId: string; scope: RecordScope }>): ReactNode {
  const { recordId, scope } = route.params;
  // A link can carry any text as its scope.
  if (!RECORD_SCOPES.includes(scope)) {
    return <RecordOverviewScreen route={route} />;
  }
  return (
    <RecordLoader recordId={recordId} title={SCOPE_LABELS[scope]}>
      {(record) => <ScopePage record={record} scope={scope} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  // As high as the sync pill, so that the form does not move when the pill appears.
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SPACING.xl,
  },
});
