import { CodedError, hasErrorCode } from '@kinrelay/shared/common/CodedError';
import type { Spec, StoreTransaction } from '@kinrelay/store-kit';
import type { Billing, BillingProduct, PurchaseOutcome, ReceiptListener } from './Billing';

function throwStoreError({ message }: Error): never {
  throw new CodedError('store_unavailable', message);
}

/** App Store billing. Android has no native module, so `isAvailable` is false there. */
export class StoreKitBilling implements Billing {
  readonly isAvailable: boolean;
  private readonly nativeModule: Spec | null;
  private listener: ReceiptListener | null = null;

  constructor(nativeModule: Spec | null) {
    this.nativeModule = nativeModule;
    this.isAvailable = Boolean(nativeModule);
  }

  async getProducts(productIds: string[]): Promise<BillingProduct[]> {
    return this.getStoreKit().getProducts(productIds).catch(throwStoreError);
  }

  async purchase(productId: string, accountToken: string): Promise<PurchaseOutcome> {
    const outcome = await this.getStoreKit()
      .purchase(productId, accountToken)
      .catch(throwStoreError);
    if (outcome === 'purchased') {
      await this.deliverUnfinishedTransactions();
    }
    return outcome as PurchaseOutcome;
  }

  async restore(): Promise<number> {
    const transactions = await this.getStoreKit().restoreTransactions().catch(throwStoreError);
    await Promise.all(transactions.map((transaction) => this.deliverTransaction(transaction)));
    return transactions.length;
  }

  onReceipt(listener: ReceiptListener): () => void {
    this.listener = listener;
    // A failed delivery stays unfinished in the store and is offered again at the next start.
    const subscription = this.getStoreKit().onTransactionUpdate((transaction) =>
      this.deliverTransaction(transaction).catch(() => undefined)
    );
    this.getStoreKit().observeTransactions();
    this.deliverUnfinishedTransactions().catch(() => undefined);
    return () => {
      subscription.remove();
      this.listener = null;
    };
  }

  private getStoreKit(): Spec {
    return this.nativeModule ?? throwStoreError(new Error('KinrelayStoreKit is not linked'));
  }

  private async deliverUnfinishedTransactions(): Promise<void> {
    const transactions = await this.getStoreKit().getUnfinishedTransactions();
    await Promise.all(transactions.map((transaction) => this.deliverTransaction(transaction)));
  }

  private async deliverTransaction({ transactionId, receipt }: StoreTransaction): Promise<void> {
    if (!this.listener) {
      return;
    }
    try {
      await this.listener(receipt);
    } catch (error) {
      // These can never grant a plan, and an unfinished one would block buying the product again.
      if (!hasErrorCode(error, 'receipt_expired') && !hasErrorCode(error, 'receipt_refunded')) {
        throw error;
      }
    }
    await this.getStoreKit().finishTransaction(transactionId);
  }
}
