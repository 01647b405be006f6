import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { RecordScope } from '@kinrelay/shared/records/scopes';
import type { ItemVersion } from '@kinrelay/shared/sync/syncSchemas';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { fetchHistoryPage } from '@/services/api/endpoints/sync';

/** Loads again whenever the record changes. Nothing is kept once the screen closes. */
export function useItemHistory(
  record: RecordSnapshot,
  scope: RecordScope,
  itemId: string | undefined
): UseInfiniteQueryResult<ItemVersion[]> {
  return useInfiniteQuery({
    queryKey: ['history', record.id, scope, itemId, record.revision],
    queryFn: ({ pageParam }) => fetchHistoryPage(record.id, { scope, itemId, cursor: pageParam }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.versions),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
