import { addMilliseconds, DAY_MS, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { and, eq, lte, ne, not, or } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/Job';
import { processEachRow } from '../../jobs/processEachRow';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { lockSubscriptionRow, refreshSubscription } from './refreshSubscription';
import { subscriptions } from './tables';

const TRIAL_WARNING_DAYS = 5;
const LAPSE_EXPLANATION =
  'Without a plan your records are read-only. Nothing is deleted, and check-ins, reminders and hand-off keep working.';

async function updateExpiringSubscription(
  context: TransactionContext,
  ownerId: string
): Promise<void> {
  const previous = await lockSubscriptionRow(context, ownerId);
  const isWarningDue = previous.status === 'trial' && !previous.isTrialWarningSent;
  const { status } = await refreshSubscription(context, {
    ...previous,
    isTrialWarningSent: previous.isTrialWarningSent || isWarningDue,
  });

  const notice = {
    recipient: { userId: ownerId },
    category: 'account' as const,
    paragraphs: [LAPSE_EXPLANATION],
    linkPath: 'plan',
  };
  if (status === 'lapsed' && previous.status !== 'lapsed') {
    await enqueueNotification(context, {
      ...notice,
      kind: 'plan_lapsed',
      title: 'Your plan has ended',
    });
  } else if (isWarningDue) {
    await enqueueNotification(context, {
      ...notice,
      kind: 'trial_ending',
      title: 'Your free trial ends soon',
    });
  }
}

async function updateExpiringSubscriptions(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  const isTrialEnding = and(
    eq(subscriptions.status, 'trial'),
    not(subscriptions.isTrialWarningSent),
    lte(subscriptions.expiresAt, addMilliseconds(now, TRIAL_WARNING_DAYS * DAY_MS))
  );
  const rows = await dependencies.database
    .select({ id: subscriptions.ownerId })
    .from(subscriptions)
    .where(
      and(ne(subscriptions.status, 'lapsed'), or(lte(subscriptions.expiresAt, now), isTrialEnding))
    );
  await processEachRow(dependencies, rows, (context, { id }) =>
    updateExpiringSubscription(context, id)
  );
}

export const BILLING_JOBS: Job[] = [
  {
    name: 'update_expiring_subscriptions',
    intervalMs: MINUTE_MS,
    run: updateExpiringSubscriptions,
  },
];
