import { findProductPlan } from '@kinrelay/shared/billing/plans';
import { eq, lte } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { TransactionContext } from '../../database/runInTransaction';
import { BadRequestError } from '../../http/errors';
import type { StoreTransaction } from '../../services/receiptVerifier/ReceiptVerifier';
import { users } from '../auth/tables';
import { lockSubscriptionRow, refreshSubscription } from './refreshSubscription';
import { storeTransactions, type StoredTransaction } from './tables';

export function throwReceiptInvalid(cause: Error): never {
  throw new BadRequestError('receipt_invalid', `The signed payload was refused: ${cause.message}`);
}

/** A subscription stays bound to its first owner; a new one goes to the user of `accountToken`. */
export async function findTransactionOwnerId(
  database: Queryable,
  { originalTransactionId, accountToken }: StoreTransaction
): Promise<string | undefined> {
  const [earlierTransaction] = await database
    .select({ ownerId: storeTransactions.ownerId })
    .from(storeTransactions)
    .where(eq(storeTransactions.originalTransactionId, originalTransactionId))
    .limit(1);
  if (earlierTransaction || !accountToken) {
    return earlierTransaction?.ownerId;
  }
  const [user] = await database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, accountToken));
  return user?.id;
}

/**
 * Returns the transaction as stored. A receipt signed before a refund still verifies, so older
 * data never overwrites newer.
 */
export async function saveStoreTransaction(
  context: TransactionContext,
  ownerId: string,
  { accountToken, ...transaction }: StoreTransaction & { graceExpiresAt?: Date | null }
): Promise<StoredTransaction> {
  const { database } = context;
  const plan = findProductPlan(transaction.productId);
  if (!plan) {
    throw new BadRequestError('receipt_invalid', 'productId names no plan');
  }

  const subscription = await lockSubscriptionRow(context, ownerId);
  await database
    .insert(storeTransactions)
    .values({ ...transaction, ownerId, plan })
    .onConflictDoUpdate({
      target: storeTransactions.transactionId,
      set: transaction,
      setWhere: lte(storeTransactions.signedAt, transaction.signedAt),
    });
  await refreshSubscription(context, subscription);
  return database
    .select()
    .from(storeTransactions)
    .where(eq(storeTransactions.transactionId, transaction.transactionId))
    .then(getOnlyRow);
}
