import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { BadRequestError } from '../../http/errors';
import { getStoreEntitlement } from './refreshSubscription';
import {
  findTransactionOwnerId,
  saveStoreTransaction,
  throwReceiptInvalid,
} from './saveStoreTransaction';

/** Sets the user's plan from a store receipt. Sending a receipt again adds nothing. */
export async function redeemReceipt(
  dependencies: Dependencies,
  userId: string,
  receipt: string
): Promise<void> {
  const { database, receiptVerifier, clock } = dependencies;
  const transaction = await receiptVerifier.verifyReceipt(receipt).catch(throwReceiptInvalid);
  const ownerId = await findTransactionOwnerId(database, transaction);
  if (ownerId !== userId) {
    throw new BadRequestError(
      'receipt_wrong_account',
      `The transaction is not bound to userId ${userId}`
    );
  }

  // Committed before the checks below, so that a refund seen here also ends the plan.
  const storedTransaction = await runInTransaction(dependencies, (context) =>
    saveStoreTransaction(context, userId, transaction)
  );
  if (storedTransaction.isRevoked) {
    throw new BadRequestError('receipt_refunded', 'The transaction has a revocationDate');
  }
  const { expiresAt } = getStoreEntitlement(storedTransaction);
  if (expiresAt <= clock.now()) {
    throw new BadRequestError(
      'receipt_expired',
      `expiresDate ${expiresAt.toISOString()} has passed`
    );
  }
}
