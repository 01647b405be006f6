import type { AuditEvent, AuditFilter } from '@kinrelay/shared/audit/auditSchemas';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import moment from 'moment-timezone';
import { fetchAuditPage } from '@/services/api/endpoints/audit';

/** Pages are dropped when the screen closes, so that reopening it loads only the first. */
export function useAuditEvents(
  recordId: string,
  filter: AuditFilter
): UseInfiniteQueryResult<AuditEvent[]> {
  return useInfiniteQuery({
    queryKey: ['auditEvents', recordId, filter],
    queryFn: ({ pageParam: cursor }: { pageParam: string | undefined }) =>
      fetchAuditPage(recordId, { ...filter, timeZone: moment.tz.guess(), cursor }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.events),
    gcTime: 0,
  });
}
