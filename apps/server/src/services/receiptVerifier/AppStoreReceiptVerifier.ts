import type { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import type { ReceiptVerifier, StoreNotification, StoreTransaction } from './ReceiptVerifier';

const BUNDLE_ID = 'app.kinrelay';

const appSchema = z.object({ bundleId: z.literal(BUNDLE_ID), environment: z.string() });

const transactionSchema = appSchema.extend({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  appAccountToken: z.guid().toLowerCase().optional(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean().default(false),
  signedDate: z.number(),
});

const notificationSchema = z.object({
  notificationUUID: z.guid(),
  data: appSchema
    .extend({
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

const renewalSchema = z.object({ gracePeriodExpiresDate: z.number().optional() });

/** Verifies StoreKit 2 transactions and version 2 server notifications, with no network call. */
export class AppStoreReceiptVerifier implements ReceiptVerifier {
  /** With no `rootCertificate`, every payload is refused. */
  constructor(
    private readonly rootCertificate: X509Certificate | undefined,
    private readonly environments: string[]
  ) {}

  async verifyReceipt(receipt: string): Promise<StoreTransaction> {
    const transaction = transactionSchema.parse(await this.verifySignature(receipt));
    if (!this.environments.includes(transaction.environment)) {
      throw new Error(`environment "${transaction.environment}" is not in APP_STORE_ENVIRONMENTS`);
    }
    return {
      transactionId: transaction.transactionId,
      originalTransactionId: transaction.originalTransactionId,
      productId: transaction.productId,
      accountToken: transaction.appAccountToken ?? null,
      expiresAt: new Date(transaction.expiresDate),
      isRevoked: transaction.revocationDate !== undefined,
      isUpgraded: transaction.isUpgraded,
      signedAt: new Date(transaction.signedDate),
    };
  }

  async verifyNotification(signedPayload: string): Promise<StoreNotification> {
    const { notificationUUID, data } = notificationSchema.parse(
      await this.verifySignature(signedPayload)
    );
    const renewal = data?.signedRenewalInfo
      ? renewalSchema.parse(await this.verifySignature(data.signedRenewalInfo))
      : {};
    return {
      notificationId: notificationUUID,
      transaction: data?.signedTransactionInfo
        ? await this.verifyReceipt(data.signedTransactionInfo)
        : null,
      graceExpiresAt: renewal.gracePeriodExpiresDate
        ? new Date(renewal.gracePeriodExpiresDate)
        : null,
    };
  }

  private async verifySignature(jws: string): Promise<unknown> {
    if (!this.rootCertificate) {
      throw new Error('APPLE_ROOT_CERTIFICATE_PATH is not set');
    }
    // Loaded on first use, which keeps the ASN.1 and JOSE libraries out of an idle server.
    const { verifyAppStoreSignature } = await import('./verifyAppStoreSignature');
    return verifyAppStoreSignature(jws, this.rootCertificate);
  }
}
