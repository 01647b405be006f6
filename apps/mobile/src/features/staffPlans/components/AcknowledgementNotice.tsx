import { formatDate } from '@kinrelay/shared/common/dates';
import type { AcknowledgementStatus } from '@kinrelay/shared/staffPlans/acknowledgement';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { formatBulletList } from '@/features/exports/formatBulletList';

export function AcknowledgementNotice({ status }: { status: AcknowledgementStatus }): ReactNode {
  switch (status.state) {
    case 'unread':
      return <Notice tone="info" message="Read this plan before your shift, then confirm below." />;
    case 'changed':
      return (
        <Notice
          tone="warning"
          title="Changed since you last read this"
          message={formatBulletList(status.changeLabels)}
        />
      );
    case 'current':
      return (
        <Notice
          tone="success"
          message={`You read this plan on ${formatDate(status.acknowledgedAt)}.`}
        />
      );
  }
}
