import {
  PREVIEW_MS,
  type CloudEntitlement,
  type PurchaseAnswer,
} from '../../src/types/callables';
import { bestOf, type Purchase } from './stores/purchase';

export const NO_ENTITLEMENT: CloudEntitlement = {
  premium: false,
  source: null,
  previewStartedAt: null,
  previewEndsAt: null,
  updatedAt: 0,
  grants: [],
};

/** A grant comes with a payment and goes only with that purchase's own refund. */
export function withPurchases(
  held: CloudEntitlement,
  purchases: readonly Purchase[],
): CloudEntitlement {
  const byId = new Map(held.grants.map(grant => [grant.purchaseId, grant]));
  for (const { purchaseId, source, payment } of purchases) {
    if (payment === 'paid') {
      byId.set(purchaseId, { purchaseId, source });
    } else if (payment === 'refunded') {
      byId.delete(purchaseId);
    }
  }
  const grants = [...byId.values()];
  const chief = grants.find(({ source }) => source === 'purchase') ?? grants[0];
  return { ...held, grants, premium: !!chief, source: chief?.source ?? null };
}

/**
 * The app drops Premium when it hears "refunded", so it hears that only if the account
 * is left with no other purchase.
 */
export function answerFor(
  purchases: readonly Purchase[],
  { source }: CloudEntitlement,
): PurchaseAnswer {
  const best = bestOf(purchases.map(({ payment }) => payment));
  if (best === 'free') {
    return { premium: false, reason: 'unverified' };
  }
  if (source) {
    return { premium: true, source };
  }
  return { premium: false, reason: best === 'pending' ? best : 'refunded' };
}

/** The earliest start wins, so neither a new phone nor a fast clock lengthens the preview. */
export function withPreview(
  held: CloudEntitlement,
  startedAt: number,
  now: number,
) {
  const start = Math.min(held.previewStartedAt ?? now, startedAt, now);
  return {
    ...held,
    previewStartedAt: start,
    previewEndsAt: start + PREVIEW_MS,
  };
}
