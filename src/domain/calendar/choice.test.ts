import { afterChipTap, choiceAmong, firstCompared } from './choice';

const people = [{ id: 'partner' }, { id: 'sister' }];
const mine = { view: 'week', personId: null, overlap: false, comparedIds: [] };
const comparing = (...comparedIds) => ({ ...mine, overlap: true, comparedIds });

test('the calendar first shows my month', () => {
  expect(choiceAmong(undefined, people)).toEqual({ ...mine, view: 'month' });
});

test('a removed person gives way to my rota, in the same view', () => {
  expect(choiceAmong({ ...mine, personId: 'gone' }, people)).toEqual(mine);
  expect(choiceAmong(comparing('gone'), people)).toEqual(mine);
  expect(choiceAmong(comparing('gone', 'sister'), people)).toEqual(
    comparing('sister'),
  );
});

test.each([
  [null, [], ['partner']],
  [null, ['sister'], ['sister']],
  ['sister', ['partner'], ['sister']],
  ['sister', ['partner', 'sister'], ['partner', 'sister']],
])('from %s, after %j, Overlap compares %j', (personId, comparedIds, ids) => {
  expect(firstCompared({ ...mine, personId, comparedIds }, people)).toEqual(
    ids,
  );
});

test.each([
  ['switches rota', mine, 'sister', { personId: 'sister', overlap: false }],
  [
    'joins a comparison',
    comparing('partner'),
    'sister',
    { comparedIds: ['partner', 'sister'] },
  ],
  [
    'leaves a comparison',
    comparing('partner', 'sister'),
    'partner',
    { comparedIds: ['sister'] },
  ],
  [
    'ends Overlap with nobody left',
    comparing('partner'),
    'partner',
    { personId: null, overlap: false },
  ],
  [
    'leads from Overlap to my rota',
    comparing('partner'),
    null,
    { personId: null, overlap: false },
  ],
])('a tap on a chip %s', (_, showing, chip, change) => {
  expect(afterChipTap(showing, chip)).toEqual(change);
});
