import { instantOf } from '../days';
import { previewInWords } from './premiumWords';
import { previewAt } from './preview';

const STARTED = instantOf('2027-01-06', '19:30');

test.each([
  ['2027-01-06', '19:30', 'Your preview ends in 7 days'],
  ['2027-01-12', '23:59', 'Your preview ends tomorrow'],
  ['2027-01-13', '19:29', 'Your preview ends today'],
  ['2027-01-13', '19:30', 'Your preview has ended'],
])('on %s at %s: %s', (today, time, title) => {
  const preview = previewAt(STARTED, instantOf(today, time));
  expect(previewInWords(preview, today, 12)).toEqual({
    title,
    detail: expect.stringContaining('on Wed 13 Jan at 7:30pm.'),
  });
});

test('a preview that ended in an earlier year says which', () => {
  const preview = previewAt(STARTED, instantOf('2028-02-01', '09:00'));
  expect(previewInWords(preview, '2028-02-01', 24).detail).toContain(
    'on Wed 13 Jan 2027 at 19:30.',
  );
});
