import { PREMIUM_PRODUCT_ID } from '../../types/callables';
import { billingOver, deviceBilling } from './billing';

function signed(
  transactionId,
  productId = PREMIUM_PRODUCT_ID,
  purchasedAt = 1,
) {
  return { transactionId, productId, purchasedAt, jws: `jws-${transactionId}` };
}

function purchase(id) {
  return { id, receipt: { store: 'apple', signedTransaction: `jws-${id}` } };
}

test('a phone without the StoreKit module has no billing', () => {
  expect(deviceBilling).toBeUndefined();
});

test.each([
  [{ pending: false, transaction: signed('7') }, purchase('7')],
  [{ pending: true }, 'pending'],
  [{ pending: false }, 'cancelled'],
])(
  "the store's answer %j is passed on, unfinished",
  async (answer, outcome) => {
    const native = { purchase: jest.fn(async () => answer), finish: jest.fn() };
    expect(await billingOver(native).purchase()).toEqual(outcome);
    expect(native.purchase).toHaveBeenCalledWith(PREMIUM_PRODUCT_ID);
    expect(native.finish).not.toHaveBeenCalled();
  },
);

test('a product that is not on sale has no price', async () => {
  expect(await billingOver({ price: async () => {} }).price()).toBeNull();
});

test('the newest purchase of each product is listed, and only Restore prompts', async () => {
  const syncAccount = jest.fn(async () => true);
  const billing = billingOver({
    syncAccount,
    transactions: async () => [
      signed('3', 'monthly', 30),
      signed('4', PREMIUM_PRODUCT_ID, 40),
      signed('1', 'monthly', 10),
    ],
  });
  expect(await billing.status()).toEqual([purchase('3'), purchase('4')]);
  expect(syncAccount).not.toHaveBeenCalled();
  expect(await billing.restore()).toEqual([purchase('3'), purchase('4')]);
  syncAccount.mockResolvedValue(false);
  expect(await billing.restore()).toBe('cancelled');
});

test('a purchase that was waiting at launch reaches the listener', () => {
  const heard = [];
  let emit;
  billingOver({
    onTransaction: listener => (emit = listener),
    watchTransactions: () => emit(signed('9')),
  }).onPurchase(bought => heard.push(bought));
  expect(heard).toEqual([purchase('9')]);
});
