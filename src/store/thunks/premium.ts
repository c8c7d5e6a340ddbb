import { selectEntitlement, selectIsPremium } from '../selectors/premium';
import { entitlementChanged } from '../slices/premium';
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
