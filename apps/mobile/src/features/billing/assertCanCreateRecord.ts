import { PLAN_LIMITS } from '@kinrelay/shared/billing/plans';
import { ApiError } from '@/services/api/ApiError';
import { queryClient } from '@/store/queryClient';
import { PLAN_OVERVIEW_QUERY } from './planOverviewQuery';

/** Throws the 402 that `POST /records` would, so that the prompt appears before any typing. */
export async function assertCanCreateRecord(): Promise<void> {
  const { subscription, usage } = await queryClient.fetchQuery(PLAN_OVERVIEW_QUERY);
  const details = { isOwner: true };
  if (subscription?.status === 'lapsed') {
    throw new ApiError(402, { code: 'plan_lapsed', message: 'status is "lapsed"', details });
  }
  if (subscription && usage.recordCount >= PLAN_LIMITS[subscription.plan].recordCount) {
    const message = `recordCount ${usage.recordCount} has reached the limit`;
    throw new ApiError(402, { code: 'record_limit_reached', message, details });
  }
}
