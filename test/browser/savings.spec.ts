import { fridayPay, insurance } from '../support/savings';
import { expect, expectAccessible, openApp, test } from './support';

const button = (page, name) => page.getByRole('button', { name });
const press = (page, name) => button(page, name).click();
const field = (page, name) => page.getByLabel(name, { exact: true });
const openMoney = page => page.getByRole('tab', { name: 'Money' }).click();
const expectHeading = (page, name) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
const expectReached = (page, sum) =>
  expectHeading(page, `${sum} of £600.00 put aside`);

async function openPlan(page) {
  await openMoney(page);
  await press(page, /^Car insurance.* · due/);
}

async function setAmount(page, row, label, amount) {
  await press(page, row);
  await field(page, label).fill(amount);
  await press(page, 'Save amount');
}

test('acceptance 5: 600.00 due in ten weeks of weekly pay is ten steps of 60.00', async ({
  page,
}) => {
  await openApp(page, { changes: [fridayPay] });
  await press(page, 'Add bill');
  await field(page, 'Name').fill('Car insurance');
  await field(page, 'Amount').fill('600');
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await field(page, 'First due date').fill('2027-05-19');
  await page.getByRole('switch', { name: 'Help me save' }).click();
  await expect(page.getByText('10 paydays, £60.00 each')).toBeVisible();
  await press(page, 'Save bill');

  await openPlan(page);
  await press(page, 'Show 2 more');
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
  await press(page, 'Show 2 more');
  await expect(button(page, /^Tick £50.00/)).toHaveCount(10);
});

test('a step is ticked from Today, and contributions are checked, added and removed', async ({
  page,
}) => {
  await openApp(page, { changes: [fridayPay, insurance()] });
  await press(page, /^Put aside £60.00/);
  await press(page, 'Tick £60.00 for Fri 12 Mar');
  await expectReached(page, '£60.00');
  await press(page, 'Undo');
  await expectReached(page, '£0.00');

  await press(page, 'Add contribution');
  await field(page, 'Amount').fill('1.200');
  await field(page, 'Date').fill('2027-03-11');
  await press(page, 'Save contribution');
  await expect(page.getByText(/could mean two things/)).toBeVisible();
  await expect(page.getByText('Choose today or an earlier day')).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('1.200');
  await field(page, 'Amount').fill('40');
  await field(page, 'Date').fill('2027-03-08');
  await button(page, 'Save contribution').dblclick();
  await expectReached(page, '£40.00');

  await press(page, 'Remove £40.00, Contribution');
  await press(page, /^Remove$/);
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
  await press(page, 'Back');
  await expectHeading(page, '£600.00 due before payday');

  await press(page, 'Mark Car insurance paid');
  await press(page, /^Car insurance.* of £600.00/);
  await press(page, 'Carry it over');
  await expectReached(page, '£50.00');
  await expect(button(page, 'Carry it over')).toHaveCount(0);
  await press(page, 'Previous due date');
  await expectReached(page, '£600.00');
});
