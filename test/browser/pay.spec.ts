import { put } from '../../src/domain/records/changes';
import { ONLY } from '../../src/types/records/kind';
import { choose } from './moneySteps';
import {
  expect,
  expectAccessible,
  openApp,
  openTab,
  tap,
  test,
} from './support';

const paydays = page => page.getByRole('button', { name: /\. Move$/ });

async function openPaySchedule(page) {
  await openTab(page, 'Settings');
  await tap(page, 'Pay schedule');
}

test('acceptance 2: pay on the 31st comes on the last day of February', async ({
  page,
}) => {
  await openApp(page, { now: '2027-01-10T09:00' });
  await openPaySchedule(page);
  await choose(page, 'Monthly');
  await tap(page, 'Day of the month');
  await expectAccessible(page);
  await choose(page, '31st');
  await tap(page, 'Save payday');
  await tap(page, 'Monthly on the 31st');
  await expect(paydays(page)).toContainText([
    'Sunday 31 January',
    'Sunday 28 February',
    'Wednesday 31 March',
    'Friday 30 April',
  ]);
});

test('the preview says why a payday moves', async ({ page }) => {
  await openApp(page);
  await openPaySchedule(page);
  await choose(page, 'Every four weeks');
  await choose(page, '26 Mar');
  await choose(page, 'Paid before');
  await tap(page, 'Bank holidays');
  await choose(page, 'England and Wales');
  await expect(paydays(page)).toContainText([
    /Thursday 25 March.*early for Good Friday/,
    'Friday 23 April',
  ]);
  await expectAccessible(page);

  await choose(page, 'Fortnightly');
  await tap(page, 'Save payday');
  await expect(page.getByRole('alert')).toHaveText('Choose your next payday');
});

test('one payday can be moved by hand, and put back', async ({ page }) => {
  const monthly = put('paySchedule', {
    id: ONLY,
    frequency: 'monthly',
    anchorDate: '2027-01-28',
    weekendRule: 'none',
  });
  await openApp(page, { now: '2027-12-01T09:00', changes: [monthly] });
  await openPaySchedule(page);
  await tap(page, 'Tuesday 28 December');
  await expectAccessible(page);
  await page.getByLabel('Pay arrives on').fill('2027-12-17');
  await tap(page, 'Move payday');
  await tap(page, 'Save payday');
  await expect(page.getByText('Monthly on the 28th')).toBeVisible();

  await page.reload();
  await openPaySchedule(page);
  await expect(paydays(page)).toContainText([
    /Friday 17 December.*moved from Tue\s28\sDec/,
    'Friday 28 January 2028',
  ]);
  await tap(page, 'Friday 17 December');
  await tap(page, 'Put back to Tue 28 Dec');
  await expect(paydays(page).first()).toContainText('Tuesday 28 December');
});
