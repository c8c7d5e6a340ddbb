import { call, shop } from './support/callables';
import { entitlementOf } from './support/serverData';
import { closeApps, signedInApp, signedOutApp } from './support/users';

const DAY = 24 * 60 * 60 * 1000;

afterEach(closeApps);

const start = (user, startedAt) => call(user, 'startPreview', { startedAt });

test('the earliest start wins, and the preview ends seven days later', async () => {
  const user = await signedInApp();
  const first = Date.now() - 5 * DAY;
  await Promise.all([2, 0, 1].map(days => start(user, first + days * DAY)));

  const dates = { previewStartedAt: first, previewEndsAt: first + 7 * DAY };
  expect(await start(user, Date.now())).toEqual(dates);
  expect(await entitlementOf(user)).toMatchObject({ ...dates, premium: false });
});

test('a clock a year fast starts the preview now', async () => {
  const user = await signedInApp();
  const before = Date.now();
  const { previewStartedAt } = await start(user, before + 365 * DAY);
  expect(previewStartedAt).toBeGreaterThanOrEqual(before);
  expect(previewStartedAt).toBeLessThanOrEqual(Date.now());
});

test('the preview leaves Premium alone, and a refund gives no second preview', async () => {
  const user = await signedInApp();
  const { id, receipt } = await shop.sell({
    store: 'apple',
    payments: ['paid'],
  });
  await call(user, 'verifyPurchase', receipt);
  const dates = await start(user, Date.now() - 30 * DAY);
  expect(await entitlementOf(user)).toMatchObject({ ...dates, premium: true });

  await shop.change(id, { payments: ['refunded'] });
  await call(user, 'verifyPurchase', receipt);
  expect(await entitlementOf(user)).toMatchObject({ ...dates, premium: false });
});

test('it needs a signed-in user and a time', async () => {
  await expect(start(signedOutApp(), Date.now())).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
  await expect(start(await signedInApp(), 'today')).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});
