import { sampleLife } from '../../dev/sample/life';
import { button, openCalendar, radio } from './shiftSteps';
import { expectAccessible, openApp, test } from './support';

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
