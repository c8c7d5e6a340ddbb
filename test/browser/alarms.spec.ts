import { aPlan, startingAt } from '../support/alarms';
import { aShift, night } from '../support/records';
import { button, expect, expectAccessible, openApp, test } from './support';
import { setStandIns } from './support/standIns';

const toggle = page => page.getByRole('switch', { name: 'Automatic alarms' });

async function openAlarms(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Alarms/).click();
}

test('acceptance 8: a 09:00 shift with wake offset 90 is confirmed for 07:30, and the preview ends 7 days later', async ({
  page,
}) => {
  await openApp(page, {
    changes: [
      aPlan('early', { wakeMin: 45 }),
      aShift('2027-03-11', startingAt('09:00')),
      aShift('2027-03-18', night),
    ],
  });
  await openAlarms(page);
  await button(page, 'Early shifts').click();
  await page.getByRole('textbox', { name: 'Wake up' }).fill('90');
  await button(page, 'Save plan').click();
  await expect(button(page, 'Free preview for 7 days')).toBeVisible();

  await toggle(page).click();
  await expect(toggle(page)).toBeChecked();
  await expect(
    button(page, 'Confirmed, Thu 11 Mar, Wake up 07:30, for Ward A at 09:00'),
  ).toBeVisible();
  await expect(button(page, 'Preview ends Wed 17 Mar at 09:00')).toContainText(
    'ICU on Thu 18 Mar at 19:30',
  );
  await expect(toggle(page)).toContainText('Set until Wed 17 Mar at 09:00');
  await expect(button(page, 'No alarm, Thu 18 Mar')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(
    button(page, 'Next alarm tomorrow 07:30 · Wake up'),
  ).toBeVisible();

  await page.clock.fastForward(7 * 24 * 3_600_000 + 120_000);
  await button(page, 'No alarm set for tomorrow').click();
  await expect(toggle(page)).not.toBeChecked();
  await button(page, 'Your preview has ended').click();
  await expect(
    page.getByRole('heading', { name: 'Premium' }).first(),
  ).toBeVisible();

  await button(page, /^(Back|Close)$/).click();
  await setStandIns(page, { owns: 'premium' });
  await expect(button(page, 'Confirmed, Thu 18 Mar')).toBeVisible();
  await expect(toggle(page)).toContainText('Set until the end of Tue 30 Mar');
});

test('acceptance 9: denying permission reverts the toggle and shows the banner', async ({
  page,
}) => {
  await openApp(page, { changes: [aShift('2027-03-11')] });
  await setStandIns(page, { alarms: 'denies' });
  await openAlarms(page);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await toggle(page).click();
  const banner = page.getByRole('alert');
  await expect(banner).toContainText('Alarms need your permission');
  await expect(button(page, 'Open Settings')).toBeVisible();
  await expect(toggle(page)).not.toBeChecked();
  await expect(button(page, 'Free preview for 7 days')).toBeVisible();
  await expectAccessible(page);

  await setStandIns(page, { alarms: 'allows' });
  await expect(toggle(page)).toBeChecked();
  await expect(button(page, 'Confirmed, Thu 11 Mar')).toBeVisible();
});

test('an alarm that the device refuses is never shown as set', async ({
  page,
}) => {
  await openApp(page, { changes: [aShift('2027-03-11')] });
  await setStandIns(page, { alarms: 'refuses' });
  await button(page, 'No alarm set for tomorrow').click();
  await toggle(page).click();
  await expect(page.getByRole('alert')).toContainText('3 alarms are not set');
  await expect(button(page, 'No alarm, Thu 11 Mar')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, 'No alarm set for tomorrow')).toBeVisible();
  await expectAccessible(page);
});

test('a full device with notifications off warns of both', async ({ page }) => {
  await openApp(page, { changes: [aShift('2027-03-11')] });
  await setStandIns(page, { alarmRoom: 'two', notifications: 'off' });
  await openAlarms(page);
  await toggle(page).click();
  await expect(page.getByRole('note')).toContainText([
    'Open Rotapenny before Thu 11 Mar at 06:30',
    'Notifications are off',
  ]);
  await expect(button(page, 'Partly set, Thu 11 Mar')).toBeVisible();
  await expectAccessible(page);
});

test('a plan takes hours and minutes, and is not saved with text that it cannot read', async ({
  page,
}) => {
  const offset = name => page.getByRole('textbox', { name });
  await openApp(page);
  await openAlarms(page);
  await button(page, 'Day shifts').click();
  await offset('Wake up').fill('20');
  await expect(page.getByRole('note')).toContainText(
    '“Wake up” comes after “Get ready”',
  );
  await offset('Wake up').fill('1.45');
  await offset('Get ready').fill('75 min');
  await button(page, 'Save plan').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Use a whole number from 0 to 600',
  );
  await expect(offset('Wake up')).toHaveValue('1.45');
  await offset('Wake up').clear();
  await offset('Wake up').pressSequentially('1:45');
  await button(page, 'Save plan').click();
  await expect(button(page, 'Day shifts')).toContainText(
    'Wake 105, ready 75, leave 30 min before',
  );
});

test('a device that cannot buy says so before the preview starts', async ({
  page,
}) => {
  await openApp(page);
  await setStandIns(page, { store: 'none' });
  await page.reload();
  await openAlarms(page);
  await expect(page.getByText('Buying Premium is not available')).toHaveText(
    /alarms will stop after the 7 days/,
  );
  await expectAccessible(page);
});

test('an unsupported device has no toggle, and still plans on the timeline, Today and the day sheet', async ({
  page,
}) => {
  await openApp(page, { changes: [aShift('2027-03-12', startingAt('00:30'))] });
  await setStandIns(page, { alarms: 'unsupported' });
  await button(page, 'Planned for Fri 12 Mar').click();
  await expect(page.getByText('This device can’t set alarms')).toBeVisible();
  await expect(toggle(page)).toHaveCount(0);

  await button(page, 'Early shifts').click();
  await page.getByRole('switch', { name: 'Get ready' }).click();
  await button(page, 'Decrease Leave by').click();
  await expect(page.getByRole('listitem')).toHaveText([
    /Wake up\s*23:00\s*day before/,
    /Leave by\s*00:05/,
    /Start\s*00:30/,
  ]);
  await expectAccessible(page);
  await button(page, 'Save plan').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Planned for')).toContainText(
    'Wake 23:00 the day before · Leave 00:05',
  );

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await button(page, /^Friday 12 March 2027/).click();
  await expect(
    button(page, 'Wake up 23:00 the day before, Leave by 00:05'),
  ).toBeVisible();
});
