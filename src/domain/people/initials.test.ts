import { aPerson } from '../../../test/support/records';
import { initialsOf } from './initials';

test.each([
  ['Partner, sister', 'P S'],
  ['Sam, Mum, Sarah', 'Sm M Sr'],
  ['Sam Jones, Sam Patel', 'SJ SP'],
  ['Sam, Samuel', 'Sa Su'],
  ['Jo Hill, Jay Hill', 'JH Ja'],
  ['Sue, S', 'Su S2'],
])('%s are marked %s', (names, marks) => {
  const people = names.split(', ').map(name => aPerson(name).record);
  expect([...initialsOf(people).values()].join(' ')).toBe(marks);
});
