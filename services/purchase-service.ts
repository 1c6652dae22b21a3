export const PRODUCT_PERIODS = {
  'deskspeak.pro.yearly': 'yearly',
  'deskspeak.pro.monthly': 'monthly',
} as const;

export type ProductId = keyof typeof PRODUCT_PERIODS;

export interface Product {
  id: ProductId;
  /** Formatted by the store, in the learner's currency. */
  displayPrice: string;
  price: number;
  currency: string;
}

/** The store's proof of a purchase, which only the server can verify. */
export interface Receipt {
  platform: 'ios' | 'android';
  receipt: string;
  /** Tells the store that the purchase was delivered. Call it only after the server has accepted the receipt. */
  finish(): Promise<void>;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' | 'pending' | 'refused' };

/** The app stores' billing. Each call rejects if the store is unreachable. */
export interface PurchaseService {
  getProducts(): Promise<Product[]>;
  /** `userId` ties the purchase to the learner's account. */
  purchase(productId: ProductId, userId: string): Promise<PurchaseResult>;
  /** Re-reads the store account's purchases, which may ask the learner to sign in to the store. */
  restore(): Promise<Receipt | null>;
  /** The active subscription that this phone knows of. It never shows a dialog. */
  getEntitlement(): Promise<Receipt | null>;
  /** Reports renewals, and pending purchases that complete later. Returns a function that stops it. */
  watchPurchases(listener: (receipt: Receipt) => void): () => void;
}
