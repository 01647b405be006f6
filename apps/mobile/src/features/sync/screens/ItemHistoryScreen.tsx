import { canReadScope } from '@kinrelay/shared/members/permissions';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { NotSharedScreen } from '@/features/records/components/NotSharedScreen';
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
          <NotSharedScreen title={TITLE} ownerName={record.ownerName} />
        )
      }
    </RecordLoader>
  );
}
