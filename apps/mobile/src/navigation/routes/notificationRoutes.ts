import { InboxScreen } from '@/features/notifications/screens/InboxScreen';
import type { RouteTable } from '../RouteTable';

export type NotificationParamList = {
  Inbox: undefined;
};

export const NOTIFICATION_ROUTES: RouteTable<NotificationParamList> = {
  Inbox: { component: InboxScreen, path: 'inbox' },
};
