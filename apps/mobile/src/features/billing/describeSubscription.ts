import type { PlanOverview } from '@kinrelay/shared/billing/billingSchemas';
import { DAY_MS, formatDate } from '@kinrelay/shared/common/dates';

export function describeSubscription(
  subscription: PlanOverview['subscription'],
  now: Date
): string {
  if (!subscription) {
    return 'Being in someone’s circle is always free';
  }
  const endDate = formatDate(subscription.expiresAt);
  switch (subscription.status) {
    case 'trial': {
      const dayCount = Math.ceil((Date.parse(subscription.expiresAt) - now.getTime()) / DAY_MS);
      return `Free trial, ${dayCount > 1 ? `${dayCount} days` : '1 day'} left`;
    }
    case 'active':
      return `Active until ${endDate}`;
    case 'grace':
      return `The last payment failed. Update it in the App Store by ${endDate}`;
    case 'lapsed':
      return 'Ended. Your records are read-only and nothing is deleted';
  }
}
