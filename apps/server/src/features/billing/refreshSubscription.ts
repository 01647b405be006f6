import { selectEntitlement, type Entitlement } from '@kinrelay/shared/billing/entitlements';
import { and, eq, not } from 'drizzle-orm';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { TransactionContext } from '../../database/runInTransaction';
import { careRecords } from '../records/tables';
import {
  storeTransactions,
  subscriptions,
  type StoredTransaction,
  type Subscription,
} from './tables';

/** Locks the owner's row until the transaction ends, creating it with no plan if necessary. */
export function lockSubscriptionRow(
  { database, now }: TransactionContext,
  ownerId: string
): Promise<Subscription> {
  return database
    .insert(subscriptions)
    .values({ ownerId, plan: 'none', status: 'lapsed', expiresAt: now })
    .onConflictDoUpdate({ target: subscriptions.ownerId, set: { ownerId } })
    .returning()
    .then(getOnlyRow);
}

export function getStoreEntitlement({
  plan,
  productId,
  expiresAt,
  graceExpiresAt,
}: StoredTransaction): Entitlement {
  return {
    plan,
    status: graceExpiresAt ? 'grace' : 'active',
    expiresAt: graceExpiresAt ?? expiresAt,
    storeProductId: productId,
  };
}

/** Stores the locked `subscription` with the plan that its entitlements now give. */
export async function refreshSubscription(
  { database, now, pushEvents }: TransactionContext,
  subscription: Subscription
): Promise<Subscription> {
  const { ownerId, trialEndsAt, grantedPlan, grantEndsAt } = subscription;
  const transactions = await database
    .select()
    .from(storeTransactions)
    .where(
      and(
        eq(storeTransactions.ownerId, ownerId),
        not(storeTransactions.isRevoked),
        not(storeTransactions.isUpgraded)
      )
    );

  const entitlements = transactions.map(getStoreEntitlement);
  if (grantedPlan && grantEndsAt) {
    entitlements.push({
      plan: grantedPlan,
      status: 'active',
      expiresAt: grantEndsAt,
      storeProductId: null,
    });
  }
  if (trialEndsAt) {
    entitlements.push({
      plan: 'family',
      status: 'trial',
      expiresAt: trialEndsAt,
      storeProductId: null,
    });
  }
  const refreshedSubscription = { ...subscription, ...selectEntitlement(entitlements, now) };
  await database
    .update(subscriptions)
    .set(refreshedSubscription)
    .where(eq(subscriptions.ownerId, ownerId));

  // The plan decides whether the circle may edit.
  const records = await database
    .select({ id: careRecords.id })
    .from(careRecords)
    .where(eq(careRecords.ownerId, ownerId));
  records.forEach(({ id }) => pushEvents.push({ type: 'record_changed', recordId: id }));
  return refreshedSubscription;
}
