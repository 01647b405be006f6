import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { formatChangeCount } from '../formatChangeCount';
import { useSyncAlert, type SyncSummary } from '../hooks/useSyncAlert';

interface SyncSummaryCardProps {
  pendingCount: number;
}

function getQueueSummary(pendingCount: number): SyncSummary {
  if (pendingCount === 0) {
    return {
      tone: 'success',
      icon: 'cloud-check-outline',
      title: 'All changes are synced',
      explanation: 'The records on this phone also open with no signal.',
    };
  }
  return {
    tone: 'warning',
    icon: 'cloud-upload-outline',
    title: `${formatChangeCount(pendingCount, 'is', 'are')} waiting`,
    explanation: 'Changes are saved on this phone and sent automatically.',
  };
}

export function SyncSummaryCard({ pendingCount }: SyncSummaryCardProps): ReactNode {
  const { tone, icon, title, explanation } = useSyncAlert() ?? getQueueSummary(pendingCount);
  return (
    <Card>
      <CardHeading icon={icon} tone={tone} title={title} message={explanation} />
    </Card>
  );
}
