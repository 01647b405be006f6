import type { PaidPlan } from '@kinrelay/shared/billing/plans';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { users } from '../auth/tables';
import { lockSubscriptionRow, refreshSubscription } from './refreshSubscription';

interface GrantPlanInput {
  email: string;
  plan: PaidPlan;
  until: Date;
}

/** Gives an account a plan without a purchase, replacing any earlier grant. */
export async function grantPlan(
  dependencies: Dependencies,
  { email, plan, until }: GrantPlanInput
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const [user] = await context.database
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, email));
    if (!user) {
      throw new Error(`email "${email}" has no account`);
    }
    const subscription = await lockSubscriptionRow(context, user.id);
    await refreshSubscription(context, { ...subscription, grantedPlan: plan, grantEndsAt: until });
  });
}
