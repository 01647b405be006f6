import type { InboxPage, UnreadCount } from '@kinrelay/shared/notifications/notificationSchemas';
import { apiClient } from '../apiClient';

export async function fetchInboxPage(cursor: number | null): Promise<InboxPage> {
  return (await apiClient.get<InboxPage>('/notifications', { params: { cursor } })).data;
}

export async function fetchUnreadCount(): Promise<number> {
  return (await apiClient.get<UnreadCount>('/notifications/unread-count')).data.unreadCount;
}

export async function markInboxRead(throughSequence: number): Promise<void> {
  await apiClient.post('/notifications/read', { throughSequence });
}
