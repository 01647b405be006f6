import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import {
  findTransactionOwnerId,
  saveStoreTransaction,
  throwReceiptInvalid,
} from './saveStoreTransaction';
import { storeNotifications } from './tables';

/** Applies a renewal, grace period or refund once. One for a deleted account is ignored. */
export async function handleStoreNotification(
  dependencies: Dependencies,
  signedPayload: string
): Promise<void> {
  const { database, receiptVerifier } = dependencies;
  const { notificationId, transaction, graceExpiresAt } = await receiptVerifier
    .verifyNotification(signedPayload)
    .catch(throwReceiptInvalid);
  const ownerId = transaction && (await findTransactionOwnerId(database, transaction));
  if (!transaction || !ownerId) {
    return;
  }

  await runInTransaction(dependencies, async (context) => {
    const { rowCount } = await context.database
      .insert(storeNotifications)
      .values({ id: notificationId })
      .onConflictDoNothing();
    if (rowCount === 1) {
      await saveStoreTransaction(context, ownerId, { ...transaction, graceExpiresAt });
    }
  });
}
