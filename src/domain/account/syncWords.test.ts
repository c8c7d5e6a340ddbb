import { copiesInWords, progressInWords, standingInWords } from './syncWords';

const THESE = 'These are both on this device and in your account:';

test.each([
  ['A', ['A is both on this device and in your account.']],
  ['ABCD', [THESE, 'A', 'B', 'C', 'D']],
  ['ABCDE', [THESE, 'A', 'B', 'C', '2 more']],
])('the copies %s are listed', (names, lines) => {
  expect(copiesInWords([...names]).split(/\n• +/)).toEqual(lines);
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
