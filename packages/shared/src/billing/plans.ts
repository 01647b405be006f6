const GIB_BYTES = 1024 ** 3;

export const TRIAL_DAYS = 30;

export const PLANS = ['none', 'family', 'guardian'] as const;
export type Plan = (typeof PLANS)[number];

export const SUBSCRIPTION_STATUSES = ['trial', 'active', 'grace', 'lapsed'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export interface PlanLimits {
  recordCount: number;
  memberCount: number;
  storageBytes: number;
}

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  none: { recordCount: 0, memberCount: 0, storageBytes: 0 },
  family: { recordCount: 5, memberCount: 10, storageBytes: 10 * GIB_BYTES },
  guardian: { recordCount: Infinity, memberCount: Infinity, storageBytes: 50 * GIB_BYTES },
};

/** A subscription lapses at `expiresAt` whether or not the store has reported it. */
export function getEffectiveStatus(
  subscription: { status: SubscriptionStatus; expiresAt: Date },
  now: Date
): SubscriptionStatus {
  return subscription.expiresAt <= now ? 'lapsed' : subscription.status;
}

export const PAID_PLANS = ['family', 'guardian'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export const PLAN_NAMES: Record<Plan, string> = {
  none: 'No plan',
  family: 'Family',
  guardian: 'Guardian',
};

/** The yearly auto-renewing subscriptions, which share one subscription group in the store. */
export const STORE_PRODUCT_IDS: Record<PaidPlan, string> = {
  family: 'app.kinrelay.family.yearly',
  guardian: 'app.kinrelay.guardian.yearly',
};

export function findProductPlan(productId: string): PaidPlan | undefined {
  return PAID_PLANS.find((plan) => STORE_PRODUCT_IDS[plan] === productId);
}
