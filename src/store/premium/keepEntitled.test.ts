import { aPurchase, BOUGHT } from '../../../test/support/premium';
import { launchStore } from '../../../test/support/services';
import { aShop, GENUINE, refused } from '../../../test/support/shop';
import { DAY_MS, MINUTE_MS } from '../../domain/days';
import {
  selectAlarmsAllowedUntil,
  selectCanBuy,
  selectEntitlementRead,
  selectPremiumSource,
  selectPreview,
} from '../selectors/premium';
import { errandBegan } from '../slices/premium';
import {
  foregrounded,
  readSurroundings,
  surroundingsRead,
} from '../slices/surroundings';
import { beginPreview } from '../thunks/premium';

const NOW = Date.parse('2027-03-10T09:00Z');
const WEEK_ON = Date.parse('2027-03-17T09:00Z');
const OUTAGE = new Error('unavailable');

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

function clockAt(now) {
  jest.setSystemTime(now);
  return surroundingsRead(readSurroundings({ conventions: () => ({}) }));
}

describe('buying', () => {
  test('works signed out, once for a double tap, and lasts', async () => {
    const shop = aShop();
    await shop.launch();
    shop.store.dispatch(errandBegan('buy'));
    await shop.act(errandBegan('buy'));
    expect(shop.billing.purchase).toHaveBeenCalledTimes(1);
    expect(shop.billing.finish.mock.calls).toEqual([['premium']]);

    await shop.launch();
    expect(shop.read(selectPremiumSource)).toBe('purchase');
    expect(shop.verifier.verify.mock.calls).toEqual([[aPurchase().receipt]]);
  });

  test.each([
    ['pending', async () => 'pending'],
    ['cancelled', async () => 'cancelled'],
    ['buyFailed', () => Promise.reject(OUTAGE)],
  ])('%s changes and sends nothing', async (hitch, purchase) => {
    const shop = aShop();
    shop.billing.purchase.mockImplementation(purchase);
    await shop.launch();
    await shop.act(errandBegan('buy'));
    expect([shop.isPremium(), shop.hitch()]).toEqual([false, hitch]);
    expect(shop.verifier.verify).not.toHaveBeenCalled();
  });

  test('a purchase approved later is delivered', async () => {
    const shop = aShop();
    shop.billing.purchase.mockResolvedValue('pending');
    await shop.launch();
    await shop.act(errandBegan('buy'));
    await shop.storeReports(aPurchase());
    expect([shop.isPremium(), shop.hitch()]).toEqual([true, null]);
    expect(shop.billing.finish).toHaveBeenCalledWith('premium');
  });

  test.each([
    ['unconfirmed', () => Promise.reject(OUTAGE)],
    ['pending', async () => refused('pending')],
  ])('%s stays unfinished until the next open', async (hitch, verify) => {
    const shop = aShop();
    shop.verifier.verify.mockImplementationOnce(verify);
    await shop.launch();
    await shop.act(errandBegan('buy'));
    expect([shop.isPremium(), shop.hitch()]).toEqual([false, hitch]);
    expect(shop.billing.finish).not.toHaveBeenCalled();

    await shop.launch();
    expect(shop.isPremium()).toBe(true);
    expect(shop.billing.finish).toHaveBeenCalledWith('premium');
  });

  test('a receipt that is not genuine gives nothing', async () => {
    const shop = aShop();
    shop.verifier.verify.mockResolvedValue(refused('unverified'));
    await shop.launch();
    await shop.act(errandBegan('buy'));
    expect([shop.isPremium(), shop.hitch()]).toEqual([false, 'unverified']);
    expect(shop.billing.finish).not.toHaveBeenCalled();
  });

  test('is not finished while the keychain cannot hold it', async () => {
    const shop = aShop();
    await shop.launch();
    shop.keychain.locked = true;
    await shop.act(errandBegan('buy'));
    expect(shop.isPremium()).toBe(true);
    expect(shop.billing.finish).not.toHaveBeenCalled();

    shop.keychain.locked = false;
    await shop.act(foregrounded());
    expect(JSON.parse(shop.keychain.text)).toMatchObject(BOUGHT);
  });

  test('needs both a store and a verifier', async () => {
    const { billing, verifier } = aShop();
    const stores = await Promise.all(
      [{ billing }, { verifier }, { billing, verifier }].map(launchStore),
    );
    expect(stores.map(store => selectCanBuy(store.getState()))).toEqual([
      false,
      false,
      true,
    ]);
  });
});

describe('restoring', () => {
  const LEGACY = { premium: true, source: 'legacy' };

  test.each([
    ['a purchase', [GENUINE], 'purchase', null],
    ['a paid subscription', [LEGACY], 'legacy', null],
    [
      'one of each, one refunded',
      [LEGACY, refused('refunded')],
      'legacy',
      null,
    ],
    ['a trial alone', [refused('unverified')], undefined, 'notQualified'],
    ['a refund', [refused('refunded')], undefined, 'refunded'],
    ['nothing', [], undefined, 'nothingToRestore'],
  ])('%s', async (_, answers, source, hitch) => {
    const shop = aShop();
    await shop.launch();
    shop.owned = answers.map((answer, place) => {
      shop.verifier.verify.mockResolvedValueOnce(answer);
      return aPurchase(`${place}`);
    });
    await shop.act(errandBegan('restore'));
    expect(shop.read(selectPremiumSource)).toBe(source);
    expect(shop.hitch()).toBe(hitch);
  });

  test.each([
    ['restoreFailed', () => Promise.reject(OUTAGE)],
    [null, async () => 'cancelled'],
  ])('without the store’s list it says %s', async (hitch, restore) => {
    const shop = aShop();
    shop.billing.restore.mockImplementation(restore);
    await shop.launch();
    await shop.act(errandBegan('restore'));
    expect(shop.read(state => state.premium)).toMatchObject({
      errand: null,
      hitch,
    });
  });

  test('a new phone finds the purchase without prompting', async () => {
    const shop = aShop();
    shop.owned = [aPurchase()];
    await shop.launch();
    expect(shop.isPremium()).toBe(true);
    expect(shop.billing.restore).not.toHaveBeenCalled();
  });
});

describe('the last known Premium', () => {
  test.each([
    ['an outage', () => Promise.reject(OUTAGE), true],
    ['a call that never ends', () => new Promise(() => {}), true],
    ['an unverified receipt', async () => refused('unverified'), true],
    ['a pending answer', async () => refused('pending'), true],
    ['a refund', async () => refused('refunded'), false],
  ])('after %s', async (_, verify, holds) => {
    const shop = aShop(BOUGHT);
    shop.verifier.verify.mockImplementation(verify);
    await shop.launch();
    expect(shop.verifier.verify).toHaveBeenCalledTimes(1);
    expect(shop.isPremium()).toBe(holds);
    expect('bought' in JSON.parse(shop.keychain.text)).toBe(holds);
  });

  test('outlives the refund of some other purchase', async () => {
    const shop = aShop(BOUGHT);
    shop.owned = [aPurchase('other')];
    shop.verifier.verify
      .mockRejectedValueOnce(OUTAGE)
      .mockResolvedValueOnce(refused('refunded'));
    await shop.launch();
    expect(shop.isPremium()).toBe(true);
  });

  test('is checked once a day', async () => {
    const shop = aShop(BOUGHT);
    await shop.launch();
    await shop.act(foregrounded());
    expect(shop.verifier.verify).toHaveBeenCalledTimes(1);
    jest.setSystemTime(NOW + DAY_MS);
    await shop.act(foregrounded());
    expect(shop.verifier.verify).toHaveBeenCalledTimes(2);
  });

  test('is neither assumed absent nor overwritten while the keychain is locked', async () => {
    const shop = aShop({ ...BOUGHT, previewStartedAt: 5 });
    shop.keychain.locked = true;
    await shop.launch();
    await shop.act(beginPreview());
    expect(shop.read(selectEntitlementRead)).toBe(false);

    shop.keychain.locked = false;
    await shop.act(foregrounded());
    expect(shop.isPremium()).toBe(true);
    expect(shop.read(selectPreview).startedAt).toBe(5);
  });

  test('comes back from the store after damage to the keychain', async () => {
    const shop = aShop();
    shop.keychain.text = '{"bought":';
    shop.owned = [aPurchase()];
    await shop.launch();
    expect(JSON.parse(shop.keychain.text)).toMatchObject(BOUGHT);
  });
});

describe('the preview', () => {
  test('runs seven days from the first alarm, and only once', async () => {
    const shop = aShop();
    await shop.launch();
    expect(shop.read(selectPreview)).toEqual({ stage: 'unused' });
    expect(shop.read(selectAlarmsAllowedUntil, NOW)).toBe(WEEK_ON);

    await shop.act(beginPreview());
    const running = shop.read(selectPreview);
    expect(running).toEqual({
      stage: 'running',
      startedAt: NOW,
      endsAt: WEEK_ON,
    });
    await shop.act(clockAt(WEEK_ON - MINUTE_MS));
    expect(shop.read(selectPreview)).toBe(running);
    await shop.act(clockAt(WEEK_ON));
    expect(shop.read(selectPreview).stage).toBe('ended');

    await shop.launch();
    await shop.act(beginPreview());
    expect(shop.read(selectAlarmsAllowedUntil, Date.now())).toBe(WEEK_ON);
  });

  test('is no longer for having begun with the clock set ahead', async () => {
    const shop = aShop({ previewStartedAt: NOW + 365 * DAY_MS });
    await shop.launch();
    await shop.act(beginPreview());
    expect(shop.read(selectAlarmsAllowedUntil, NOW)).toBe(WEEK_ON);
  });

  test('is not used up by someone with Premium', async () => {
    const shop = aShop(BOUGHT);
    await shop.launch();
    await shop.act(beginPreview());
    expect(shop.read(selectPreview)).toEqual({ stage: 'unused' });
    expect(shop.read(selectAlarmsAllowedUntil, NOW)).toBe(Infinity);
  });

  test('is not among the records, so no backup or sync carries it', async () => {
    const store = await launchStore();
    const { records } = store.getState();
    store.dispatch(beginPreview());
    expect(store.getState().records).toBe(records);
  });
});
