import {
  clockTime,
  distanceInWords,
  keepDaysWhole,
  longDayWithYear,
  rangeTitle,
  shortDay,
} from './dayWords';
import { listed, ordinal } from './words';

test('a day reads the same in every time zone', () => {
  expect(longDayWithYear('2027-01-15')).toBe('Friday 15 January 2027');
  expect(shortDay('2027-01-15', '2027-06-01')).toBe('Fri 15 Jan');
  expect(shortDay('2027-01-15', '2026-12-01')).toBe('Fri 15 Jan 2027');
  expect(rangeTitle({ from: '2027-03-29', to: '2027-04-04' })).toBe(
    '29 Mar – 4 Apr',
  );
});

test.each([
  ['Was due Mon 8 Mar', 'Was due Mon_8_Mar'],
  ['29 Mar – 4 Apr 2028', '29_Mar – 4_Apr 2028'],
  ['Flat 2 Market Street', 'Flat 2 Market Street'],
])('no line breaks inside a date in "%s"', (text, joined) => {
  expect(keepDaysWhole(text).replaceAll('\u00a0', '_')).toBe(joined);
});

test.each([
  ['2027-03-07', '3 days ago'],
  ['2027-03-09', 'yesterday'],
  ['2027-03-10', 'today'],
  ['2027-03-11', 'tomorrow'],
  ['2027-03-22', 'in 12 days'],
])('on 10 March, %s is "%s"', (day, words) => {
  expect(distanceInWords(day, '2027-03-10')).toBe(words);
});

test.each([
  ['00:05', '12:05am'],
  ['12:00', '12:00pm'],
  ['19:30', '7:30pm'],
])('%s on the 12-hour clock is %s', (time, words) => {
  expect(clockTime(time, 12)).toBe(words);
});

test('days of the month take their endings', () => {
  expect(listed([1, 2, 11, 13, 23, 30].map(ordinal))).toBe(
    '1st, 2nd, 11th, 13th, 23rd and 30th',
  );
});
