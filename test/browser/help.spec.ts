import { version } from '../../package.json';
import {
  expect,
  expectAccessible,
  heading,
  openApp,
  openTab,
  tap,
  test,
} from './support';

test('each help guide leads to the screen that it explains', async ({
  page,
}) => {
  await openApp(page);
  for (const [guide, link, screen] of [
    [/^Shifts/, 'Add a shift', 'New shift'],
    [/^Patterns/, 'Add a pattern', 'New pattern'],
    [/^People and sharing/, 'Open People', 'People'],
    [/^Paydays and totals/, 'Open Money', 'Money'],
    [/^Savings/, 'Open Money', 'Money'],
    [/^Alarms/, 'Open Alarms', 'Alarms'],
    [/^Sync/, 'Open Account', 'Account'],
    [/^Backup/, 'Open Backup', 'Backup'],
  ]) {
    await openTab(page, 'Settings');
    await tap(page, /^Help guides/);
    await tap(page, guide);
    await tap(page, link);
    await expect(heading(page, screen)).toBeVisible();
    await expect(page.locator('[role="tablist"]')).toHaveCount(1);
    await page.reload();
  }
});

test('About gives the version, and it and the guides are accessible', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await tap(page, /^About/);
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^Back$/);
  await tap(page, /^Help guides/);
  await expectAccessible(page);
  await tap(page, /^Shifts/);
  await expectAccessible(page);
});
