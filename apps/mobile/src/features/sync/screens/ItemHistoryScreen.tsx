import { canReadScope } from '@kinrelay/shared/members/permissions';
import { NOT_SHARED_TEXT } from '@kinrelay/shared/records/formatFields';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { VersionList } from '../components/VersionList';

const TITLE = 'History';

export function ItemHistoryScreen({
  route,
}: StaticScreenProps<{ recordId: string; scope: RecordScope; itemId?: string }>): ReactNode {
  const { recordId, scope, itemId } = route.params;
  return (
    <RecordLoader recordId={recordId} title={TITLE}>
      {(record) =>
        canReadScope(record.permissions, scope) ? (
          <Screen title={TITLE} isScrollable={false}>
            <VersionList record={record} scope={scope} itemId={itemId} />
          </Screen>
        ) : (
          <Screen title={TITLE}>
            <EmptyState
              icon="lock-outline"
              title={NOT_SHARED_TEXT}
              message={`Ask ${record.ownerName} if you need this part of the record.`}
            />
          </Screen>
        )
      }
    </RecordLoader>
  );
}
