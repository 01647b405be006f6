import { groupByDay } from '@kinrelay/shared/common/groupByDay';
import type { InboxNotification } from '@kinrelay/shared/notifications/notificationSchemas';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { GroupedList } from '@/components/ui/GroupedList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCurrentTime } from '@/features/reminders/hooks/useCurrentTime';
import { InboxRow } from '../components/InboxRow';
import { NotificationDialog } from '../components/NotificationDialog';
import { useInbox } from '../hooks/useInbox';

export function InboxScreen(): ReactNode {
  const inbox = useInbox();
  const [dialog, setDialog] = useState<{ notification: InboxNotification; isOpen: boolean }>();
  const now = useCurrentTime();

  function handleEndReached(): void {
    if (inbox.hasNextPage && !inbox.isFetching) {
      void inbox.fetchNextPage();
    }
  }

  return (
    <Screen title="Inbox" isScrollable={false}>
      <GroupedList
        groups={groupByDay(inbox.data ?? [], ({ createdAt }) => createdAt, now)}
        renderRow={(notification) => (
          <InboxRow
            notification={notification}
            now={now}
            onPress={() => setDialog({ notification, isOpen: true })}
          />
        )}
        footer={
          <ErrorNotice
            error={inbox.error}
            onRetry={inbox.isFetchNextPageError ? inbox.fetchNextPage : inbox.refetch}
          />
        }
        emptyState={
          <>
            {inbox.isPending && <Skeleton />}
            {inbox.isSuccess && (
              <EmptyState
                icon="bell-outline"
                title="Nothing here yet"
                message="When someone opens a record, a reminder is due or a hand-off needs you, you will see it here."
              />
            )}
          </>
        }
        onEndReached={handleEndReached}
      />
      {dialog && (
        <NotificationDialog {...dialog} onClose={() => setDialog({ ...dialog, isOpen: false })} />
      )}
    </Screen>
  );
}
