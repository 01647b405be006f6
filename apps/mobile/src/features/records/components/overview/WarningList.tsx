import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { getRecordWarnings, type RecordWarning } from '@kinrelay/shared/records/warnings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { useCurrentTime } from '@/features/reminders/hooks/useCurrentTime';

const ROUTE_BY_WARNING_KIND = {
  noAutomaticRelease: 'Handoff',
  successorWithoutKey: 'Circle',
  successorUnconfirmed: 'Circle',
  reviewOverdue: 'EssentialsReview',
} as const;

interface WarningListProps {
  record: RecordSnapshot;
}

export function WarningList({ record }: WarningListProps): ReactNode {
  const navigation = useNavigation();
  const warnings = getRecordWarnings(record, useCurrentTime());
  if (warnings.length === 0) {
    return null;
  }

  function openWarning({ kind }: RecordWarning): void {
    if (kind === 'protocolsUnanswered') {
      navigation.navigate('RecordScope', { recordId: record.id, scope: 'protocols' });
    } else {
      navigation.navigate(ROUTE_BY_WARNING_KIND[kind], { recordId: record.id });
    }
  }

  return (
    <RowCard>
      {warnings.map((warning) => (
        <ListRow
          key={warning.title}
          icon="alert-outline"
          tone="warning"
          title={warning.title}
          description={warning.message}
          onPress={() => openWarning(warning)}
        />
      ))}
    </RowCard>
  );
}
