import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSessionStore } from '@/store/useSessionStore';
import { CurrentPlanCard } from '../components/CurrentPlanCard';
import { PlanOffers } from '../components/PlanOffers';
import { PLAN_OVERVIEW_QUERY } from '../planOverviewQuery';

export function PlanScreen(): ReactNode {
  const userId = useSessionStore((state) => state.user?.id);
  const { data: overview, error, isPending, refetch } = useQuery(PLAN_OVERVIEW_QUERY);
  return (
    <Screen title="Plan and subscription">
      {isPending && <Skeleton />}
      <ErrorNotice error={error} onRetry={refetch} />
      {overview && <CurrentPlanCard overview={overview} />}
      {overview && userId && <PlanOffers subscription={overview.subscription} userId={userId} />}
    </Screen>
  );
}
