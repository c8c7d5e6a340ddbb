import { readEntitlement } from '../../domain/premium/entitlement';
import { oneAtATime } from '../oneAtATime';
import { selectEntitlement } from '../selectors/premium';
import { entitlementChanged, keychainRead } from '../slices/premium';
import type { ListenerKit } from '../state';

/**
 * Reads the entitlement once, then writes each change. The function that it
 * returns catches up, and says whether the keychain now holds what the app does.
 */
export function keepInKeychain({
  listen,
  dispatch,
  getState,
  services: { keychain },
}: ListenerKit) {
  let kept: string | undefined;
  const current = () => JSON.stringify(selectEntitlement(getState()));

  const pass = oneAtATime(async () => {
    if (kept === undefined) {
      const entitlement = readEntitlement(await keychain.read());
      kept = JSON.stringify(entitlement);
      dispatch(keychainRead(entitlement));
    }
    const text = current();
    if (text !== kept) {
      await keychain.write(text);
      kept = text;
    }
  });
  const secure = () =>
    pass().then(
      () => true,
      () => false,
    );

  listen({
    actionCreator: entitlementChanged,
    effect: async () => {
      await secure();
    },
  });
  return secure;
}
