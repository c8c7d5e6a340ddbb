import { sampleLife } from '../../dev/sample/life';
import { button, openCalendar, radio } from './shiftSteps';
import { expect, expectAccessible, openApp, test } from './support';

test.use({ viewport: { width: 1180, height: 820 }, colorScheme: 'dark' });

test('a full Today, the calendar and their sheets are accessible on a dark tablet', async ({
  page,
}) => {
  await openApp(page, { changes: sampleLife('2027-03-10') });
  await expectAccessible(page);
  await openCalendar(page);
  await expectAccessible(page);
  await button(page, 'March 2027').click();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await radio(page, 'Day').click();
  await expectAccessible(page);
  await button(page, 'Add').click();
  await expectAccessible(page);
});

test('a toast keeps clear of the tab bar only where there is one, and a question outlasts a resize', async ({
  page,
}) => {
  const bottomOf = async target => {
    const { y, height } = await target.boundingBox();
    return y + height;
  };
  const toast = page.getByRole('status');
  await openApp(page, { changes: sampleLife('2027-03-10') });
  await button(page, 'Mark Water paid').click();
  const add = await button(page, 'Add').boundingBox();
  expect(await bottomOf(toast)).toBeLessThan(add.y);
  await button(page, /^Electricity/).click();
  await expect.poll(() => bottomOf(toast)).toBeGreaterThan(800);

  await button(page, 'Edit bill').click();
  await button(page, 'Delete bill').click();
  await page.setViewportSize({ width: 820, height: 560 });
  await button(page, /^Delete and keep history/).click();
  await expect(toast).toContainText('Electricity');
});
