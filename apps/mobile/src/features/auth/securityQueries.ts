import { queryOptions } from '@tanstack/react-query';
import { fetchResets } from '@/services/api/endpoints/auth';
import { fetchSecurityOverview } from '@/services/api/endpoints/security';

export const SECURITY_OVERVIEW_QUERY = queryOptions({
  queryKey: ['securityOverview'],
  queryFn: fetchSecurityOverview,
});

export const FACTOR_RESETS_QUERY = queryOptions({
  queryKey: ['factorResets'],
  queryFn: fetchResets,
});
