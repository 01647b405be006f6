import type { InboxNotification } from '@kinrelay/shared/notifications/notificationSchemas';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  fetchInboxPage,
  fetchUnreadCount,
  markInboxRead,
} from '@/services/api/endpoints/notifications';
import { queryClient } from '@/store/queryClient';

const UNREAD_COUNT_KEY = ['unreadNotificationCount'];

export function useUnreadCount(): number {
  return useQuery({ queryKey: UNREAD_COUNT_KEY, queryFn: fetchUnreadCount }).data ?? 0;
}

/** Loads the inbox, and marks what it loads as read while the screen is in front. */
export function useInbox(): UseInfiniteQueryResult<InboxNotification[]> {
  const isFocused = useIsFocused();
  const inbox = useInfiniteQuery({
    queryKey: ['inbox'],
    queryFn: ({ pageParam }) => fetchInboxPage(pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.notifications),
  });
  const { mutate: markRead } = useMutation({
    mutationFn: markInboxRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY }),
  });

  const newestUnreadSequence = inbox.data?.find(({ isRead }) => !isRead)?.sequence;
  useEffect(() => {
    if (isFocused && newestUnreadSequence) {
      markRead(newestUnreadSequence);
    }
  }, [isFocused, newestUnreadSequence, markRead]);

  return inbox;
}
