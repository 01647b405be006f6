import type { RouteTable } from '../RouteTable';

export type NotificationParamList = {
  Inbox: undefined;
};

// PLACEHOLDER
export const NOTIFICATION_ROUTES: RouteTable<NotificationParamList> = {};
