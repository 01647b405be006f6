import {
  getEffectiveStatus,
  PLAN_LIMITS,
  TRIAL_DAYS,
  type Plan,
  type PlanLimits,
} from '@kinrelay/shared/billing/plans';
import { addMilliseconds, DAY_MS } from '@kinrelay/shared/common/dates';
import type { TransactionContext } from '../../database/runInTransaction';
import { lockSubscriptionRow, refreshSubscription } from './refreshSubscription';

export interface LockedSubscription {
  plan: Plan;
  limits: PlanLimits;
  isLapsed: boolean;
}

/**
 * Locks the owner's subscription row until the transaction ends, so that concurrent requests count
 * against a limit one at a time. The first call for an owner starts the one Family trial.
 */
export async function lockSubscription(
  context: TransactionContext,
  ownerId: string
): Promise<LockedSubscription> {
  let subscription = await lockSubscriptionRow(context, ownerId);
  if (!subscription.trialEndsAt) {
    const trialEndsAt = addMilliseconds(context.now, TRIAL_DAYS * DAY_MS);
    subscription = await refreshSubscription(context, { ...subscription, trialEndsAt });
  }
  return {
    plan: subscription.plan,
    limits: PLAN_LIMITS[subscription.plan],
    isLapsed: getEffectiveStatus(subscription, context.now) === 'lapsed',
  };
}
