import { copiesInWords, progressInWords, standingInWords } from './syncWords';

test.each([
  ['A', 'A is'],
  ['ABCD', 'A, B, C and D are'],
  ['ABCDE', 'A, B, C and 2 more are'],
])('the copies %s read "%s"', (names, words) => {
  expect(copiesInWords([...names])).toBe(
    `${words} both on this device and in your account.`,
  );
});

test('progress reaches 100% only at the end', () => {
  expect(progressInWords({ direction: 'up', done: 999, total: 1000 })).toBe(
    'Uploading, 99%',
  );
});

test('records from a newer version ask for an update, whatever else is waiting', () => {
  expect(
    standingInWords({ status: 'notSynced', unsynced: 2, needsUpdate: true }),
  ).toMatch(/^Update Rotapenny/);
});
