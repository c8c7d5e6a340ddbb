import { selectIsPremium } from '../../src/store/selectors/premium';
import { userChanged } from '../../src/store/slices/account';
import { aPurchase, memoryKeychain } from './premium';
import { launchStore, settled } from './services';

export const GENUINE = { premium: true, source: 'purchase' };

export const refused = reason => ({ premium: false, reason });

/** A store that sells and a server that agrees, until a test says otherwise. */
export function aShop(entitlement?: object) {
  const services = {
    keychain: memoryKeychain(entitlement),
    billing: {
      purchase: jest.fn(async () => {
        shop.owned = [aPurchase()];
        return aPurchase();
      }),
      restore: jest.fn(async () => shop.owned),
      status: async () => shop.owned,
      finish: jest.fn(async () => {}),
      onPurchase: jest.fn(),
    },
    verifier: { verify: jest.fn(async () => GENUINE) },
    cloud: {
      call: jest.fn(async (_, { startedAt }) => ({
        previewStartedAt: startedAt,
      })),
      watchEntitlement: jest.fn(() => () => {}),
      watchSession() {},
    },
  };
  const shop = {
    ...services,
    owned: [],
    store: undefined,
    async launch() {
      shop.store = await launchStore(services);
      await settled();
    },
    async act(action) {
      shop.store.dispatch(action);
      await settled();
    },
    read: (selector, ...more) => selector(shop.store.getState(), ...more),
    isPremium: () => shop.read(selectIsPremium),
    hitch: () => shop.read(state => state.premium.hitch),
    signIn: uid => shop.act(userChanged({ uid, provider: 'google' })),
    signOut: () => shop.act(userChanged(null)),
    storeReports: purchase =>
      services.billing.onPurchase.mock.lastCall[0](purchase),
    async accountHolds(held) {
      services.cloud.watchEntitlement.mock.lastCall[1](held);
      await settled();
    },
  };
  return shop;
}
