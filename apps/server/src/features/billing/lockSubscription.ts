import {
  getEffectiveStatus,
  PLAN_LIMITS,
  TRIAL_DAYS,
  type Plan,
  type PlanLimits,
} from '@kinrelay/shared/billing/plans';
import { addMilliseconds, DAY_MS } from '@kinrelay/shared/common/dates';
import type { TransactionContext } from '../../database/runInTransaction';
import { getOnlyRow } from '../../database/getOnlyRow';
import { subscriptions } from './tables';

export interface LockedSubscription {
  plan: Plan;
  limits: PlanLimits;
  isLapsed: boolean;
}

/**
 * Locks the owner's subscription row until the transaction ends, so that concurrent requests count
 * against a limit one at a time. An owner with no row starts the one Family trial.
 */
export async function lockSubscription(
  { database, now }: TransactionContext,
  ownerId: string
): Promise<LockedSubscription> {
  const subscription = await database
    .insert(subscriptions)
    .values({
      ownerId,
      plan: 'family',
      status: 'trial',
      expiresAt: addMilliseconds(now, TRIAL_DAYS * DAY_MS),
    })
    .onConflictDoUpdate({ target: subscriptions.ownerId, set: { ownerId } })
    .returning()
    .then(getOnlyRow);
  return {
    plan: subscription.plan,
    limits: PLAN_LIMITS[subscription.plan],
    isLapsed: getEffectiveStatus(subscription, now) === 'lapsed',
  };
}
