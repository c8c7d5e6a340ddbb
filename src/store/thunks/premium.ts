import type { Entitlement } from '../../types/premium';
import { selectEntitlement, selectIsPremium } from '../selectors/premium';
import { checkEnded, entitlementChanged } from '../slices/premium';
import { toastShown } from '../slices/toast';
import type { Thunk } from '../state';

/** After an alarm is confirmed. Only a free user's first one starts the preview. */
export function beginPreview(): Thunk {
  return (dispatch, getState) => {
    const entitlement = selectEntitlement(getState());
    if (
      !selectIsPremium(getState()) &&
      entitlement.previewStartedAt === undefined
    ) {
      dispatch(
        entitlementChanged({ ...entitlement, previewStartedAt: Date.now() }),
      );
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
