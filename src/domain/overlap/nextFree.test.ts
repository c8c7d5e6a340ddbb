import { aCycle, aKnownRange, comparing } from '../../../test/support/overlap';
import { aPerson, aShift, night } from '../../../test/support/records';
import { nextFreeTogether } from './nextFree';
import { nextFreeInWords, searchNote } from './searchWords';

// Today is Wednesday 10 March 2027.
const withPartner = changes => comparing([aPerson('Partner'), ...changes]);
const weekdays = aCycle(null, 'xxxxx--', '2027-03-01');
const sharedUpTo = day => aKnownRange('Partner', '2027-03-01', day);

test('the morning after a night is no free day, and spoils its weekend', () => {
  const comparison = withPartner([
    weekdays,
    sharedUpTo('2027-03-31'),
    aShift('2027-03-12', night, 'Partner'),
  ]);
  expect(nextFreeTogether(comparison)).toMatchObject({
    days: ['2027-03-14', '2027-03-20', '2027-03-21'],
    weekend: { from: '2027-03-20', to: '2027-03-21' },
  });
  expect(searchNote(comparison)).toBe('');
  expect(nextFreeInWords(comparison)).toBe('Sun 14 Mar · in 4 days');
});

test('a week that nobody shared is passed over', () => {
  const comparison = withPartner([
    weekdays,
    sharedUpTo('2027-03-13'),
    aKnownRange('Partner', '2027-03-22', '2027-03-28'),
  ]);
  expect(nextFreeTogether(comparison)).toMatchObject({
    days: ['2027-03-13', '2027-03-27', '2027-03-28'],
    weekend: { from: '2027-03-27', to: '2027-03-28' },
  });
});

test.each([
  [
    'the week of my last shift',
    [
      ...['11', '12', '13'].map(day => aShift(`2027-03-${day}`)),
      sharedUpTo('2027-05-30'),
    ],
    ['2027-03-10', '2027-03-14'],
    'No whole weekend so far. Your rota is filled in up to Sun 14 Mar.',
  ],
  [
    'their last known day',
    [weekdays, sharedUpTo('2027-03-14')],
    ['2027-03-13', '2027-03-14'],
    'No more days so far. Partner’s rota is known up to Sun 14 Mar.',
  ],
  [
    'a rota that has run out',
    [aShift('2027-03-31'), sharedUpTo('2027-03-07')],
    [],
    'No free day so far. Partner’s rota is known up to Sun 7 Mar. Your rota is filled in up to Sun 4 Apr.',
  ],
  [
    'my empty rota',
    [sharedUpTo('2027-03-31')],
    [],
    'Your rota has no shifts yet. Until you add some, you count as free every day.',
  ],
  [
    'their empty rota',
    [weekdays],
    [],
    'No free day so far. Partner’s rota has no days yet.',
  ],
  [
    'its own limit, for patterns that never line up',
    [aCycle(null, 'x-', '2027-03-01'), aCycle('Partner', '-x', '2027-03-01')],
    [],
    'No free day in the next 26 weeks.',
  ],
])('the search stops at %s', (_, changes, days, note) => {
  const comparison = withPartner(changes);
  expect(nextFreeTogether(comparison).days).toEqual(days);
  expect(searchNote(comparison)).toBe(note);
});

test.each([
  [[weekdays], 'Their rota has no days yet.'],
  [[sharedUpTo('2027-03-31')], 'Your rota has no shifts yet.'],
  [
    [weekdays, sharedUpTo('2027-03-12')],
    'No day so far. Their rota is known up to Fri 12 Mar.',
  ],
])('Today says why there is no day with someone, case %#', (changes, words) => {
  expect(nextFreeInWords(withPartner(changes))).toBe(words);
});
