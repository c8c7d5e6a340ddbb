import {
  applied,
  aShift,
  early,
  leave,
  night,
} from '../../../test/support/records';
import { put } from '../records/changes';
import { rotaIn } from '../shifts/rota';
import { briefTime } from './cellWords';
import { dayEntries } from './dayEntries';
import { rotaDays } from './rotaDays';
import { totalsInWords } from './captionWords';

const week = { from: '2027-06-07', to: '2027-06-13' };
const sister = { id: 'sister', name: 'Sister' };
const shared = put('knownRanges', { id: 'k', personId: 'sister', ...week });
const hidden = { dutyName: 'Night', type: 'night', midnights: 1 };
const twoDays = { ...night, start: '08:00', midnights: 2 };

function lines(changes, day, person = null) {
  const rota = rotaIn(applied(changes), person?.id ?? null);
  return dayEntries({ person, rota }, day, 24).map(({ title, detail, note }) =>
    [title, detail, note].filter(Boolean).join(': '),
  );
}

function totals(changes, personId = null) {
  return totalsInWords(rotaDays(rotaIn(applied(changes), personId), week));
}

test.each([
  ['2027-05-31', 'ICU · Night: 08:00 – 08:00 two days later'],
  ['2027-06-01', 'ICU, from Monday: Still working all day'],
  ['2027-06-02', 'ICU, from Monday: Still working until 08:00'],
  ['2027-06-03', 'My rota: Free all day'],
])('on %s a 48-hour duty over a month end reads "%s"', (day, line) => {
  expect(lines([aShift('2027-05-31', twoDays)], day)).toEqual([line]);
});

test('a finish at midnight leaves the next day free', () => {
  const late = { ...early, start: '16:00', end: '00:00' };
  expect(lines([aShift('2027-06-07', late)], '2027-06-08')).toEqual([
    'My rota: Free all day',
  ]);
});

test.each([
  ['2027-06-12', ['Sister: Free all day']],
  ['2027-06-13', ['Sister: Night · Times not shared']],
  [
    '2027-06-14',
    [
      'Sister: Still working until the morning',
      'Sister: Rest of the day not shared',
    ],
  ],
  ['2027-06-15', ['Sister: Not shared']],
])('around the end of a shared week, %s reads %j', (day, expected) => {
  const changes = [shared, aShift('2027-06-13', hidden, 'sister')];
  expect(lines(changes, day, sister)).toEqual(expected);
});

test('a shift that starts before last night ends says so', () => {
  const changes = [aShift('2027-06-07', night), aShift('2027-06-08', early)];
  expect(lines(changes, '2027-06-08')).toEqual([
    'ICU, from Monday: Still working until 08:00',
    'Ward A · Early: 07:00 – 15:00: Overlaps ICU on Mon 7 Jun',
  ]);
});

test('totals count each shift where it starts, and leave out leave', () => {
  expect(
    totals([
      aShift('2027-06-06', night),
      aShift('2027-06-08', early),
      aShift('2027-06-09', leave),
      aShift('2027-06-13', night),
    ]),
  ).toBe('2 shifts · 20 hours 30 minutes');
});

test('days that an earlier shift runs into are not said to have no shifts', () => {
  expect(totals([aShift('2027-06-06', twoDays)])).toBe('No shift starts');
});

test('totals claim no hours that were not shared', () => {
  const untimed = aShift('2027-06-08', hidden, 'sister');
  const timed = aShift('2027-06-10', early, 'sister');
  expect(totals([], 'sister')).toBe('Not shared');
  expect(totals([shared], 'sister')).toBe('No shifts');
  expect(totals([shared, untimed], 'sister')).toBe('1 shift');
  expect(totals([shared, untimed, timed], 'sister')).toBe(
    '2 shifts · at least 8 hours',
  );
});

test.each([
  ['22:30', 24, '22:30'],
  ['22:30', 12, '10:30p'],
  ['07:00', 12, '7am'],
  ['00:00', 12, '12am'],
])('a cell shows %s on the %d-hour clock as %s', (time, clock, shown) => {
  expect(briefTime(time, clock)).toBe(shown);
});
