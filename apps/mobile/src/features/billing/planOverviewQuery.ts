import { fetchPlanOverview } from '@/services/api/endpoints/billing';

export const PLAN_OVERVIEW_QUERY = { queryKey: ['planOverview'], queryFn: fetchPlanOverview };
