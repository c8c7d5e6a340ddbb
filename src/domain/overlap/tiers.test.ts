import { inTiers } from './tiers';

const hours = (from, to) => ({ span: { from: from * 60, to: to * 60 } });

test('only shifts that overlap in time get a line of their own', () => {
  const [early, course, late] = [hours(7, 15), hours(9, 16), hours(15, 22)];
  expect(inTiers([early, course, late])).toEqual([[early, late], [course]]);
  expect(inTiers([])).toEqual([[]]);
});
