import { formatDate } from '@kinrelay/shared/common/dates';
import type { AcknowledgementStatus } from '@kinrelay/shared/staffPlans/acknowledgement';
import type { ReactNode } from 'react';
import { StatusPill } from '@/components/ui/StatusPill';

export function formatAcknowledgementStatus(status: AcknowledgementStatus): string {
  switch (status.state) {
    case 'unread':
      return 'Not read yet';
    case 'changed':
      return 'Changed since last read';
    case 'current':
      return `Read ${formatDate(status.acknowledgedAt)}`;
  }
}

export function AcknowledgementPill({ status }: { status: AcknowledgementStatus }): ReactNode {
  const isCurrent = status.state === 'current';
  return (
    <StatusPill
      label={formatAcknowledgementStatus(status)}
      tone={isCurrent ? 'success' : 'warning'}
      icon={isCurrent ? 'check' : 'alert-outline'}
    />
  );
}
