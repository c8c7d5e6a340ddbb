import { isAnyOf } from '@reduxjs/toolkit';
import { userChanged } from '../slices/account';
import { errandEnded } from '../slices/premium';
import { openRequested } from '../slices/saving';
import { foregrounded } from '../slices/surroundings';
import type { ListenerKit } from '../state';
import { receiptChecker } from './checkReceipts';
import { followAccount } from './followAccount';
import { keepInKeychain } from './keepInKeychain';
import { runErrand } from './runErrand';

/**
 * Keeps the entitlement in step with the keychain, the store and the account.
 * The pass that it returns reads the keychain and waits for no network.
 */
export function keepEntitled(kit: ListenerKit) {
  const { listen, dispatch, getState, services } = kit;
  const { billing } = services;
  const secure = keepInKeychain(kit);
  const check = receiptChecker(kit, secure);

  followAccount(kit);
  billing?.onPurchase(purchase => check([purchase]));
  listen({
    matcher: isAnyOf(openRequested, foregrounded, userChanged),
    effect: async () => {
      await secure();
      await check();
    },
  });
  listen({
    predicate: (_, state, previous) =>
      state.premium.errand !== previous.premium.errand,
    effect: async () => {
      const { errand } = getState().premium;
      if (errand && billing) {
        dispatch(errandEnded(await runErrand(errand, billing, check)));
      }
    },
  });
  return secure;
}
