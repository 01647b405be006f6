import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCheckIn } from '@/services/api/endpoints/checkIn';
import { updateCheckInStore } from '@/store/useCheckInStore';

/** Refreshes the check-in store on mount, and reports whether the server has answered. */
export function useCheckInQuery(): UseQueryResult {
  return useQuery({ queryKey: ['checkIn'], queryFn: () => updateCheckInStore(getCheckIn) });
}
