import { collectionGroup, getCount } from 'firebase/firestore/lite';
import { PREMIUM_PRODUCT_ID } from '../../src/types/callables';
import { call, shop } from './support/callables';
import { entitlementOf, serverData } from './support/serverData';
import { closeApps, signedInApp, signedOutApp } from './support/users';

const BOUGHT = { premium: true, source: 'purchase' };
const SUBSCRIBED = { premium: true, source: 'legacy' };
const no = reason => ({ premium: false, reason });

let user;
beforeEach(async () => {
  user = await signedInApp();
});
afterEach(closeApps);

const verify = receipt => call(user, 'verifyPurchase', receipt);

describe.each(['apple', 'google'] as const)('from %s', store => {
  const sell = (payments, product = 'premium') =>
    shop.sell({ store, payments, product });

  test('a purchase gives the account Premium, and checking again changes nothing', async () => {
    const { receipt } = await sell(['paid']);
    expect(await verify(receipt)).toEqual(BOUGHT);
    const saved = await entitlementOf(user);
    expect(saved).toMatchObject(BOUGHT);

    expect(await verify(receipt)).toEqual(BOUGHT);
    expect(await entitlementOf(user)).toEqual(saved);
  });

  test('a refund takes Premium away, though the receipt is from before it', async () => {
    const { id, receipt } = await sell(['paid']);
    await verify(receipt);
    await shop.change(id, { payments: ['refunded'] });
    expect(await verify(receipt)).toEqual(no('refunded'));
    expect(await entitlementOf(user)).toMatchObject({
      premium: false,
      source: null,
    });
  });

  test('the refund of some other purchase leaves Premium', async () => {
    await verify((await sell(['paid'])).receipt);
    expect(await verify((await sell(['refunded'])).receipt)).toEqual(BOUGHT);
    expect(await entitlementOf(user)).toMatchObject(BOUGHT);
  });

  test('a former subscriber whose later purchase is refunded keeps Premium', async () => {
    await verify((await sell(['paid'], 'subscription')).receipt);
    const { id, receipt } = await sell(['paid']);
    expect(await verify(receipt)).toEqual(BOUGHT);
    await shop.change(id, { payments: ['refunded'] });
    expect(await verify(receipt)).toEqual(SUBSCRIBED);
  });

  test('the wrong product gives nothing, whatever the caller calls it', async () => {
    const { receipt } = await sell(['paid'], 'other');
    const renamed = { ...receipt, productId: PREMIUM_PRODUCT_ID };
    expect(await verify(receipt)).toEqual(no('unverified'));
    expect(await verify(renamed)).toEqual(no('unverified'));
    expect(await entitlementOf(user)).toBeUndefined();
  });

  test.each([
    [['trial'], no('unverified')],
    [['trial', 'refunded'], no('refunded')],
    [['paid'], SUBSCRIBED],
    [['trial', 'paid', 'refunded'], SUBSCRIBED],
  ])('a former subscription of %j gives %j', async (payments, answer) => {
    const { receipt } = await sell(payments, 'subscription');
    expect(await verify(receipt)).toEqual(answer);
    expect((await entitlementOf(user))?.source).toBe(answer.source);
  });

  test('an outage is an error, and Premium stays', async () => {
    const { id, receipt } = await sell(['paid']);
    await verify(receipt);
    await shop.change(id, { outage: true });
    await expect(verify(receipt)).rejects.toMatchObject({
      code: 'functions/unavailable',
    });
    expect(await entitlementOf(user)).toMatchObject(BOUGHT);
  });

  test('signed out, the caller gets the answer and nothing is written', async () => {
    const count = async () =>
      (await getCount(collectionGroup(serverData, 'entitlement'))).data();
    const before = await count();
    const { id, receipt } = await sell(['paid']);
    user = signedOutApp();
    expect(await verify(receipt)).toEqual(BOUGHT);
    await shop.change(id, { payments: ['refunded'] });
    expect(await verify(receipt)).toEqual(no('refunded'));
    expect(await count()).toEqual(before);
  });
});

describe('Apple', () => {
  const sell = sale =>
    shop.sell({ store: 'apple', payments: ['paid'], ...sale });

  test.each(['Production', 'LocalTesting'])(
    'a forged receipt for %s is unverified',
    async environment => {
      const { receipt } = await sell({ forged: true, signed: { environment } });
      expect(await verify(receipt)).toEqual(no('unverified'));
    },
  );

  test('an altered receipt is unverified', async () => {
    const partsOf = async sale =>
      (await sell(sale)).receipt.signedTransaction.split('.');
    const [header, , signature] = await partsOf({ product: 'other' });
    const [, premium] = await partsOf({});
    const signedTransaction = [header, premium, signature].join('.');
    expect(await verify({ store: 'apple', signedTransaction })).toEqual(
      no('unverified'),
    );
  });

  test.each([
    [{ bundleId: 'com.example.other' }, no('unverified')],
    [{ environment: 'Xcode' }, no('unverified')],
    [{ environment: 'Sandbox' }, BOUGHT],
    [{ price: 0 }, BOUGHT],
  ])('a purchase with %j gives %j', async (signed, answer) => {
    expect(await verify((await sell({ signed })).receipt)).toEqual(answer);
  });

  test('a genuine purchase that Apple does not list yet is an error, not a no', async () => {
    const customer = user.uid;
    await sell({ customer, payments: ['refunded'] });
    const again = await sell({ customer, unlisted: true });
    const notFound = await sell({ signed: { transactionId: '404' } });
    for (const { receipt } of [again, notFound]) {
      await expect(verify(receipt)).rejects.toMatchObject({
        code: 'functions/unavailable',
      });
    }
    await shop.change(again.id, { unlisted: false });
    expect(await verify(again.receipt)).toEqual(BOUGHT);
  });

  test('a subscription that a relative paid for does not count', async () => {
    const { receipt } = await sell({
      product: 'subscription',
      signed: { inAppOwnershipType: 'FAMILY_SHARED' },
    });
    expect(await verify(receipt)).toEqual(no('unverified'));
  });

  test('any receipt finds a payment on a later page of the history', async () => {
    const customer = user.uid;
    const { receipt } = await sell({ customer, payments: ['refunded'] });
    await sell({
      customer,
      product: 'subscription',
      payments: [...Array(25).fill('trial'), 'paid'],
    });
    expect(await verify(receipt)).toEqual(SUBSCRIBED);
  });
});

describe('Google', () => {
  test('a pending purchase is acknowledged, and counts, only once it is paid', async () => {
    const { id, receipt } = await shop.sell({
      store: 'google',
      payments: ['pending'],
    });
    expect(await verify({ ...receipt, orderId: undefined })).toEqual(
      no('pending'),
    );
    expect(await entitlementOf(user)).toBeUndefined();
    expect((await shop.read(id)).acknowledged).toBeUndefined();

    await shop.change(id, { payments: ['paid'] });
    expect(await verify(receipt)).toEqual(BOUGHT);
    expect((await shop.read(id)).acknowledged).toBe(true);
  });

  test('a subscription whose first payment has not arrived is pending', async () => {
    const { receipt } = await shop.sell({
      store: 'google',
      product: 'subscription',
      payments: ['pending'],
    });
    expect(await verify(receipt)).toEqual(no('pending'));
  });
});

test('junk erases nothing', async () => {
  const { receipt } = await shop.sell({ store: 'google', payments: ['paid'] });
  await verify(receipt);
  const saved = await entitlementOf(user);

  for (const junk of [
    { store: 'apple', signedTransaction: 'not a receipt' },
    { ...receipt, purchaseToken: 'not a token' },
  ]) {
    expect(await verify(junk)).toEqual(no('unverified'));
  }
  for (const malformed of [
    null,
    { store: 'apple' },
    { ...receipt, purchaseToken: 'x'.repeat(5000) },
  ]) {
    await expect(verify(malformed)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  }
  expect(await entitlementOf(user)).toEqual(saved);
});
