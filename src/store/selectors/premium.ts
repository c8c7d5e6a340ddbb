import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { premiumSource } from '../../domain/premium/entitlement';
import { previewAt, previewEnd } from '../../domain/premium/preview';
import type { RootState } from '../state';
import { selectMinute } from './surroundings';

export const selectEntitlement = (state: RootState) =>
  state.premium.entitlement;

export const selectPremiumSource = (state: RootState) =>
  premiumSource(selectEntitlement(state));

export const selectIsPremium = (state: RootState) =>
  !!selectPremiumSource(state);

/** Until then nobody can be taken for a free user: no alarm is cancelled and no ad shown. */
export const selectEntitlementRead = (state: RootState) =>
  state.premium.isRead || selectIsPremium(state);

export const selectCanBuy = (state: RootState) => state.premium.canBuy;

/** Signing out would end Premium on this device. */
export const selectPremiumLeavesWithAccount = (state: RootState) =>
  selectIsPremium(state) && !selectEntitlement(state).bought;

const selectPreviewStart = (state: RootState) =>
  selectEntitlement(state).previewStartedAt;

export const selectPreview = createSelector(
  [selectPreviewStart, selectMinute],
  previewAt,
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

/** An unused preview would start now. */
export function selectAlarmsAllowedUntil(
  state: RootState,
  now: number,
): number {
  return selectIsPremium(state)
    ? Infinity
    : previewEnd(selectPreviewStart(state) ?? now);
}
