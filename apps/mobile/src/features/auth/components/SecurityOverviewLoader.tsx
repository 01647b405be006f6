import type { SecurityOverview } from '@kinrelay/shared/auth/securitySchemas';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Skeleton } from '@/components/ui/Skeleton';
import { SECURITY_OVERVIEW_QUERY } from '../securityQueries';

interface SecurityOverviewLoaderProps {
  children: (overview: SecurityOverview) => ReactNode;
}

export function SecurityOverviewLoader({ children }: SecurityOverviewLoaderProps): ReactNode {
  const { data, error, refetch } = useQuery(SECURITY_OVERVIEW_QUERY);
  if (data) {
    return children(data);
  }
  return error ? <ErrorNotice error={error} onRetry={refetch} /> : <Skeleton />;
}
