import type { androidpublisher_v3 as Play } from '@googleapis/androidpublisher';
import type { Firestore } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import {
  PREMIUM_PRODUCT_ID,
  type GoogleReceipt,
} from '../../../src/types/callables';
import { pastPayments, splitOrderId } from './pastOrders';
import {
  APP_ID as packageName,
  bestOf,
  type Payment,
  type Purchase,
} from './purchase';

export type PlayStore = Play.Androidpublisher;

const BY_PURCHASE_STATE: readonly Payment[] = ['paid', 'refunded', 'pending'];

const BY_ORDER_STATE: Record<string, Payment> = {
  PROCESSED: 'paid',
  PARTIALLY_REFUNDED: 'paid',
  PENDING_REFUND: 'paid',
  PENDING: 'pending',
  REFUNDED: 'refunded',
};

/** Tells Google's verdicts on a token from its other errors, which are outages and are thrown. */
async function lookUp<Data>(
  request: Promise<{ data: Data }>,
): Promise<Data | 'unknown' | 'lapsed'> {
  try {
    return (await request).data;
  } catch (error) {
    const status = error instanceof Error && 'status' in error && error.status;
    if (status === 400 || status === 404) {
      return 'unknown';
    }
    if (status === 410) {
      return 'lapsed';
    }
    throw error;
  }
}

async function premiumPayments(
  play: PlayStore,
  { productId, purchaseToken: token }: GoogleReceipt,
): Promise<Payment[]> {
  const which = { packageName, productId, token };
  const found = await lookUp(play.purchases.products.get(which));
  if (typeof found === 'string') {
    return [];
  }
  const payment = BY_PURCHASE_STATE[found.purchaseState ?? -1];
  // Google refunds a purchase that nobody acknowledges within three days.
  if (payment === 'paid' && !found.acknowledgementState) {
    await play.purchases.products.acknowledge({ ...which, requestBody: {} });
  }
  return payment ? [payment] : [];
}

function paymentOf({ state, total }: Play.Schema$Order): Payment {
  const charged = Number(total?.units ?? 0) > 0 || (total?.nanos ?? 0) > 0;
  const payment = BY_ORDER_STATE[state ?? ''] ?? 'free';
  return payment === 'paid' && !charged ? 'free' : payment;
}

function ordersUpTo(latestOrderId: string): string[] {
  const { firstOrderId, renewals } = splitOrderId(latestOrderId);
  return [
    firstOrderId,
    ...Array.from({ length: renewals }, (_, n) => `${firstOrderId}..${n}`),
  ];
}

async function subscriptionPayments(
  play: PlayStore,
  database: Firestore,
  { purchaseToken: token, orderId }: GoogleReceipt,
): Promise<Payment[]> {
  const found = await lookUp(
    play.purchases.subscriptionsv2.get({ packageName, token }),
  );
  if (found === 'lapsed' && orderId) {
    return pastPayments(database, orderId);
  }
  if (typeof found === 'string') {
    return [];
  }
  const orderIds = new Set(
    found.lineItems?.flatMap(({ latestSuccessfulOrderId: latest }) =>
      latest ? ordersUpTo(latest) : [],
    ),
  );
  if (orderIds.size === 0) {
    const waiting = found.subscriptionState === 'SUBSCRIPTION_STATE_PENDING';
    return waiting ? ['pending'] : [];
  }
  const { data } = await play.orders.batchget({
    packageName,
    orderIds: [...orderIds],
  });
  return data.orders?.map(paymentOf) ?? [];
}

export async function googlePurchases(
  play: PlayStore,
  database: Firestore,
  receipt: GoogleReceipt,
): Promise<Purchase[]> {
  const isPremium = receipt.productId === PREMIUM_PRODUCT_ID;
  const payments = isPremium
    ? await premiumPayments(play, receipt)
    : await subscriptionPayments(play, database, receipt);
  // Whoever holds a token can claim its purchase, so only a digest is stored.
  const digest = createHash('sha256').update(receipt.purchaseToken);
  return [
    {
      purchaseId: `google:${digest.digest('base64url')}`,
      source: isPremium ? 'purchase' : 'legacy',
      payment: bestOf(payments),
    },
  ];
}
