import type {
  InboxNotification,
  NotificationCategory,
} from '@kinrelay/shared/notifications/notificationSchemas';
import moment from 'moment';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import type { Tone } from '@/theme/colors';

const CATEGORY_TILES: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
  handoff: { icon: 'hand-heart-outline', tone: 'secondary' },
  security: { icon: 'shield-lock-outline', tone: 'warning' },
  access: { icon: 'eye-outline', tone: 'info' },
  circle: { icon: 'account-group-outline', tone: 'tertiary' },
  change: { icon: 'pencil-outline', tone: 'primary' },
  document: { icon: 'file-document-outline', tone: 'info' },
  reminder: { icon: 'calendar-clock-outline', tone: 'primary' },
  account: { icon: 'account-outline', tone: 'neutral' },
};

interface InboxRowProps {
  notification: InboxNotification;
  now: Date;
  onPress: () => void;
}

export function InboxRow({ notification, now, onPress }: InboxRowProps): ReactNode {
  const { title, category, createdAt, isRead } = notification;
  // The phone's clock may be behind the server's.
  const arrival = moment.min(moment(createdAt), moment(now));
  const time = arrival.isSame(now, 'day') ? arrival.from(now) : arrival.format('h:mm A');
  return (
    <ListRow
      {...CATEGORY_TILES[category]}
      title={title}
      accessibilityLabel={isRead ? `${title}, ${time}` : `${title}, ${time}, New`}
      onPress={onPress}
    >
      <Row gap="xs" isWrapping>
        <AppText variant="secondary">{time}</AppText>
        {!isRead && <StatusPill label="New" tone="secondary" />}
      </Row>
    </ListRow>
  );
}
