import { STORE_PRODUCT_IDS } from '@kinrelay/shared/billing/plans';
import type {
  Billing,
  BillingProduct,
  PurchaseOutcome,
  ReceiptListener,
} from '@/services/billing/Billing';
import { getServices } from '@/services/Services';

/** A store that approves every purchase. Only the development server accepts its receipts. */
export class FakeBilling implements Billing {
  isAvailable = true;
  private receipts: string[] = [];
  private listener: ReceiptListener | null = null;

  async getProducts(productIds: string[]): Promise<BillingProduct[]> {
    return productIds.map((productId) => ({
      productId,
      displayPrice: productId === STORE_PRODUCT_IDS.guardian ? '$119.99' : '$59.99',
    }));
  }

  async purchase(productId: string, accountToken: string): Promise<PurchaseOutcome> {
    const receipt = JSON.stringify({
      productId,
      accountToken,
      purchasedAt: getServices().clock.now(),
    });
    this.receipts.push(receipt);
    await this.listener?.(receipt);
    return 'purchased';
  }

  async restore(): Promise<number> {
    await Promise.all(this.receipts.map((receipt) => this.listener?.(receipt)));
    return this.receipts.length;
  }

  onReceipt(listener: ReceiptListener): () => void {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }
}
