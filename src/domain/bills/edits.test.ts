import fc from 'fast-check';
import * as v from 'valibot';
import { FREQUENCIES } from '../../../test/support/money';
import { line, rentFrom } from '../../../test/support/rent';
import { KINDS } from '../../types/records';
import { addDays } from '../days';
import { liveInTable } from '../records/tables';
import { deletionOf } from './deletions';
import { newPastDates } from './edits';
import { markedAs, nextUnpaid, overdueOn, withOwnAmount } from './ledger';
import { timelineOf } from './timeline';

test.each(['ticked', 'paid before the bill was entered'])(
  'twelve payments, %s, keep their total after a price rise',
  how => {
    const rent = rentFrom(
      '2026-01-15',
      how === 'ticked' ? {} : { paidBefore: '2027-01-01' },
    );
    if (how === 'ticked') {
      rent.mark('paid', ...rent.until('2026-12-31').map(({ date }) => date));
    }
    rent.edit('2027-01-01', { amount: '200' });
    const paid = rent
      .until('2027-12-31')
      .filter(({ status }) => status === 'paid');
    expect(paid.reduce((sum, due) => sum + due.amountMinor, 0)).toBe(120000);
    expect(line(nextUnpaid(rent.ledger(), '2026-01-01'))).toBe(
      '2027-01-15 GBP 200 unpaid',
    );
  },
);

test.each([
  ['2027-05-02', '2027-04-05'],
  ['2027-05-02', '2027-05-05'],
  ['2027-05-02', '2027-06-05'],
  ['2027-04-28', '2027-04-05'],
  ['2027-05-01', '2027-04-05'],
  ['2027-05-20', '2026-01-05'],
])(
  'paid rent moved to the 5th on %s, by entering %s, is next due on 5 June',
  (today, firstDue) => {
    const rent = rentFrom('2027-04-01');
    rent.mark('paid', '2027-04-01', '2027-05-01');
    rent.edit(today, { firstDue });
    expect(rent.lines('2027-06-30')).toEqual([
      '2027-04-01 GBP 100 paid',
      '2027-05-01 GBP 100 paid',
      '2027-06-05 GBP 100 unpaid',
    ]);
  },
);

test('an overdue date keeps its day, price and currency', () => {
  const rent = rentFrom('2027-05-01');
  rent.edit('2027-05-02', {
    firstDue: '2027-05-05',
    amount: '200',
    currency: 'EUR',
  });
  expect(rent.lines('2027-06-30')).toEqual([
    '2027-05-01 GBP 100 unpaid',
    '2027-06-05 EUR 200 unpaid',
  ]);
});

test('moving to a day that has passed neither loses this month nor makes it overdue', () => {
  const rent = rentFrom('2027-04-20');
  rent.edit('2027-05-10', { firstDue: '2027-04-05' });
  rent.edit('2027-05-11', { amount: '120' });
  expect(rent.lines('2027-06-30')).toEqual([
    '2027-04-20 GBP 100 unpaid',
    '2027-05-20 GBP 120 unpaid',
    '2027-06-05 GBP 120 unpaid',
  ]);
});

test.each([
  ['weekly', '2027-01-09'],
  ['fortnightly', '2027-01-16'],
  ['fourWeekly', '2027-01-30'],
  ['quarterly', '2027-04-02'],
  ['yearly', '2028-01-02'],
  ['once', undefined],
])(
  'a paid %s bill moved by two days, into a new year, is next due on %s',
  (frequency, next) => {
    const rent = rentFrom('2026-12-31', { frequency });
    rent.mark('paid', '2026-12-31');
    rent.edit('2027-01-01', { firstDue: '2027-01-02' });
    expect(nextUnpaid(rent.ledger(), '2026-01-01')?.date).toBe(next);
  },
);

test('a new frequency starts from today, and does not repeat a date paid in advance', () => {
  const rent = rentFrom('2027-02-01');
  rent.mark('paid', '2027-02-01', '2027-03-01');
  rent.edit('2027-02-25', { frequency: 'weekly', amount: '25' });
  expect(rent.lines('2027-03-10')).toEqual([
    '2027-02-01 GBP 100 paid',
    '2027-03-01 GBP 100 paid',
    '2027-03-08 GBP 25 unpaid',
  ]);
});

test('an overdue one-off can be corrected', () => {
  const rent = rentFrom('2027-03-08', { frequency: 'once' });
  rent.edit('2027-03-10', { firstDue: '2027-03-18', amount: '42' });
  expect(rent.lines('2028-01-01')).toEqual(['2027-03-18 GBP 42 unpaid']);
});

test('a last due date in the past ends the debts after it, and lifting it brings none back', () => {
  const rent = rentFrom('2027-01-01');
  rent.edit('2027-03-10', { lastDue: '2027-01-31' });
  rent.edit('2027-03-10', { lastDue: undefined });
  expect(rent.until('2027-04-30').map(({ date }) => date)).toEqual([
    '2027-01-01',
    '2027-04-01',
  ]);
});

test.each([
  ['2027-05-25', '20', '2027-05-05'],
  ['2027-05-25', '20', '2027-06-05'],
  ['2027-05-10', '20', '2027-06-05'],
  ['2027-05-10', '20', '2027-09-20'],
  ['2027-05-25', '01', '2027-03-28'],
  ['2027-05-25', '01', '2027-05-28'],
  ['2027-03-10', '01', '2027-03-31'],
  ['2027-03-10', '28', '2027-05-01'],
])(
  'on %s, ten payments on day %s from April are still ten with %s as the first',
  (today, day, firstDue) => {
    for (const paid of [`2027-04-${day}`, `2027-05-${day}`]) {
      const rent = rentFrom(`2027-04-${day}`, { lastDue: `2028-01-${day}` });
      rent.mark('paid', paid);
      rent.move(today, { firstDue });
      expect(rent.lines('2029-01-01')).toHaveLength(10);
    }
  },
);

test('an overdue final payment outlasts a move to an earlier day', () => {
  const rent = rentFrom('2027-01-20', { lastDue: '2027-02-20' });
  rent.edit('2027-03-10', { firstDue: '2027-01-05', lastDue: '2027-02-05' });
  expect(rent.until('2027-12-31').map(({ date }) => date)).toEqual([
    '2027-01-20',
    '2027-02-20',
  ]);
});

test('paying February’s bill on 1 March marks February’s', () => {
  const rent = rentFrom('2027-02-28');
  rent.apply([markedAs(overdueOn(rent.ledger(), '2027-03-01')[0], 'paid', 1)]);
  expect(rent.lines('2027-03-31')).toEqual([
    '2027-02-28 GBP 100 paid',
    '2027-03-28 GBP 100 unpaid',
  ]);
});

test('past dates are asked about once, and one taken as paid can be set back', () => {
  const rent = rentFrom('2017-03-01', { paidBefore: '2027-03-10' });
  expect(newPastDates(undefined, rent.entry(), '2027-03-10')).toHaveLength(121);
  expect(newPastDates(rent.ledger(), rent.entry(), '2027-03-10')).toEqual([]);
  expect(overdueOn(rent.ledger(), '2027-03-10')).toEqual([]);
  rent.mark('unpaid', '2020-06-01');
  expect(overdueOn(rent.ledger(), '2027-03-10').map(line)).toEqual([
    '2020-06-01 GBP 100 unpaid',
  ]);
});

test('deleting keeps only what was paid, or nothing', () => {
  const rent = rentFrom('2027-01-01', { paidBefore: '2027-01-10' });
  rent.mark('paid', '2027-02-01');
  rent.apply(deletionOf(rent.ledger(), true, '2027-02-10'));
  expect(rent.lines('2028-01-01')).toEqual([
    '2027-01-01 GBP 100 paid',
    '2027-02-01 GBP 100 paid',
  ]);
  rent.apply(deletionOf(rent.ledger(), false, '2027-02-10'));
  expect(
    [rent.records.bills, rent.records.occurrences].flatMap(liveInTable),
  ).toEqual([]);
});

test('a skipped date is neither due nor overdue, and can be made due again', () => {
  const rent = rentFrom('2027-03-01');
  rent.mark('skipped', '2027-03-01', '2027-04-01');
  expect(overdueOn(rent.ledger(), '2027-03-10')).toEqual([]);
  expect(nextUnpaid(rent.ledger(), '2027-03-01').date).toBe('2027-05-01');
  const { past, coming } = timelineOf(rent.ledger(), '2027-03-10');
  expect(past.map(line)).toEqual(['2027-03-01 GBP 100 skipped']);
  rent.apply([markedAs(coming[0], 'unpaid', 1)]);
  expect(rent.lines('2027-04-30')).toEqual(['2027-04-01 GBP 100 unpaid']);
});

test('a date keeps its own amount through a tick, an untick and an edit', () => {
  const rent = rentFrom('2027-04-01');
  rent.apply([withOwnAmount(rent.until('2027-04-01')[0], 4200)]);
  rent.mark('paid', '2027-04-01');
  rent.mark('unpaid', '2027-04-01');
  rent.edit('2027-03-10', { amount: '200', firstDue: '2027-04-05' });
  expect(rent.lines('2027-05-31')).toEqual([
    '2027-04-05 GBP 42 unpaid',
    '2027-05-05 GBP 200 unpaid',
  ]);
});

test('saving is off until asked for, and belongs to its own frequency', () => {
  const rent = rentFrom('2027-04-01', { frequency: 'yearly' });
  const both = { helpSave: true, splitMonthly: true };
  expect(rent.entry().helpSave).toBe(false);
  expect(rent.entry(both)).toMatchObject({
    helpSave: true,
    splitMonthly: false,
  });
  expect(rent.entry({ ...both, frequency: 'monthly' })).toMatchObject({
    helpSave: false,
    splitMonthly: true,
  });
});

test('no run of payments and edits changes the past or charges a period twice', () => {
  const start = '2026-11-30';
  const steps = fc.record({
    wait: fc.nat(25),
    paid: fc.array(fc.nat(), { maxLength: 2 }),
    changed: fc.record(
      {
        amount: fc.constantFrom('50', '200'),
        currency: fc.constantFrom('GBP', 'EUR'),
        frequency: fc.constantFrom(...FREQUENCIES),
        firstDue: fc
          .integer({ min: -60, max: 120 })
          .map(count => addDays(start, count)),
      },
      { requiredKeys: [] },
    ),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...FREQUENCIES.slice(1)),
      fc.array(steps, { maxLength: 8 }),
      (frequency, run) => {
        const rent = rentFrom(start, { frequency });
        let today = addDays(start, 1);
        for (const { wait, paid, changed } of run) {
          today = addDays(today, wait);
          const near = rent.until(addDays(today, 60));
          rent.apply(
            paid.map(pick => markedAs(near[pick % near.length], 'paid', 1)),
          );
          const isFixed = due =>
            due.status === 'paid' ||
            (due.date < today && !due.period.endsWith('once'));
          const past = rent.until('2028-01-01').filter(isFixed).map(line);
          rent.edit(today, changed);
          const dues = rent.until('2028-01-01');
          expect(dues.filter(isFixed).map(line)).toEqual(past);
          expect(new Set(dues.map(({ id }) => id)).size).toBe(dues.length);
          expect(new Set(dues.map(({ date }) => date)).size).toBe(dues.length);
          expect(overdueOn(rent.ledger(), today).map(line)).toEqual(
            dues
              .filter(due => due.status === 'unpaid' && due.date < today)
              .map(line),
          );
        }
        for (const kind of ['bills', 'occurrences']) {
          for (const record of liveInTable(rent.records[kind])) {
            expect(
              v.parse(KINDS[kind].schema, JSON.parse(JSON.stringify(record))),
            ).toStrictEqual(record);
          }
        }
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});
