import type { AuditEvent } from '@kinrelay/shared/audit/auditSchemas';
import moment from 'moment';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { getServices } from '@/services/Services';

const TILE_BY_KIND = {
  read: { icon: 'eye-outline', tone: 'info' },
  edit: { icon: 'pencil-outline', tone: 'primary' },
  circle: { icon: 'account-multiple-outline', tone: 'tertiary' },
  handoff: { icon: 'hand-heart-outline', tone: 'secondary' },
} as const;

interface AuditEventRowProps {
  event: AuditEvent;
}

export function AuditEventRow({ event }: AuditEventRowProps): ReactNode {
  const now = getServices().clock.now();
  const time = moment(event.at);
  const details = [
    time.format('h:mm A'),
    time.isSame(now, 'day') && time.isBefore(now) && time.from(now),
    event.ip && `from ${event.ip}`,
  ];
  return (
    <ListRow
      {...TILE_BY_KIND[event.kind]}
      title={event.sentence}
      description={details.filter(Boolean).join(' · ')}
    />
  );
}
