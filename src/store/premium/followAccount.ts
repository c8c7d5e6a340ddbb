import { isAnyOf } from '@reduxjs/toolkit';
import { forUser, withAccount } from '../../domain/premium/entitlement';
import { oneAtATime } from '../oneAtATime';
import { selectUser } from '../selectors/account';
import { selectEntitlement } from '../selectors/premium';
import { userChanged } from '../slices/account';
import { entitlementChanged, keychainRead } from '../slices/premium';
import { foregrounded } from '../slices/surroundings';
import type { ListenerKit } from '../state';
import { acceptVerified } from '../thunks/premium';

/** Follows the signed-in account's entitlement, and tells the server of an earlier preview. */
export function followAccount({
  listen,
  dispatch,
  getState,
  services: { cloud },
}: ListenerKit) {
  if (!cloud) {
    return;
  }
  const entitlement = () => selectEntitlement(getState());
  /** `previewStartedAt` is absent until the server is heard, and Infinity if it has none. */
  let session: { uid?: string; previewStartedAt?: number } = {};
  let stopWatching: (() => void) | undefined;

  const reportPreview = oneAtATime(async () => {
    const account = session;
    const startedAt = entitlement().previewStartedAt ?? Infinity;
    if (startedAt < (account.previewStartedAt ?? -Infinity)) {
      // After a failure, the next open tries again.
      const answer = await cloud
        .call('startPreview', { startedAt })
        .catch(() => account);
      account.previewStartedAt = answer.previewStartedAt;
    }
  });

  const watch = (uid: string) =>
    cloud.watchEntitlement(uid, held => {
      if (session.uid === uid) {
        session.previewStartedAt = held?.previewStartedAt ?? Infinity;
        const next = withAccount(entitlement(), uid, held);
        // The document also goes when the account is deleted, which is no refund.
        dispatch(held ? acceptVerified(next) : entitlementChanged(next));
      }
    });

  listen({
    matcher: isAnyOf(userChanged, keychainRead),
    effect: () => {
      const user = selectUser(getState());
      const uid = user?.uid;
      if (session.uid !== uid) {
        stopWatching?.();
        session = { uid };
        stopWatching = uid ? watch(uid) : undefined;
      }
      if (user !== undefined) {
        dispatch(entitlementChanged(forUser(entitlement(), uid)));
      }
    },
  });
  listen({
    matcher: isAnyOf(entitlementChanged, foregrounded),
    effect: reportPreview,
  });
}
