import { PLANS, type Plan, type SubscriptionStatus } from './plans';

/** A period of one plan: the trial, a store transaction or an operator's grant. */
export interface Entitlement {
  plan: Plan;
  status: SubscriptionStatus;
  expiresAt: Date;
  storeProductId: string | null;
}

/** Returns the highest current plan, or the most recently expired one as `lapsed`. */
export function selectEntitlement(entitlements: Entitlement[], now: Date): Entitlement {
  const latestFirst = [...entitlements].sort(
    (first, second) => second.expiresAt.getTime() - first.expiresAt.getTime()
  );
  const [current] = latestFirst
    .filter((entitlement) => entitlement.expiresAt > now)
    .sort((first, second) => PLANS.indexOf(second.plan) - PLANS.indexOf(first.plan));
  // A trial that outlasts Guardian must not remove the exports that a lapsed Guardian plan keeps.
  const latestPaid = latestFirst.find((entitlement) => entitlement.status !== 'trial');
  const latest = latestPaid ??
    latestFirst[0] ?? { plan: 'none', expiresAt: now, storeProductId: null };
  return current ?? { ...latest, status: 'lapsed' };
}
