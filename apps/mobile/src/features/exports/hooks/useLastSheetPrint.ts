import type { SheetPrintState } from '@kinrelay/shared/exports/exportSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useQuery } from '@tanstack/react-query';
import { fetchSheetPrintState } from '@/services/api/endpoints/exports';
import { queryClient } from '@/store/queryClient';

const QUERY_NAME = 'sheetPrint';

/** Returns `null` for anyone but the owner, and until the server has answered. */
export function useLastSheetPrint({
  id,
  permissions,
}: RecordSnapshot): SheetPrintState['lastPrint'] {
  const { data } = useQuery({
    queryKey: [QUERY_NAME, id],
    queryFn: () => fetchSheetPrintState(id),
    enabled: permissions.role === 'owner',
  });
  return data?.lastPrint ?? null;
}

export function refreshLastSheetPrint(recordId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [QUERY_NAME, recordId] });
}
