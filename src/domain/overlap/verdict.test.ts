import { aKnownRange, comparing } from '../../../test/support/overlap';
import {
  aPerson,
  aShift,
  early,
  leave,
  night,
} from '../../../test/support/records';
import { eachDay } from '../days';
import { hoursAllAtWork, hoursAllFree } from './hours';
import { hoursInWords } from './hoursWords';
import {
  daySentence,
  spanInWords,
  stintLabels,
  verdictReason,
} from './overlapWords';
import { dayTogether } from './verdict';

const [MON, TUE, , THU] = eachDay({ from: '2027-03-08', to: '2027-03-11' });
const timed = (start, end, midnights) => ({ ...early, start, end, midnights });
const hiddenNight = { dutyName: 'Night', type: 'night', midnights: 1 };
const theirs = (date, duty) => aShift(date, duty, 'Partner');

function together(changes, day) {
  const { party } = comparing([
    aPerson('Partner'),
    aKnownRange('Partner', MON, '2027-03-14'),
    ...changes,
  ]);
  return dayTogether(party, day);
}

test.each([
  ['blank days', [], 'free free free free'],
  ['leave', [aShift(MON, leave), theirs(TUE, leave)], 'free free free free'],
  [
    'leave beside a shift',
    [aShift(MON, leave), aShift(MON)],
    'working free free free',
  ],
  ['their night', [theirs(MON, night)], 'working off free free'],
  ['my night', [aShift(MON, night)], 'working off free free'],
  [
    'a night, then my early',
    [theirs(MON, night), aShift(TUE)],
    'working working free free',
  ],
  [
    'a night before the shared week',
    [theirs('2027-03-07', night)],
    'off free free free',
  ],
  [
    'a night with hidden times',
    [theirs(MON, hiddenNight)],
    'working off free free',
  ],
  [
    'a finish at 00:00',
    [theirs(MON, timed('16:00', '00:00', 0))],
    'working free free free',
  ],
  [
    'a finish at 00:01',
    [theirs(MON, timed('16:00', '00:01', 1))],
    'working off free free',
  ],
  [
    'a 24-hour duty',
    [theirs(MON, timed('08:00', '08:00', 1))],
    'working off free free',
  ],
  [
    'a 48-hour duty',
    [theirs(MON, timed('08:00', '08:00', 2))],
    'working working off free',
  ],
  [
    '48 hours from midnight',
    [theirs(MON, timed('00:00', '00:00', 1))],
    'working working free free',
  ],
  [
    'a duty until the next evening',
    [theirs(MON, timed('20:00', '20:00', 1))],
    'working working free free',
  ],
  [
    'a third person who shared two days',
    [
      aPerson('Sister'),
      aKnownRange('Sister', MON, TUE),
      aShift(MON, early, 'Sister'),
    ],
    'working free notShared notShared',
  ],
])('Monday to Thursday with %s', (_, changes, verdicts) => {
  const days = eachDay({ from: MON, to: THU });
  expect(days.map(day => together(changes, day).verdict).join(' ')).toBe(
    verdicts,
  );
});

test('the morning after the last shared night is not shared, not off', () => {
  const day = together([theirs('2027-03-14', night)], '2027-03-15');
  expect(daySentence(day, 24)).toBe(
    'Monday 15 March 2027, Not shared by Partner, Partner: ICU, Night, until 08:00',
  );
});

test.each([
  [[], 'Monday 8 March 2027, Free together'],
  [
    [aShift(MON, night)],
    'Monday 8 March 2027, You: ICU, Night, 19:30 to 08:00',
  ],
  [
    [theirs(MON, hiddenNight)],
    'Monday 8 March 2027, Partner: Night, times not shared',
  ],
])('a day reads as one sentence, case %#', (changes, sentence) => {
  expect(daySentence(together(changes, MON), 24)).toBe(sentence);
});

test.each([
  [[theirs(MON, night)], 24, 'Partner finishes at 08:00.'],
  [[theirs(MON, hiddenNight)], 24, 'Partner finishes that morning.'],
  [
    [theirs(MON, night), aShift(MON, timed('22:00', '06:00', 1))],
    12,
    'You finish at 6:00am and Partner finishes at 8:00am.',
  ],
])(
  'Off together says who finishes and when, case %#',
  (changes, clock, reason) => {
    expect(verdictReason(together(changes, TUE), clock)).toBe(reason);
  },
);

test.each([
  [
    'crossing shifts',
    [aShift(TUE), theirs(TUE, timed('08:00', '18:00', 0))],
    ['until 07:00', 'from 18:00'],
    ['08:00–15:00'],
  ],
  [
    'a handover',
    [aShift(TUE), theirs(TUE, timed('15:00', '00:00', 0))],
    ['until 07:00'],
    [],
  ],
  [
    'last night and an early',
    [aShift(TUE), theirs(MON, night)],
    ['from 15:00'],
    ['07:00–08:00'],
  ],
  ['hidden times', [aShift(TUE), theirs(TUE, hiddenNight)], undefined, []],
  ['last night’s hidden times', [theirs(MON, hiddenNight)], undefined, []],
  ['a day that is not shared', [aPerson('Sister')], undefined, []],
])('the hours with %s', (_, changes, free, atWork) => {
  const day = together(changes, TUE);
  const words = spans => spans?.map(span => spanInWords(span, 24));
  expect(words(hoursAllFree(day))).toEqual(free);
  expect(words(hoursAllAtWork(day))).toEqual(atWork);
});

test.each([
  [[aShift(TUE, timed('00:00', '00:00', 0))], 'None', 'None'],
  [[theirs(TUE, hiddenNight)], 'Not known', 'None'],
  [[aShift(TUE), theirs(TUE, hiddenNight)], 'Not known', 'Not known'],
])(
  'a day without hours says whether that is certain, case %#',
  (changes, free, atWork) => {
    expect(hoursInWords(together(changes, TUE), 24)).toEqual({
      free: { lines: [], phrase: free },
      atWork: { lines: [], phrase: atWork },
    });
  },
);

test.each([
  [night, 0, ['ICU 19:30–08:00', '19:30–08:00', '19:30']],
  [night, 1, ['ICU until 08:00', 'until 08:00', 'to 08:00']],
  [
    timed('08:00', '08:00', 2),
    0,
    ['Ward A 08:00, 48 h', '08:00, 48 h', '08:00'],
  ],
])(
  'a bar tells a finish from a start, and 48 hours from 24, case %#',
  (shift, daysIn, labels) => {
    expect(stintLabels({ shift, daysIn }, 24)).toEqual(labels);
  },
);
