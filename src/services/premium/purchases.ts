import type { Subscribe } from '../subscription';

export interface Product {
  productId: string;
  /** In millionths of `currencyCode`, as Google Play reports it. */
  priceMicros: number;
  currencyCode: string;
}

export interface Purchase {
  productId: string;
  purchaseToken: string;
  /** The server acknowledges a purchase after it has stored it. */
  isAcknowledged: boolean;
}

export interface PurchaseOptions {
  /** Google Play's obfuscated account id, which ties the purchase to one Nimbo account. */
  accountId: string;
  /** The token of the subscription that the new one replaces. */
  replacedToken?: string;
}

/** The store's billing client. It grants nothing: the server sets the plan after verifying a purchase token. */
export interface PurchaseService {
  listProducts: () => Promise<Product[]>;
  /** Shows the store's payment sheet. Resolves to `null` when the user cancels. */
  buyProduct: (productId: string, options: PurchaseOptions) => Promise<Purchase | null>;
  /** Returns the current and pending purchases of the store account. */
  restorePurchases: () => Promise<Purchase[]>;
  /** Emits a purchase that changed outside `buyProduct`, as when a pending payment completes. */
  onEntitlementChange: Subscribe<Purchase>;
}
