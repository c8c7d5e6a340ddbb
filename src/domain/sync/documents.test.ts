import { readFileSync } from 'node:fs';
import { COLLECTIONS, entryIn } from './documents';

test('the rules list exactly the collections of the table of kinds', () => {
  const rules = readFileSync('firestore.rules', 'utf8');
  const listed = rules.match(/collection in \[([^\]]*)\]/)[1].match(/\w+/g);
  expect(listed.sort()).toEqual([...COLLECTIONS.values()].sort());
});

const record = { id: 'p', updatedAt: 5, name: 'Sister', colour: 0, addedAt: 1 };
const doc = { id: 'p', format: 1, updatedAt: 5, body: JSON.stringify(record) };

test('a document gives its record', () => {
  expect(entryIn('people', doc)).toEqual({ kind: 'people', record });
});

test.each([
  ['a newer format', { format: 2 }],
  ['a cut-off body', { body: doc.body.slice(0, -1) }],
  ['a body of another shape', { body: '{"id":"p","updatedAt":5}' }],
  ['another record’s body', { id: 'q' }],
  ['a stamp that its body lacks', { updatedAt: 6 }],
])('a document with %s is not read', (_, fields) => {
  expect(entryIn('people', { ...doc, ...fields })).toBeUndefined();
});
