import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RecordLoader } from '@/features/records/components/RecordLoader';
import { OwnAccess } from '../components/OwnAccess';
import { OwnerCircle } from '../components/OwnerCircle';

export function CircleScreen({ route }: StaticScreenProps<{ recordId: string }>): ReactNode {
  return (
    <RecordLoader recordId={route.params.recordId} title="Circle">
      {(record) =>
        record.permissions.role === 'owner' ? (
          <OwnerCircle record={record} />
        ) : (
          <OwnAccess record={record} />
        )
      }
    </RecordLoader>
  );
}
