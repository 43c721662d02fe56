export type PurchaseOutcome = 'success' | 'cancelled' | 'pending' | 'error';
export type RestoreOutcome = 'found' | 'none';

/** Sells the one non-consumable product. No method applies a timeout; the caller does. */
export interface Billing {
  /** Resolves to the store's price string. Rejects when the store or product is unavailable. */
  getProduct(): Promise<string>;
  /** Resolves when the store answers, however late. Never rejects. */
  buy(): Promise<PurchaseOutcome>;
  /** Rejects when the store gives no definite answer. */
  restore(): Promise<RestoreOutcome>;
  /**
   * Calls `grantPremium` for each owned purchase: after `buy`, after a late approval, and at launch
   * and on foreground. The transaction is finished only after `grantPremium` resolves.
   * Returns the function that unsubscribes.
   */
  subscribe(grantPremium: () => Promise<void>): () => void;
}
