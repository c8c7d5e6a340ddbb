import fc from 'fast-check';
import {
  aShift,
  applied,
  early,
  leave,
  night,
} from '../../../test/support/records';
import { presetForm, workedRota } from '../../../test/support/rotas';
import { addDays, addMonths } from '../days';
import { reversalOf, stamped } from '../records/changes';
import { liveOnShelf, withEntries } from '../records/tables';
import { overlapNote } from './clashes';
import { dutySignature } from './duty';
import {
  draftChanges,
  draftOf,
  draftOverlaps,
  lastReplaced,
  saveWording,
} from './fillIn';
import { addPattern } from './patternEdits';
import { recentDuties } from './recentDuties';
import { rotaIn } from './rota';

const day = date => addDays('2027-02-28', date);
const stroke = (brush, ...dates) => ({ brush, dates: dates.map(day) });
const beside = (brush, ...dates) => ({
  ...stroke(brush, ...dates),
  keepsOthers: true,
});

test.each([
  ['a drag fills its days', [stroke(night, 2, 3, 4)], 'WIII', 'Save 3 shifts'],
  ['a tap replaces what is there', [stroke(night, 1)], 'I...', 'Save 1 shift'],
  [
    'Keep both adds a second shift',
    [beside(night, 1)],
    '(WI)...',
    'Save 1 shift',
  ],
  [
    'leave is counted in days',
    [stroke(leave, 1, 2)],
    'LL..',
    'Save 2 days off',
  ],
  ['the same shift adds nothing', [stroke(early, 1)], 'W...', 'Save'],
  [
    'a second tap takes back the first',
    [stroke(night, 1), stroke(night, 1)],
    'W...',
    'Save',
  ],
  [
    'a drag over a filled day leaves it filled',
    [stroke(night, 3), stroke(night, 2, 3)],
    'WII.',
    'Save 2 shifts',
  ],
  [
    'Clear empties days',
    [stroke(night, 2), stroke('clear', 1, 2, 3)],
    '....',
    'Remove 1 shift',
  ],
])('%s', (_, strokes, strip, wording) => {
  const mine = workedRota([aShift(day(1))]);
  const draft = draftOf(mine.rota, strokes);
  expect(saveWording(mine.rota, draft)).toBe(wording);
  expect(mine.run(draftChanges, draft, 1).strip(day(1), 4)).toBe(strip);
});

test('Keep both is offered only after a replacement', () => {
  const { rota } = workedRota([aShift(day(1))]);
  expect(lastReplaced(rota, [stroke(night, 1, 2)])).toMatchObject([early]);
  for (const last of [
    stroke(early, 1),
    stroke(night, 2),
    stroke('clear', 1),
    beside(night, 1),
  ]) {
    expect(lastReplaced(rota, [last])).toEqual([]);
  }
});

test('a night that runs into the next morning’s shift is noted', () => {
  const { rota } = workedRota([aShift(day(2))]);
  const note = strokes =>
    overlapNote(draftOverlaps(rota, draftOf(rota, strokes)));
  expect(note([stroke(night, 1)])).toBe('Overlaps Ward A on Tue 2 Mar');
  expect(note([stroke(night, 1, 2)])).toBeUndefined();
});

test('filling in somebody’s rota makes just those weeks known', () => {
  const theirs = workedRota([], 'partner');
  theirs.run(
    draftChanges,
    draftOf(theirs.rota, [
      stroke(early, 1, 2),
      stroke('clear', 9),
      stroke(leave, 17),
    ]),
    1,
  );
  expect(liveOnShelf(theirs.rota.known).map(week => week.from)).toEqual([
    day(1),
    day(15),
  ]);
});

test('what is saved is what the draft showed, and Undo puts everything back', () => {
  const anyStroke = fc.record({
    brush: fc.constantFrom(early, night, leave, 'clear'),
    dates: fc.uniqueArray(fc.integer({ min: -3, max: 8 }).map(day), {
      minLength: 1,
      maxLength: 4,
    }),
    keepsOthers: fc.boolean(),
  });
  const signatures = duties => duties.map(dutySignature).sort();
  const days = Array.from({ length: 14 }, (_, index) => day(index - 4));
  fc.assert(
    fc.property(fc.array(anyStroke), strokes => {
      const mine = workedRota([aShift(day(1), night), aShift(day(5), leave)]);
      mine.run(addPattern, presetForm('4 on 4 off', day(-1), early));
      const before = mine.strip(days[0], 14);
      const draft = draftOf(mine.rota, strokes);
      const shown = days.map(date =>
        signatures(draft.get(date) ?? mine.on(date)),
      );
      const changes = draftChanges(mine.rota, draft, 1);
      const reversal = reversalOf(mine.records, changes);
      mine.run(() => changes);
      expect(days.map(date => signatures(mine.on(date)))).toEqual(shown);
      expect(mine.run(() => reversal).strip(days[0], 14)).toBe(before);
    }),
    { seed: 4 },
  );
});

describe('the palette', () => {
  test('is that rota’s duties, once each, the latest entered first', () => {
    const records = [
      aShift('2027-08-02', leave),
      aShift(day(1), night),
      aShift(day(2), early),
      aShift('2027-01-05', night),
      aShift(day(3), { ...early, dutyName: 'Office' }, 'partner'),
    ].reduce(
      (held, change, order) =>
        withEntries(held, stamped(held, [change], order + 1)),
      applied([]),
    );
    expect(recentDuties(rotaIn(records, null), '2027-03')).toEqual([
      night,
      early,
      leave,
    ]);
  });

  test('has a pattern’s duties, but no shift whose times were hidden', () => {
    const hidden = { dutyName: 'Late', type: 'late', midnights: 0 };
    const mine = workedRota([aShift(day(9), hidden)]).run(
      addPattern,
      presetForm('4 on 4 off', '2019-01-01', night),
    );
    expect(recentDuties(mine.rota, '2027-03')).toEqual([night]);
  });

  test('reads only the nearest two years of a long rota, however long ago that was', () => {
    const monthly = Array.from({ length: 24 }, (_, count) =>
      aShift(`${addMonths('2020-01', count)}-01`),
    );
    const { rota } = workedRota([aShift('2019-12-01', night), ...monthly]);
    expect(recentDuties(rota, '2027-03')).toEqual([early]);
  });
});
