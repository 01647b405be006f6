export interface StoreTransaction {
  transactionId: string;
  originalTransactionId: string;
  productId: string;
  /** The user id that the phone attached to the purchase. */
  accountToken: string | null;
  expiresAt: Date;
  /** Set by a refund. */
  isRevoked: boolean;
  isUpgraded: boolean;
  signedAt: Date;
}

export interface StoreNotification {
  notificationId: string;
  /** `null` for a notification that concerns no purchase, such as a test. */
  transaction: StoreTransaction | null;
  graceExpiresAt: Date | null;
}

/** Both methods throw unless the store signed the payload for this app and environment. */
export interface ReceiptVerifier {
  verifyReceipt(receipt: string): Promise<StoreTransaction>;
  verifyNotification(signedPayload: string): Promise<StoreNotification>;
}
