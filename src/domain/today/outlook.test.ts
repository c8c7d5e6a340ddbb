import {
  applied,
  aShift,
  early,
  leave,
  night,
} from '../../../test/support/records';
import { drop, put } from '../records/changes';
import { rotaIn } from '../shifts/rota';
import { outlookOf } from './outlook';
import { stageInWords } from './outlookWords';

const monday = '2027-03-15';
const late = { ...early, dutyName: 'Bar', start: '17:00', end: '00:00' };

function seenAt(time, ...changes) {
  return outlookOf(rotaIn(applied(changes), null), monday, time).map(
    entry => `${entry.shift.dutyName}: ${stageInWords(entry, monday)}`,
  );
}

function everyOtherDay(templateShift, startDate, endDate) {
  return put('patterns', {
    id: 'p',
    personId: null,
    cycleDays: 2,
    startOffset: 0,
    startDate,
    endDate,
    duties: [{ key: 'a', mask: [false, true], templateShift }],
  });
}

test('Sunday’s night is still running at 01:55, and gone once it ends', () => {
  const sunday = aShift('2027-03-14', {
    ...night,
    start: '18:00',
    end: '06:00',
  });
  const tonight = aShift(monday, night);
  expect(seenAt('01:55', sunday, tonight)).toEqual([
    'ICU: Still running',
    'ICU: Later today',
  ]);
  expect(seenAt('06:00', sunday, tonight)).toEqual(['ICU: Later today']);
});

test('a 48-hour duty runs on, and a finish at midnight does not', () => {
  const long = aShift('2027-03-13', { ...night, start: '08:00', midnights: 2 });
  expect(seenAt('07:59', long)).toEqual(['ICU: Still running']);
  expect(seenAt('00:00', aShift('2027-03-14', late))).toEqual([]);
});

test.each([
  ['06:59', ['Ward A: Later today', 'Bar: Later today']],
  ['07:00', ['Ward A: On now', 'Bar: Later today']],
  ['15:00', ['Bar: Later today', 'Ward A: Finished']],
  ['23:59', ['Bar: On now', 'Ward A: Finished', 'ICU: Tomorrow']],
])('at %s the most pressing of several shifts leads', (time, shown) => {
  expect(
    seenAt(
      time,
      aShift(monday, late),
      aShift(monday),
      aShift('2027-03-16', night),
    ),
  ).toEqual(shown);
});

test('a day off is followed by the next working shift', () => {
  expect(
    seenAt(
      '09:00',
      aShift(monday, leave),
      aShift('2027-03-16', leave),
      aShift('2027-04-01'),
    ),
  ).toEqual(['Leave: Today', 'Ward A: Thu 1 Apr · in 17 days']);
});

test('the next shift can come from a pattern that starts next year', () => {
  expect(seenAt('09:00', everyOtherDay(early, '2028-01-31'))).toEqual([
    'Ward A: Tue 1 Feb 2028 · in 323 days',
  ]);
});

test.each([
  ['another person’s shift', aShift(monday, early, 'partner')],
  ['a deleted shift', drop('shifts', aShift('2027-03-20').record)],
  [
    'a pattern that has ended',
    everyOtherDay(early, '2027-01-01', '2027-03-10'),
  ],
  ['an endless pattern of days off', everyOtherDay(leave, '2027-04-01')],
])('%s is not my next shift', (_, change) => {
  expect(seenAt('09:00', change)).toEqual([]);
});
