import { formatDateTime } from '@kinrelay/shared/common/dates';
import type { QueuedEdit } from '@kinrelay/shared/sync/queuedEdits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useRecord } from '@/store/recordSelectors';

interface QueuedEditCardProps {
  entry: QueuedEdit;
  children: ReactNode;
}

export function QueuedEditCard({ entry, children }: QueuedEditCardProps): ReactNode {
  const record = useRecord(entry.recordId);
  return (
    <Card>
      <View>
        <AppText variant="cardTitle" isHeading selectable>
          {entry.title}
        </AppText>
        <AppText variant="caption">
          {[record?.name, formatDateTime(entry.createdAt)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
