import { withVerdicts } from '../../domain/premium/entitlement';
import {
  distinctPurchases,
  isCheckDue,
  isPending,
  isSettled,
} from '../../domain/premium/receipts';
import type { StorePurchase, Verdict } from '../../types/premium';
import { oneAtATime } from '../oneAtATime';
import { selectUser } from '../selectors/account';
import { selectEntitlement, selectIsPremium } from '../selectors/premium';
import { checkEnded } from '../slices/premium';
import { toastShown } from '../slices/toast';
import type { ListenerKit } from '../state';
import { acceptVerified } from '../thunks/premium';

/** `news` are purchases that the store has just reported: they are always sent. */
export type CheckReceipts = (news?: StorePurchase[]) => Promise<Verdict[]>;

/** Has the store account's purchases verified, delivers them, and only then finishes them. */
export function receiptChecker(
  { dispatch, getState, services: { billing, verifier } }: ListenerKit,
  secure: () => Promise<boolean>,
): CheckReceipts {
  if (!billing || !verifier) {
    return async () => [];
  }
  const reported: StorePurchase[] = [];
  let verdicts: Verdict[] = [];

  const verdictOn = (purchase: StorePurchase) =>
    verifier.verify(purchase.receipt).then(
      answer => [{ purchase, answer }],
      () => [],
    );

  function deliver(asked: StorePurchase[], uid?: string) {
    const wasPremium = selectIsPremium(getState());
    const isAnswered = verdicts.length === asked.length;
    const isWhole = isAnswered && !verdicts.some(isPending);
    dispatch(
      acceptVerified({
        ...withVerdicts(selectEntitlement(getState()), verdicts),
        checked: isWhole
          ? { at: Date.now(), ids: asked.map(({ id }) => id), uid }
          : undefined,
      }),
    );
    if (wasPremium) {
      return;
    }
    if (!selectIsPremium(getState())) {
      dispatch(checkEnded(isAnswered ? null : 'unconfirmed'));
    } else if (!getState().premium.errand) {
      dispatch(toastShown('Premium is now on'));
    }
  }

  const pass = oneAtATime(async () => {
    const owned = await billing.status().catch(() => []);
    await secure();
    const entitlement = selectEntitlement(getState());
    const uid = selectUser(getState())?.uid;
    const news = reported.splice(0);
    const purchases = distinctPurchases([
      ...(entitlement.bought ? [entitlement.bought.purchase] : []),
      ...owned,
      ...news,
    ]);
    const isDue =
      news.length > 0 || isCheckDue(entitlement, purchases, uid, Date.now());
    if (purchases.length === 0 || !isDue) {
      return;
    }
    verdicts = (await Promise.all(purchases.map(verdictOn))).flat();
    deliver(purchases, uid);
    if (await secure()) {
      await Promise.allSettled(
        verdicts.filter(isSettled).map(one => billing.finish(one.purchase.id)),
      );
    }
  });

  return async (news = []) => {
    reported.push(...news);
    await pass();
    return verdicts;
  };
}
