import { withPreviewStart } from '../../domain/premium/preview';
import type { Entitlement } from '../../types/premium';
import { selectEntitlement, selectIsPremium } from '../selectors/premium';
import { checkEnded, entitlementChanged } from '../slices/premium';
import { toastShown } from '../slices/toast';
import type { Thunk } from '../state';

/**
 * After an alarm is confirmed. Only a free user's first one starts the preview,
 * but a start in the future, from a clock that was set ahead, becomes now.
 */
export function beginPreview(): Thunk {
  return (dispatch, getState) => {
    const entitlement = selectEntitlement(getState());
    const begun = withPreviewStart(entitlement, Date.now());
    if (!selectIsPremium(getState()) && begun !== entitlement) {
      dispatch(entitlementChanged(begun));
    }
  };
}

/** Takes the server's word. It withdraws Premium only for a refund, which the user is told. */
export function acceptVerified(entitlement: Entitlement): Thunk {
  return (dispatch, getState) => {
    const wasPremium = selectIsPremium(getState());
    dispatch(entitlementChanged(entitlement));
    if (wasPremium && !selectIsPremium(getState())) {
      dispatch(toastShown('Premium was refunded, so it has ended'));
      dispatch(checkEnded('refunded'));
    }
  };
}
