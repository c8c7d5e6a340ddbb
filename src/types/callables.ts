// What the app and the Cloud Functions agree on. Times are milliseconds since 1970.

export const FUNCTIONS_REGION = 'europe-west2';

/** The one-time purchase's id in both stores. */
export const PREMIUM_PRODUCT_ID = 'com.rotapenny.app.premium';

export const PREVIEW_MS = 7 * 24 * 60 * 60 * 1000;

export type Receipt = AppleReceipt | GoogleReceipt;

export interface AppleReceipt {
  store: 'apple';
  /** Any transaction of the store account will do: the server reads its whole history. */
  signedTransaction: string;
}

export interface GoogleReceipt {
  store: 'google';
  productId: string;
  purchaseToken: string;
  /** Finds a subscription that ended too long ago for Google to answer for its token. */
  orderId?: string;
}

export type PremiumSource = 'purchase' | 'legacy';

export type PurchaseAnswer =
  | { premium: true; source: PremiumSource }
  | { premium: false; reason: 'refunded' | 'pending' | 'unverified' };

export interface AppleAuthorization {
  /** Good for one use, within five minutes. */
  authorizationCode: string;
  /** Apple's own sheet on iOS, or its web page on Android. */
  flow: 'native' | 'web';
}

export interface Callables {
  verifyPurchase: { request: Receipt; answer: PurchaseAnswer };
  startPreview: {
    request: { startedAt: number };
    answer: { previewStartedAt: number; previewEndsAt: number };
  };
  deleteAccount: { request: { apple?: AppleAuthorization }; answer: null };
}

export interface CloudEntitlement {
  premium: boolean;
  source: PremiumSource | null;
  previewStartedAt: number | null;
  previewEndsAt: number | null;
  updatedAt: number;
  /** The purchases that give this account Premium. Only a refund of each takes it away. */
  grants: { purchaseId: string; source: PremiumSource }[];
}

export function entitlementPath(uid: string): string {
  return `users/${uid}/entitlement/current`;
}
