import type { AuditFilter } from '@kinrelay/shared/audit/auditSchemas';
import { groupByDay } from '@kinrelay/shared/common/groupByDay';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { GroupedList } from '@/components/ui/GroupedList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCurrentTime } from '@/features/reminders/hooks/useCurrentTime';
import { AuditEventRow } from '../components/AuditEventRow';
import { AuditToolbar } from '../components/AuditToolbar';
import { useAuditEvents } from '../hooks/useAuditEvents';

export function AuditLogScreen({ route }: StaticScreenProps<{ recordId: string }>): ReactNode {
  const { recordId } = route.params;
  const [filter, setFilter] = useState<AuditFilter>({});
  const now = useCurrentTime();
  const query = useAuditEvents(recordId, filter);
  const events = query.data ?? [];

  function handleLoadMore(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  function renderEmptyState(): ReactElement {
    if (query.isPending) {
      return <Skeleton />;
    }
    return query.isError ? (
      <ErrorNotice error={query.error} onRetry={query.refetch} />
    ) : (
      <EmptyState
        icon="history"
        title="No activity matches"
        message="Try another person, kind or day."
      />
    );
  }

  const footer = (
    <>
      {events.length > 0 && <ErrorNotice error={query.error} />}
      {query.hasNextPage && (
        <Button
          label="Show earlier activity"
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={handleLoadMore}
        />
      )}
    </>
  );
  return (
    <Screen title="Activity log" isScrollable={false}>
      <GroupedList
        groups={groupByDay(events, (event) => event.at, now)}
        renderRow={(event) => <AuditEventRow event={event} />}
        header={<AuditToolbar recordId={recordId} filter={filter} onFilterChange={setFilter} />}
        footer={footer}
        emptyState={renderEmptyState()}
        onEndReached={query.isError ? undefined : handleLoadMore}
      />
    </Screen>
  );
}
