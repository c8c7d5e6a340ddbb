import fc from 'fast-check';
import { FREQUENCIES } from '../../../test/support/money';
import { addDays } from '../days';
import { dueDatesBetween } from './dueDates';

test.each([
  [
    'monthly',
    '2024-10-30',
    '2025-01-01',
    '2025-03-31',
    '2025-01-30 2025-02-28 2025-03-30',
  ],
  [
    'yearly',
    '2024-02-29',
    '2025-01-01',
    '2028-12-31',
    '2025-02-28 2026-02-28 2027-02-28 2028-02-29',
  ],
  [
    'quarterly',
    '2026-11-30',
    '2026-01-01',
    '2027-05-30',
    '2026-11-30 2027-02-28 2027-05-30',
  ],
  ['weekly', '2017-03-03', '2027-03-20', '2027-04-02', '2027-03-26 2027-04-02'],
  [
    'fortnightly',
    '2027-10-22',
    '2027-10-22',
    '2027-11-18',
    '2027-10-22 2027-11-05',
  ],
  [
    'fourWeekly',
    '2027-03-26',
    '2027-01-01',
    '2027-04-30',
    '2027-03-26 2027-04-23',
  ],
  ['once', '2027-03-12', '2027-01-01', '2029-01-01', '2027-03-12'],
  ['once', '2027-03-12', '2027-03-13', '2029-01-01', ''],
  ['monthly', '2027-03-12', '2026-01-01', '2027-03-11', ''],
])(
  '%s from %s, between %s and %s: %s',
  (frequency, firstDue, from, to, dates) => {
    expect(dueDatesBetween({ frequency, firstDue }, from, to).join(' ')).toBe(
      dates,
    );
  },
);

test('a bill is due on its last due date, and never after', () => {
  const bill = {
    frequency: 'monthly',
    firstDue: '2027-01-31',
    lastDue: '2027-02-28',
  };
  expect(dueDatesBetween(bill, '2027-01-01', '2028-01-01')).toEqual([
    '2027-01-31',
    '2027-02-28',
  ]);
});

function counted(frequency, firstDue) {
  const [year, month, day] = firstDue.split('-').map(Number);
  const months = { monthly: 1, quarterly: 3, yearly: 12 }[frequency] ?? 0;
  const days = { weekly: 7, fortnightly: 14, fourWeekly: 28 }[frequency] ?? 0;
  return Array.from({ length: frequency === 'once' ? 1 : 250 }, (_, turn) => {
    const wanted = Date.UTC(year, month - 1 + turn * months, day + turn * days);
    const monthEnd = months ? Date.UTC(year, month + turn * months, 0) : wanted;
    return new Date(Math.min(wanted, monthEnd)).toISOString().slice(0, 10);
  });
}

test('jumping to a range agrees with counting from the first due date', () => {
  const days = fc.nat(1500).map(count => addDays('2024-01-28', count));
  fc.assert(
    fc.property(
      fc.constantFrom(...FREQUENCIES),
      days,
      days,
      days,
      (frequency, firstDue, from, to) => {
        expect(dueDatesBetween({ frequency, firstDue }, from, to)).toEqual(
          counted(frequency, firstDue).filter(day => day >= from && day <= to),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
