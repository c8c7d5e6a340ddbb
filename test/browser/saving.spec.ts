import storeV1 from '../fixtures/store-v1.json';
import { aBill, easterPay } from '../support/money';
import { aShift } from '../support/records';
import {
  button,
  expect,
  expectAccessible,
  heading,
  openApp,
  openTab,
  tap,
  test,
} from './support';
import { inStorage } from './support/storage';

test('with the storage full, the user is told, and Retry saves the edit', async ({
  page,
}) => {
  await openApp(page, {
    changes: [
      easterPay,
      aBill('Gym', '2027-03-11'),
      aBill('Rent', '2027-03-12'),
    ],
  });
  const realTransaction = await page.evaluateHandle(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return transaction;
  });
  await tap(page, 'Mark Gym paid');
  await tap(page.getByRole('alert'), 'Dismiss');
  await expect(page.getByRole('alert')).toBeHidden();
  await tap(page, 'Mark Rent paid');
  await expect(page.getByRole('alert')).toContainText('aren’t saved yet');
  await expect(page.getByText('Rent marked paid')).toBeHidden();
  await expectAccessible(page);

  await realTransaction.evaluate(transaction => {
    IDBDatabase.prototype.transaction = transaction;
    const buttons = [...document.querySelectorAll('button')];
    buttons.find(each => each.textContent === 'Retry').click();
  });
  await expect(page.getByText('Rent marked paid')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await page.reload();
  await expect(heading(page, '£0.00 due before payday')).toBeVisible();
});

test('a damaged month is named and kept, and the rest opens', async ({
  page,
}) => {
  const april = 'page/shifts/me/2027-04';
  await openApp(page, {
    changes: [aShift('2027-03-10'), aShift('2027-04-10')],
  });
  await inStorage(page, 'put', '[{"id":', april);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('shifts in April 2027');
  await expect(page.getByText('Ward A · Early')).toBeVisible();
  expect(await inStorage(page, 'get', april)).toBe('[{"id":');
});

// Each loss leaves other records pointing at something that is not there.
for (const [words, kinds] of Object.entries({
  people: ['people', 'accounts', 'paySchedule', 'alarmPlans'],
  bills: ['bills', 'patterns', 'knownRanges'],
  payments: ['occurrences', 'savingsPlans', 'shifts'],
})) {
  test(`the main screens open without ${kinds.join(', ')}`, async ({
    page,
  }) => {
    await openApp(page);
    await page.goto('/seed.html');
    for (const [key, text] of Object.entries(storeV1)) {
      const isLost = kinds.includes(key.split('/')[1]);
      await inStorage(page, 'put', isLost ? text.slice(0, 20) : text, key);
    }
    await page.goto('/');
    await tap(page.getByRole('alert').filter({ hasText: words }), 'Dismiss');
    for (const [tab, screen] of [
      ['Today', /^Paid notices/],
      ['Calendar', /^Share my rota/],
      ['Money', /^Bills calendar/],
      ['Money', /^(Current account|Unassigned)/],
      ['Settings', /^People/],
      ['Settings', /^Alarms/],
    ] as const) {
      await openTab(page, tab);
      await button(page, screen).first().click();
      await tap(page, /^(Back|Close)$/);
    }
    await expect(heading(page, 'Settings')).toBeVisible();
  });
}

test('data from a newer version asks for an update', async ({ page }) => {
  await openApp(page, { changes: [aShift('2027-03-10')] });
  await inStorage(page, 'put', '2', 'format');
  const before = await inStorage(page, 'getAll');
  await page.reload();
  await expect(page.getByText('Update Rotapenny to carry on')).toBeVisible();
  await expectAccessible(page);
  expect(await inStorage(page, 'getAll')).toEqual(before);
});

test('storage that is slow and then fails says so, and opens on another try', async ({
  page,
}) => {
  await openApp(page, { changes: [aShift('2027-03-10')] });
  await page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...given) {
      if (localStorage.getItem('mended')) {
        return transaction.apply(this, given);
      }
      throw new DOMException('Lost', 'UnknownError');
    };
    // The first opening is not heard of until the test sends `answer`.
    const { open } = IDBFactory.prototype;
    IDBFactory.prototype.open = function (...given) {
      const request = open.apply(this, given);
      request.addEventListener(
        'success',
        event => event.stopImmediatePropagation(),
        { once: true },
      );
      window.addEventListener('answer', () =>
        request.dispatchEvent(new Event('success')),
      );
      IDBFactory.prototype.open = open;
      return request;
    };
  });
  await page.reload();
  await expect(page.getByLabel('Opening Rotapenny')).toBeVisible();
  await expectAccessible(page);

  await page.evaluate(() => window.dispatchEvent(new Event('answer')));
  await expect(heading(page, 'Your data couldn’t be opened')).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(() => localStorage.setItem('mended', 'yes'));
  await tap(page, 'Try again');
  await expect(page.getByText('Ward A · Early')).toBeVisible();
});
