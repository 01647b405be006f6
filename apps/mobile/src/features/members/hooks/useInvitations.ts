import { MINUTE_MS } from '@kinrelay/shared/common/dates';
import type { Invitation } from '@kinrelay/shared/members/memberSchemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchInvitations } from '@/services/api/endpoints/members';

export function useInvitations(): UseQueryResult<Invitation[]> {
  // Home already reports an unreachable server, so a failed request is only repeated.
  return useQuery({
    queryKey: ['invitations'],
    queryFn: fetchInvitations,
    refetchInterval: ({ state }) => state.status === 'error' && MINUTE_MS,
  });
}
