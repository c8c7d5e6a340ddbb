import { NO_RECORDS } from '../records/tables';
import { afterClockCheck, measured, trueTime } from './clock';

const HOUR = 3_600_000;
const YEAR = 8760 * HOUR;
const EDIT = 50 * YEAR;
const [LAST_CHECK, NOW] = [EDIT - HOUR, EDIT + HOUR];

test.each([
  ['went fast before the edit', EDIT + YEAR, -YEAR, EDIT],
  ['went slow before the edit', EDIT - YEAR, YEAR, EDIT],
  ['went fast after the edit', EDIT, -YEAR, EDIT],
  ['went slow after the edit', EDIT, YEAR, EDIT],
  ['was fast and has been put right', EDIT + YEAR, 0, NOW],
  ['was slow and has been put right', EDIT - YEAR, 0, LAST_CHECK],
])('an edit’s time when the clock %s', (_, stamp, error, expected) => {
  expect(trueTime(stamp, error, LAST_CHECK, NOW)).toBe(expected);
});

test('a slow answer does not disturb a clock that is right', () => {
  const reading = { server: NOW, askedAt: NOW - 100, answeredAt: NOW + 9000 };
  expect(measured(reading, 0).clockOffset).toBe(0);
  expect(measured(reading, YEAR).clockOffset).toBe(-9000);
});

test.each([
  ['went slow before it', EDIT - YEAR, YEAR],
  ['went fast before it', EDIT + YEAR, -YEAR],
  ['lost a few minutes after it', EDIT, HOUR / 4],
])('a restore replaces no later edit if the clock %s', (_, at, error) => {
  const since = { checkedAt: LAST_CHECK };
  const link = { ...since, clockOffset: 0, restore: { ...since, at } };
  const shown = NOW - error;
  const reading = { server: NOW, askedAt: shown, answeredAt: shown };
  const [{ record }] = afterClockCheck(NO_RECORDS, link, reading);
  expect(record.restore.at).toBe(EDIT);
});
