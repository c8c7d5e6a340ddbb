import { NO_RECORDS, withEntries } from '../records/tables';
import { cursorAfter, spansToWatch } from './cursors';

const SECOND = 1e6;
const batchAt = (second, size) =>
  Array(size).fill({ syncedAt: second * SECOND });
const after = (records, docs, startedAt = 0) =>
  withEntries(records, [cursorAfter(records, 'shifts', docs, startedAt)]);

const afterBulk = after(NO_RECORDS, [
  ...batchAt(100, 500),
  ...batchAt(990, 500),
  ...batchAt(1000, 1),
]);

test('the last two minutes are read again, less their large batches', () => {
  expect(spansToWatch(afterBulk, 'shifts')).toEqual([
    { after: 880 * SECOND, before: 990 * SECOND },
    { after: 990 * SECOND },
  ]);
});

test('a later launch that finds nothing moves past the overlap', () => {
  expect(spansToWatch(after(afterBulk, [], 5_000_000), 'shifts')).toEqual([
    { after: 4880 * SECOND },
  ]);
});

test('a late arrival does not move the cursor back', () => {
  expect(spansToWatch(after(afterBulk, batchAt(900, 1)), 'shifts')).toEqual(
    spansToWatch(afterBulk, 'shifts'),
  );
});
