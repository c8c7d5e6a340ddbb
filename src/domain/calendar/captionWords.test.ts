import { partyInWords } from './captionWords';

test.each([
  [['Partner'], 'You and Partner'],
  [['Partner', 'Sister'], 'You, Partner and Sister'],
  [['Partner', 'Sister', 'Flatmate', 'Mum'], 'You and 4 others'],
])('a comparison with %j is captioned “%s”', (names, caption) => {
  const party = [
    { person: null },
    ...names.map(name => ({ person: { name } })),
  ];
  expect(partyInWords(party)).toBe(caption);
});
