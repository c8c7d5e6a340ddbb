import type {
  Entitlement,
  Errand,
  Hitch,
  StorePurchase,
  Verdict,
} from '../../types/premium';
import { DAY_MS } from '../days';

/** Each purchase once. Of two copies, the later is kept. */
export function distinctPurchases(purchases: readonly StorePurchase[]) {
  return [...new Map(purchases.map(one => [one.id, one])).values()];
}

/**
 * Receipts go to the server when one is new, when an account has not had them
 * yet, and once a day while they give Premium, in case of a refund.
 */
export function isCheckDue(
  { checked, bought }: Entitlement,
  purchases: readonly StorePurchase[],
  uid: string | undefined,
  now: number,
): boolean {
  return (
    !checked ||
    purchases.some(({ id }) => !checked.ids.includes(id)) ||
    (!!uid && uid !== checked.uid) ||
    (!!bought && Math.abs(now - checked.at) >= DAY_MS)
  );
}

/** The purchase was delivered or refunded, so the store may forget it. */
export function isSettled({ answer }: Verdict): boolean {
  return answer.premium || answer.reason === 'refunded';
}

export function isPending({ answer }: Verdict): boolean {
  return !answer.premium && answer.reason === 'pending';
}

/** What to tell someone whose Buy or Restore turned up these purchases. */
export function hitchAfter(
  errand: Errand,
  purchases: readonly StorePurchase[],
  verdicts: readonly Verdict[],
): Hitch | null {
  const said = purchases.map(({ id }) => {
    const answer = verdicts.find(one => one.purchase.id === id)?.answer;
    return answer?.premium ? 'premium' : (answer?.reason ?? 'unconfirmed');
  });
  if (said.includes('premium')) {
    return null;
  }
  if (said.length === 0) {
    return 'nothingToRestore';
  }
  return (
    (['unconfirmed', 'pending', 'refunded'] as const).find(hitch =>
      said.includes(hitch),
    ) ?? (errand === 'restore' ? 'notQualified' : 'unverified')
  );
}
