import { addMilliseconds, DAY_MS } from '@kinrelay/shared/common/dates';
import { z } from 'zod';
import type { ReceiptVerifier } from '../src/services/receiptVerifier/ReceiptVerifier';

const fakeReceiptSchema = z.object({
  productId: z.string(),
  accountToken: z.uuid(),
  purchasedAt: z.coerce.date(),
});

/** Accepts the unsigned JSON receipts of the app's `FakeBilling`. Each lasts a year. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const { productId, accountToken, purchasedAt } = fakeReceiptSchema.parse(JSON.parse(receipt));
    return {
      transactionId: receipt,
      originalTransactionId: accountToken,
      productId,
      accountToken,
      expiresAt: addMilliseconds(purchasedAt, 365 * DAY_MS),
      isRevoked: false,
      isUpgraded: false,
      signedAt: purchasedAt,
    };
  },

  async verifyNotification() {
    throw new Error('The fake store sends no notifications');
  },
};
