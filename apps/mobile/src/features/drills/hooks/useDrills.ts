import type { Drill } from '@kinrelay/shared/drills/drillSchemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchDrills } from '@/services/api/endpoints/drills';
import { queryClient } from '@/store/queryClient';

export function useDrills(recordId: string): UseQueryResult<Drill[]> {
  return useQuery({ queryKey: ['drills', recordId], queryFn: () => fetchDrills(recordId) });
}

export function refreshDrills(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['drills'] });
}
