import { aCycle, aKnownRange } from '../../../test/support/overlap';
import { aPerson, applied, aShift, night } from '../../../test/support/records';
import { put, reversalOf } from '../records/changes';
import { liveById, liveInTable } from '../records/tables';
import { gapIn, rotaIn } from '../shifts/rota';
import { newPerson, removalOf } from './people';

test.each([
  [[], 0],
  [[0, 2], 1],
  [[0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 0], 1],
])('after colours %j a new person gets %i', (colours, colour) => {
  const people = colours.map(used => ({ colour: used, addedAt: 1 }));
  expect(newPerson(people, 'Sister', 5)).toMatchObject({ colour, addedAt: 5 });
});

test('removing a person takes their rota and no other, and Undo restores it', () => {
  const pattern = aCycle('Sister', 'xx--', '2027-04-01');
  const before = applied([
    aPerson('Sister'),
    aPerson('Partner'),
    aShift('2027-03-10'),
    aShift('2027-03-10', night, 'Partner'),
    aShift('2021-06-01', night, 'Sister'),
    aKnownRange('Sister', '2021-05-31', '2021-06-06'),
    pattern,
    put('patternGaps', gapIn(pattern.record, '2027-04-02')),
  ]);
  const counts = records =>
    ['people', 'shifts', 'knownRanges', 'patterns', 'patternGaps'].map(
      kind => liveInTable(records[kind]).length,
    );

  const removal = removalOf(
    liveById(before.people, 'Sister'),
    rotaIn(before, 'Sister'),
  );
  const after = applied(removal, before);
  expect(counts(after)).toEqual([1, 2, 0, 0, 0]);
  expect(counts(applied(reversalOf(before, removal), after))).toEqual([
    2, 3, 1, 1, 1,
  ]);
});
