import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { OwnerHandoff } from '../components/OwnerHandoff';
import { SuccessorPanel } from '../components/SuccessorPanel';

const TITLE = 'Hand-off';

function renderContent(record: RecordSnapshot): ReactNode {
  switch (record.permissions.role) {
    case 'owner':
      return <OwnerHandoff record={record} />;
    case 'successor':
      return <SuccessorPanel record={record} />;
    default:
      return (
        <EmptyState
          icon="lock-outline"
          title="Not shared with you"
          message={`${record.ownerName} decides who takes over this record, and when.`}
        />
      );
  }
}

export function HandoffScreen({ route }: StaticScreenProps<{ recordId: string }>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title={TITLE}>
      {(record) => <Screen title={TITLE}>{renderContent(record)}</Screen>}
    </RecordLoader>
  );
}
