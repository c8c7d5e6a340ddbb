import { createAction, createReducer } from '@reduxjs/toolkit';
import { joined, premiumSource } from '../../domain/premium/entitlement';
import type { Services } from '../../services';
import type { Entitlement, Errand, Hitch } from '../../types/premium';

interface PremiumState {
  entitlement: Entitlement;
  /** The keychain has answered. */
  isRead: boolean;
  /** There is a store to buy from, and a server to verify with. */
  canBuy: boolean;
  errand: Errand | null;
  hitch: Hitch | null;
}

export const keychainRead = createAction<Entitlement>('premium/keychainRead');
export const entitlementChanged = createAction<Entitlement>('premium/changed');
export const errandBegan = createAction<Errand>('premium/errandBegan');
export const errandEnded = createAction<Hitch | null>('premium/errandEnded');
/** A check of receipts has ended, whether or not the user asked for it. */
export const checkEnded = createAction<Hitch | null>('premium/checkEnded');
export const hitchSeen = createAction('premium/hitchSeen');

/** Money may be on its way, so these are shown until they are resolved. */
const LASTING: readonly (Hitch | null)[] = ['pending', 'unconfirmed'];

export function premiumReducer({ billing, verifier }: Services) {
  const initial: PremiumState = {
    entitlement: {},
    isRead: false,
    canBuy: !!billing && !!verifier,
    errand: null,
    hitch: null,
  };
  return createReducer(initial, builder => {
    builder
      .addCase(keychainRead, (premium, { payload: kept }) => {
        premium.isRead = true;
        premium.entitlement = joined(kept, premium.entitlement);
      })
      .addCase(entitlementChanged, (premium, { payload }) => {
        premium.entitlement = payload;
        premium.hitch = premiumSource(payload) ? null : premium.hitch;
      })
      .addCase(errandBegan, (premium, { payload }) => {
        premium.errand ??= payload;
        premium.hitch = null;
      })
      .addCase(errandEnded, (premium, { payload }) => {
        premium.errand = null;
        premium.hitch = premiumSource(premium.entitlement) ? null : payload;
      })
      .addCase(checkEnded, (premium, { payload }) => {
        if (!premium.errand && (payload || premium.hitch === 'unconfirmed')) {
          premium.hitch = payload;
        }
      })
      .addCase(hitchSeen, premium => {
        premium.hitch = LASTING.includes(premium.hitch) ? premium.hitch : null;
      });
  });
}
