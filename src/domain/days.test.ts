import fc from 'fast-check';
import {
  addDays,
  addMonths,
  dayAt,
  dayIn,
  daysBetween,
  eachDay,
  instantOf,
  timeAt,
  weekRange,
} from './days';
import { weekStartIn } from './weekStart';

const anyDay = fc
  .integer({ min: 0, max: 20_000 })
  .map(count => addDays('2000-01-01', count));

test.each([
  ['2027-03-27', 2, '2027-03-29'],
  ['2027-10-30', 2, '2027-11-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %i days is %s', (day, count, expected) => {
  expect(addDays(day, count)).toBe(expected);
  expect(daysBetween(day, expected)).toBe(count);
});

test.each([
  [1, '2027-02-28'],
  [13, '2028-02-29'],
  [-2, '2026-11-30'],
])('the 31st, %i months from January 2027, is %s', (count, expected) => {
  expect(dayIn(addMonths('2027-01', count), 31)).toBe(expected);
});

test.each([
  ['GB', '2027-03-08', '2027-03-14'],
  ['US', '2027-03-14', '2027-03-20'],
  ['EG', '2027-03-13', '2027-03-19'],
])('in %s, Sunday 14 March is in the week %s to %s', (country, from, to) => {
  expect(weekRange('2027-03-14', weekStartIn(country))).toEqual({ from, to });
});

test('a range lists each of its days once, and a backward range none', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -70, max: 70 }), (from, span) => {
      expect(eachDay({ from, to: addDays(from, span) })).toEqual(
        Array.from({ length: span + 1 }, (_, count) => addDays(from, count)),
      );
    }),
    { seed: 1 },
  );
});

test('a day and a time come back unchanged from the device’s clock', () => {
  fc.assert(
    fc.property(
      anyDay,
      fc.constantFrom('00:00', '12:00', '23:59'),
      (day, time) => {
        const instant = instantOf(day, time);
        expect([dayAt(instant), timeAt(instant)]).toEqual([day, time]);
      },
    ),
    { seed: 2 },
  );
});
