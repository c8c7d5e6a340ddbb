import {
  GetTransactionHistoryVersion,
  InAppOwnershipType,
  OfferDiscountType,
  Type,
  VerificationException,
  type AppStoreServerAPIClient,
  type HistoryResponse,
  type JWSTransactionDecodedPayload as Transaction,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import {
  PREMIUM_PRODUCT_ID,
  type AppleReceipt,
} from '../../../src/types/callables';
import { bestOf, type Payment, type Purchase } from './purchase';

/** One of Apple's environments: production or the sandbox. */
export interface AppStore {
  verifier: SignedDataVerifier;
  client: AppStoreServerAPIClient;
}

/** Null if Apple did not sign this for our app in this environment. */
async function genuine(
  { verifier }: AppStore,
  signed: string,
): Promise<Transaction | null> {
  try {
    return await verifier.verifyAndDecodeTransaction(signed);
  } catch (error) {
    if (error instanceof VerificationException) {
      return null;
    }
    throw error;
  }
}

async function historyOf(
  { client, verifier }: AppStore,
  transactionId: string,
): Promise<Transaction[]> {
  // A transaction that changes while we page comes again, and the later copy is the truth.
  const latest = new Map<string | undefined, Transaction>();
  let page: HistoryResponse = { hasMore: true };
  while (page.hasMore) {
    page = await client.getTransactionHistory(
      transactionId,
      page.revision ?? null,
      {},
      GetTransactionHistoryVersion.V2,
    );
    for (const signed of page.signedTransactions ?? []) {
      const transaction = await verifier.verifyAndDecodeTransaction(signed);
      latest.set(transaction.transactionId, transaction);
    }
  }
  // Just after a payment the history can lag behind the receipt, and is then no verdict.
  if (!latest.has(transactionId)) {
    throw new Error('Apple does not list this transaction yet.');
  }
  return [...latest.values()];
}

/** The app sells no subscription today, so any that Apple lists is a former one. */
function isSubscription({ type }: Transaction): boolean {
  return (
    type === Type.AUTO_RENEWABLE_SUBSCRIPTION ||
    type === Type.NON_RENEWING_SUBSCRIPTION
  );
}

function paymentOf(transaction: Transaction): Payment {
  if (transaction.revocationDate !== undefined) {
    return 'refunded';
  }
  const costNothing =
    transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL ||
    transaction.inAppOwnershipType === InAppOwnershipType.FAMILY_SHARED ||
    transaction.price === 0;
  return isSubscription(transaction) && costNothing ? 'free' : 'paid';
}

function purchasesIn(history: readonly Transaction[]): Purchase[] {
  const bought = history
    .filter(({ productId }) => productId === PREMIUM_PRODUCT_ID)
    .map<Purchase>(transaction => ({
      purchaseId: `apple:${transaction.transactionId}`,
      source: 'purchase',
      payment: paymentOf(transaction),
    }));
  const periods = history.filter(isSubscription);
  const subscriptionIds = new Set(periods.map(p => p.originalTransactionId));
  const subscribed = [...subscriptionIds].map<Purchase>(id => ({
    purchaseId: `apple:${id}`,
    source: 'legacy',
    payment: bestOf(
      periods.filter(p => p.originalTransactionId === id).map(paymentOf),
    ),
  }));
  return [...bought, ...subscribed];
}

/**
 * A receipt stays validly signed after a refund, so it only tells us whose history to ask for.
 * The environments are the server's choice, because Apple's local ones skip the signature.
 */
export async function applePurchases(
  environments: readonly AppStore[],
  { signedTransaction }: AppleReceipt,
): Promise<Purchase[]> {
  for (const store of environments) {
    const transaction = await genuine(store, signedTransaction);
    if (transaction?.transactionId) {
      return purchasesIn(await historyOf(store, transaction.transactionId));
    }
  }
  return [];
}
