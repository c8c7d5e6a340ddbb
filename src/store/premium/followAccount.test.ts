import { BOUGHT } from '../../../test/support/premium';
import { aShop, GENUINE } from '../../../test/support/shop';
import {
  selectPremiumLeavesWithAccount,
  selectPreview,
} from '../selectors/premium';
import { errandBegan } from '../slices/premium';
import { foregrounded } from '../slices/surroundings';
import { beginPreview } from '../thunks/premium';

const FREE = { premium: false, source: null };
const FROM_ACCOUNT = { account: { source: 'purchase', uid: 'mine' } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('someone who never buys or signs in sends nothing', async () => {
  const shop = aShop();
  await shop.launch();
  await shop.signOut();
  await shop.act(beginPreview());
  await shop.act(foregrounded());
  await shop.act(errandBegan('restore'));
  expect(shop.verifier.verify).not.toHaveBeenCalled();
  expect(shop.cloud.call).not.toHaveBeenCalled();
  expect(shop.cloud.watchEntitlement).not.toHaveBeenCalled();
});

test('a purchase made signed out is sent again at sign-in, once', async () => {
  const shop = aShop();
  await shop.launch();
  await shop.act(errandBegan('buy'));
  await shop.signIn('mine');
  await shop.act(foregrounded());
  expect(shop.verifier.verify).toHaveBeenCalledTimes(2);
});

test('an account’s Premium holds on a device that never bought, offline too', async () => {
  const shop = aShop();
  await shop.launch();
  await shop.signIn('mine');
  await shop.accountHolds(GENUINE);
  expect(shop.read(selectPremiumLeavesWithAccount)).toBe(true);

  await shop.launch();
  expect(shop.isPremium()).toBe(true);
  await shop.signIn('mine');
  expect(shop.isPremium()).toBe(true);
});

describe.each([
  ['signing out', shop => shop.signOut()],
  ['signing in as someone else', shop => shop.signIn('theirs')],
  ['the account losing it', shop => shop.accountHolds(FREE)],
])('%s', (_, happen) => {
  test.each([
    ['ends the account’s Premium', FROM_ACCOUNT, false],
    ['leaves this device’s purchase', { ...FROM_ACCOUNT, ...BOUGHT }, true],
  ])('%s', async (__, entitlement, holds) => {
    const shop = aShop(entitlement);
    await shop.launch();
    await shop.signIn('mine');
    await happen(shop);
    expect(shop.isPremium()).toBe(holds);
  });
});

test.each([
  ['a refund on another device is explained', FREE, 'refunded'],
  ['a deleted account is not called a refund', null, null],
])('%s', async (_, held, hitch) => {
  const shop = aShop(FROM_ACCOUNT);
  await shop.launch();
  await shop.signIn('mine');
  await shop.accountHolds(held);
  expect([shop.isPremium(), shop.hitch()]).toEqual([false, hitch]);
});

test('a sign-out known before the keychain is read still counts', async () => {
  const shop = aShop(FROM_ACCOUNT);
  shop.keychain.locked = true;
  await shop.launch();
  await shop.signOut();
  shop.keychain.locked = false;
  await shop.act(foregrounded());
  expect(shop.isPremium()).toBe(false);
});

test('a late answer about the last account is ignored', async () => {
  const shop = aShop();
  await shop.launch();
  await shop.signIn('mine');
  await shop.signOut();
  await shop.accountHolds(GENUINE);
  expect(shop.isPremium()).toBe(false);
});

test.each([
  [100, null, 100, true],
  [100, 200, 100, true],
  [100, 100, 100, false],
  [200, 100, 100, false],
  [undefined, 100, 100, false],
  [undefined, null, undefined, false],
])(
  'a preview from %s here and %s on the account starts at %s',
  async (here, there, startedAt, isSent) => {
    const shop = aShop({ previewStartedAt: here });
    await shop.launch();
    await shop.signIn('mine');
    await shop.accountHolds({ ...FREE, previewStartedAt: there });
    await shop.act(foregrounded());
    expect(shop.read(selectPreview).startedAt).toBe(startedAt);
    expect(shop.cloud.call.mock.calls).toEqual(
      isSent ? [['startPreview', { startedAt }]] : [],
    );
  },
);

test('a preview that the server missed runs, and is sent at the next open', async () => {
  const shop = aShop();
  shop.cloud.call.mockRejectedValueOnce(new Error('unavailable'));
  await shop.launch();
  await shop.signIn('mine');
  await shop.accountHolds(null);
  await shop.act(beginPreview());
  expect(shop.read(selectPreview).stage).toBe('running');
  await shop.act(foregrounded());
  await shop.act(foregrounded());
  expect(shop.cloud.call).toHaveBeenCalledTimes(2);
});
