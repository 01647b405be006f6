export interface BillingProduct {
  productId: string;
  /** In the buyer's currency, for one year. */
  displayPrice: string;
}

/** `pending` waits for someone's approval; its receipt arrives later through `onReceipt`. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** The store offers a receipt again, at the next start, until the listener resolves. */
export type ReceiptListener = (receipt: string) => Promise<void>;

export interface Billing {
  readonly isAvailable: boolean;
  getProducts(productIds: string[]): Promise<BillingProduct[]>;
  /** Passes the receipt to the listener before it resolves. */
  purchase(productId: string, accountToken: string): Promise<PurchaseOutcome>;
  /** Passes each current receipt to the listener and returns their count. */
  restore(): Promise<number>;
  /** Returns a function that removes `listener`. */
  onReceipt(listener: ReceiptListener): () => void;
}
