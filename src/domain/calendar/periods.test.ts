import fc from 'fast-check';
import { eachDay, monthIn, monthRange, weekdayOf } from '../days';
import {
  dayAtPoint,
  monthShape,
  periodAround,
  periodsOn,
  periodTitle,
} from './periods';

test.each([
  ['2027-01-31', 'month', 1, '2027-02-28'],
  ['2027-01-15', 'month', -1, '2026-12-15'],
  ['2027-03-27', 'week', 1, '2027-04-03'],
  ['2028-03-01', 'day', -1, '2028-02-29'],
])('from %s, turning the %s by %d gives %s', (day, view, count, turned) => {
  expect(periodsOn(day, view, count)).toBe(turned);
});

test.each([
  ['2027-09-10', 'month', 'September 2027', 'Sep 2027'],
  ['2027-03-10', 'week', '8 – 14 March', '8 – 14 Mar'],
  ['2027-09-22', 'week', '20 – 26 Sep', '20 – 26 Sep'],
  ['2027-03-30', 'week', '29 Mar – 4 Apr', '29 Mar – 4 Apr'],
  ['2027-03-10', 'day', 'Wed 10 Mar', 'Wed 10 Mar'],
])('%s by %s is titled %s, or %s', (day, view, title, brief) => {
  const period = periodAround(day, view, 1);
  expect(periodTitle(period, view, false)).toBe(title);
  expect(periodTitle(period, view, true)).toBe(brief);
});

test.each([
  ['2027-02', 1, 4],
  ['2027-02', 0, 5],
  ['2027-05', 1, 6],
])('%s with weeks from day %d has %d rows', (month, weekStart, rows) => {
  expect(monthShape(month, weekStart).rows).toBe(rows);
});

test('the grid holds each day once, under its own weekday', () => {
  const between = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      between(2000, 2100),
      between(1, 12),
      between(0, 6),
      (year, number, weekStart) => {
        const month = monthIn(year, number);
        const { rows } = monthShape(month, weekStart);
        const found = [];
        for (let row = -1; row <= rows; row++) {
          for (let column = -1; column <= 7; column++) {
            const day = dayAtPoint(
              month,
              weekStart,
              (column + 0.5) / 7,
              (row + 0.5) / rows,
            );
            if (day) {
              expect(weekdayOf(day)).toBe((weekStart + column) % 7);
              found.push(day);
            }
          }
        }
        expect(found).toEqual(eachDay(monthRange(month)));
      },
    ),
    { seed: 1 },
  );
});
