import { sampleLife } from '../../dev/sample/life';
import { fridayPay, insurance } from '../support/savings';
import { choose, openMoney, startBill } from './moneySteps';
import {
  button,
  doubleTap,
  expect,
  expectAccessible,
  field,
  heading,
  openApp,
  openTab,
  tap,
  test,
} from './support';

const expectHeading = (page, name) => expect(heading(page, name)).toBeVisible();
const expectReached = (page, sum) =>
  expectHeading(page, `${sum} of £600.00 put aside`);

async function openPlan(page) {
  await openTab(page, 'Money');
  await tap(page, /^Car insurance.* · due/);
}

async function setAmount(page, row, label, amount) {
  await tap(page, row);
  await field(page, label).fill(amount);
  await expectAccessible(page);
  await tap(page, 'Save amount');
}

test('acceptance 5: 600.00 due in ten weeks of weekly pay is ten steps of 60.00', async ({
  page,
}) => {
  await openApp(page, { changes: [fridayPay] });
  await startBill(page, 'Car insurance', '600', '2027-05-19');
  await choose(page, 'Yearly');
  await page.getByRole('switch', { name: 'Help me save' }).click();
  await expect(page.getByText('10 paydays, £60.00 each')).toBeVisible();
  await tap(page, 'Save bill');

  await openPlan(page);
  await tap(page, 'Show 2 more');
  await expect(button(page, /^Tick /)).toHaveCount(10);
  await expect(button(page, /^Tick £60.00/)).toHaveCount(10);
  await expectAccessible(page);
});

test('acceptance 6: with 100.00 saved, the remaining steps total 500.00', async ({
  page,
}) => {
  await openApp(page, { changes: [fridayPay, insurance()] });
  await openPlan(page);
  await setAmount(page, /^Saved so far/, 'Saved amount', '100');
  await expect(page.getByText('10 left · £500.00')).toBeVisible();

  await page.reload();
  await openPlan(page);
  await tap(page, 'Show 2 more');
  await expect(button(page, /^Tick £50.00/)).toHaveCount(10);
});

test('a step is ticked from Today, and contributions are checked, added and removed', async ({
  page,
}) => {
  await openApp(page, { changes: [fridayPay, insurance()] });
  await tap(page, /^Put aside £60.00/);
  await tap(page, 'Tick £60.00 for Fri 12 Mar');
  await expectReached(page, '£60.00');
  await tap(page, 'Undo');
  await expectReached(page, '£0.00');

  await tap(page, 'Add contribution');
  await field(page, 'Amount').fill('1.200');
  await field(page, 'Date').fill('2027-03-11');
  await tap(page, 'Save contribution');
  await expect(page.getByText(/could mean two things/)).toBeVisible();
  await expect(page.getByText('Choose today or an earlier day')).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('1.200');
  await expectAccessible(page);
  await field(page, 'Amount').fill('40');
  await field(page, 'Date').fill('0027-03-08');
  await expect(page.getByRole('alert')).toHaveText(
    'Choose a date from Thu 1 Jan 1970 to Thu 31 Dec 2099',
  );
  await field(page, 'Date').fill('2027-03-08');
  expect(await doubleTap(button(page, 'Save contribution'))).toHaveLength(1);
  await expectReached(page, '£40.00');

  await tap(page, 'Remove £40.00, Contribution');
  await expectAccessible(page);
  await tap(page, /^Remove$/);
  await expectReached(page, '£0.00');
});

test('savings leave the total whole, and what is left over goes to the renewal', async ({
  page,
}) => {
  await openApp(page, {
    changes: [fridayPay, insurance({ firstDue: '2027-03-11' })],
  });
  await openPlan(page);
  await expect(
    page.getByText('Due before next payday — pay in full'),
  ).toBeVisible();
  await setAmount(page, /^Carry-over/, 'Earlier savings', '650');
  await expect(page.getByText('Fully saved', { exact: true })).toBeVisible();
  await tap(page, 'Back');
  await expectHeading(page, '£600.00 due before payday');

  await tap(page, 'Mark Car insurance paid');
  await tap(page, /^Car insurance.* of £600.00/);
  await tap(page, 'Carry it over');
  await expectReached(page, '£50.00');
  await expect(button(page, 'Carry it over')).toHaveCount(0);
  await tap(page, 'Previous due date');
  await expectReached(page, '£600.00');
  await setAmount(page, /^Move to renewal/, 'Amount to carry over', '80');
  await expectReached(page, '£570.00');
});

test('a bill with savings is deleted only after a question, and Undo brings them back', async ({
  page,
}) => {
  await openApp(page, { changes: [fridayPay, insurance()] });
  await openPlan(page);
  await setAmount(page, /^Saved so far/, 'Saved amount', '240');
  await tap(page, 'Back');
  await tap(page, /^Car insurance Yearly/);
  await tap(page, 'Edit bill');
  await tap(page, 'Delete bill');
  await expectAccessible(page);
  await tap(page, 'Delete with its savings');
  await expect(page.getByText('No bills yet')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, '£240.00 of £600.00')).toBeVisible();
});

test('the bill editor moves on with Enter, and warns that another currency leaves savings uncounted', async ({
  page,
}) => {
  await openApp(page, { changes: sampleLife('2027-03-10') });
  await openMoney(page);
  await tap(page, /^Car insurance.*Yearly/);
  await tap(page, 'Edit bill');
  await field(page, 'Name').press('Enter');
  await expect(field(page, 'Amount')).toBeFocused();
  await tap(page, /^Currency/);
  await page.getByRole('radio', { name: 'EUR' }).click();
  await expect(page.getByText('Savings in GBP are kept')).toBeVisible();
});
