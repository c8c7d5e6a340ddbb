import type { StorePurchase } from '../types/premium';

/**
 * The app store's own billing, under the store account rather than the
 * sign-in. A call that fails rejects. Only the server judges a receipt.
 */
export interface Billing {
  /** Premium's price as the store words it, or null where it is not on sale. */
  price(): Promise<string | null>;
  purchase(): Promise<StorePurchase | 'pending' | 'cancelled'>;
  /** As `status`, after refreshing from the store, which may ask for a password. */
  restore(): Promise<StorePurchase[] | 'cancelled'>;
  /** The newest purchase of each product, refunded or expired too. Never prompts. */
  status(): Promise<StorePurchase[]>;
  /** Until it is finished, the store reports a purchase again at each launch. */
  finish(id: string): Promise<void>;
  /** Purchases that change outside a call: approved later, or refunded. */
  onPurchase(listener: (purchase: StorePurchase) => void): void;
}
