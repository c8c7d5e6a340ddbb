import { aCycle, aKnownRange } from '../../../test/support/overlap';
import {
  applied,
  aShift,
  early,
  leave,
  night,
} from '../../../test/support/records';
import { eachDay, instantOf } from '../days';
import { drop, stamped } from '../records/changes';
import { NO_RECORDS, withEntries } from '../records/tables';
import { addShifts } from '../shifts/edits';
import { rotaIn } from '../shifts/rota';
import { filledInUntil, isKnown, OPEN_ENDED } from './known';
import { knownInWords, requestForMore, updatedInWords } from './knownWords';

const TODAY = '2027-03-10';
const sister = changes => rotaIn(applied(changes), 'Sister');
const mine = changes => rotaIn(applied(changes), null);
const deleted = change => drop(change.kind, change.record);
const week = aKnownRange('Sister', '2027-03-08', '2027-03-14');

function knownInMarch(rota) {
  return eachDay({ from: '2027-03-01', to: '2027-03-31' })
    .filter(day => isKnown(rota, day))
    .map(day => Number(day.slice(8)));
}

test.each([
  ['a code’s range', [week], [8, 9, 10, 11, 12, 13, 14]],
  [
    'a pattern',
    [aCycle('Sister', 'x-', '2027-03-03', { endDate: '2027-03-06' })],
    [3, 4, 5, 6],
  ],
  [
    'a pattern with no end',
    [aCycle('Sister', 'x-', '2027-03-29')],
    [29, 30, 31],
  ],
  [
    'a shift entered by hand',
    addShifts(sister([]), early, ['2027-03-17'], 1),
    [15, 16, 17, 18, 19, 20, 21],
  ],
  [
    'the night before a code’s range',
    [aShift('2027-03-07', night, 'Sister')],
    [],
  ],
  ['a deleted range', [deleted(week)], []],
  [
    'somebody else’s range',
    [aKnownRange('Partner', '2027-03-08', '2027-03-14')],
    [],
  ],
])('%s makes the right days known', (_, changes, days) => {
  expect(knownInMarch(sister(changes))).toEqual(days);
});

test('a range is known across New Year', () => {
  const rota = sister([aKnownRange('Sister', '2026-12-31', '2027-12-31')]);
  expect(isKnown(rota, '2027-12-31')).toBe(true);
  expect(isKnown(rota, '2028-01-01')).toBe(false);
});

test.each([
  [[], 'No rota yet'],
  [[week], 'Known up to Sun 14 Mar'],
  [
    [week, deleted(aKnownRange('Sister', '2029-01-01', '2029-01-07'))],
    'Known up to Sun 14 Mar',
  ],
  [
    [week, aKnownRange('Sister', '2026-12-01', '2027-05-30')],
    'Known up to Sun 30 May',
  ],
  [[week, aCycle('Sister', 'x-', '2027-01-01')], 'Repeats with no end date'],
])('how far a rota is known, case %#', (changes, words) => {
  expect(knownInWords(sister(changes), TODAY)).toBe(words);
});

test.each([
  ['no shifts', [], 1, undefined],
  ['a shift', [aShift(TODAY), aShift('2026-11-02')], 1, '2027-03-14'],
  ['weeks from Sunday', [aShift(TODAY)], 0, '2027-03-13'],
  ['leave', [aShift(TODAY), aShift('2027-04-01', leave)], 1, '2027-04-04'],
  [
    'a deleted shift',
    [aShift(TODAY), deleted(aShift('2027-06-01'))],
    1,
    '2027-03-14',
  ],
  [
    'a pattern that ends on days off',
    [aCycle(null, 'x-------', TODAY, { endDate: '2027-03-16' })],
    1,
    '2027-03-14',
  ],
  ['a pattern with no end', [aCycle(null, 'x-', TODAY)], 1, OPEN_ENDED],
])('how far my rota is filled in with %s', (_, changes, weekStart, until) => {
  expect(filledInUntil(mine(changes), weekStart)).toBe(until);
});

test('a rota was last updated by its latest import or edit', () => {
  const noon = day => instantOf(day, '12:00');
  const edit = stamped(
    NO_RECORDS,
    [aShift('2027-04-02', early, 'Sister')],
    noon('2027-02-02'),
  );
  const rota = rotaIn(withEntries(NO_RECORDS, edit), 'Sister');
  expect(updatedInWords({}, sister([]), TODAY)).toBeUndefined();
  expect(updatedInWords({}, rota, TODAY)).toBe('Updated 2 Feb');
  expect(updatedInWords({ importedAt: noon('2027-03-09') }, rota, TODAY)).toBe(
    'Updated yesterday',
  );
});

test('asking for more says how much is here already', () => {
  expect(requestForMore(sister([week]), TODAY)).toMatch(
    /^I have your rota up to Sun 14 Mar\. Could you send/,
  );
});
