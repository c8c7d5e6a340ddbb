import * as v from 'valibot';
import type { PurchaseAnswer, Receipt } from './callables';
import { instantField } from './records/fields';

export interface StorePurchase {
  /** The store's id for the transaction. */
  id: string;
  receipt: Receipt;
}

/** What the server said about a purchase. */
export interface Verdict {
  purchase: StorePurchase;
  answer: PurchaseAnswer;
}

const receiptSchema = v.variant('store', [
  v.object({ store: v.literal('apple'), signedTransaction: v.string() }),
  v.object({
    store: v.literal('google'),
    productId: v.string(),
    purchaseToken: v.string(),
    orderId: v.optional(v.string()),
  }),
]);

const sourceField = v.picklist(['purchase', 'legacy']);

/** Not a record kind: it is neither synced nor backed up. */
export const entitlementSchema = v.object({
  /** Premium through this device's store account. */
  bought: v.optional(
    v.object({
      source: sourceField,
      purchase: v.object({ id: v.string(), receipt: receiptSchema }),
    }),
  ),
  /** Premium through the signed-in account. */
  account: v.optional(v.object({ source: sourceField, uid: v.string() })),
  previewStartedAt: v.optional(instantField),
  /** The last time that every purchase got a verdict, and who was signed in. */
  checked: v.optional(
    v.object({
      at: instantField,
      ids: v.array(v.string()),
      uid: v.optional(v.string()),
    }),
  ),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export type Preview =
  | { stage: 'unused' }
  | { stage: 'running' | 'ended'; startedAt: number; endsAt: number };

export type Errand = 'buy' | 'restore' | 'recheck';

/** Why Buy or Restore has not ended in Premium. */
export type Hitch =
  | 'pending'
  | 'cancelled'
  | 'buyFailed'
  | 'restoreFailed'
  | 'nothingToRestore'
  | 'unconfirmed'
  | 'unverified'
  | 'notQualified'
  | 'refunded';
