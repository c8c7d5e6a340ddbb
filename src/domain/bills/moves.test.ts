import fc from 'fast-check';
import { line, rentFrom } from '../../../test/support/rent';
import { addDays } from '../days';
import { ALL_TIME, dateAtTurn } from './dueDates';
import { duesAndSkipsIn, markedAs, overdueOn, withOwnAmount } from './ledger';

const dates = (rent, to) =>
  rent
    .until(to)
    .map(({ date }) => date.slice(5))
    .join(' ');

test.each([
  ['2027-04-16', '04-15 04-16 05-16'],
  ['2027-04-15', '04-15 05-15 06-15'],
  ['2027-04-12', '04-12 05-12 06-12'],
])(
  'a planned payment brought back to %s, beside the one before it, replaces none',
  (firstDue, expected) => {
    for (const from of [undefined, '2027-05-09']) {
      const rent = rentFrom('2027-04-15', { lastDue: '2027-06-15' });
      rent.move('2027-03-10', { from: '2027-05-15', firstDue: '2027-05-09' });
      rent.move('2027-03-11', { from, firstDue });
      expect(dates(rent, '2028-01-01')).toBe(expected);
    }
  },
);

test('the next payment, put off into a skipped month, is still owed', () => {
  const rent = rentFrom('2027-04-30');
  rent.mark('skipped', '2027-06-30');
  rent.edit('2027-05-10', { firstDue: '2027-06-01' });
  expect(dates(rent, '2027-08-31')).toBe('04-30 06-01 08-01');
});

test('a date paid in advance can be unticked after the later ones have moved', () => {
  const rent = rentFrom('2027-05-01');
  rent.mark('paid', '2027-05-01');
  rent.edit('2027-04-28', { firstDue: '2027-06-05' });
  rent.mark('unpaid', '2027-05-01');
  rent.edit('2027-04-29', { amount: '2' });
  expect(rent.lines('2027-06-30')).toEqual([
    '2027-05-01 GBP 2 unpaid',
    '2027-06-05 GBP 2 unpaid',
  ]);
});

test('a quarter put off by six weeks leaves the next one paid', () => {
  const rent = rentFrom('2027-04-01', { frequency: 'quarterly' });
  rent.mark('paid', '2027-07-01');
  rent.edit('2027-03-10', { from: '2027-04-01', firstDue: '2027-05-15' });
  expect(dates(rent, '2027-12-31')).toBe('05-15 07-01 11-15');
});

test.each(['once', 'quarterly', 'yearly'])(
  'a coming date well after a paid %s bill’s is another payment',
  frequency => {
    const rent = rentFrom('2027-04-01', { frequency });
    rent.mark('paid', '2027-04-01');
    rent.edit('2027-04-10', { firstDue: '2027-05-10' });
    expect(dates(rent, '2027-07-31')).toBe('04-01 05-10');
  },
);

test('a frequency changed and changed back loses no payment of a moved bill', () => {
  const rent = rentFrom('2027-03-01');
  rent.edit('2027-03-10', { from: '2027-04-01', firstDue: '2027-03-28' });
  rent.mark('paid', '2027-03-28');
  rent.edit('2027-04-02', { frequency: 'yearly' });
  rent.edit('2027-04-02', { frequency: 'monthly' });
  expect(dates(rent, '2027-05-31')).toBe('03-01 03-28 04-28 05-28');
});

test.each([
  ['weekly', 3],
  ['fourWeekly', 13],
  ['monthly', 13],
  ['quarterly', 44],
  ['yearly', 100],
])(
  'ten %s payments, moved up to %d days at a time, are each paid or owed once',
  (frequency, furthest) => {
    const steps = fc.record({
      wait: fc.nat(furthest),
      // The last stays unpaid: with none left, the form refuses a later date.
      marked: fc.nat(8),
      mark: fc.constantFrom(
        ...['paid', 'unpaid', 'skipped'].map(
          status => due => markedAs(due, status, 1),
        ),
        due => withOwnAmount(due, 4200),
      ),
      chosen: fc.option(fc.nat(), { nil: undefined, freq: 3 }),
      moved: fc.integer({ min: -furthest, max: furthest }),
      amount: fc.constantFrom('50', '200'),
    });
    const turn = count => dateAtTurn(frequency, '2026-10-31', count);
    fc.assert(
      fc.property(fc.array(steps, { maxLength: 6 }), run => {
        let today = turn(2);
        const rent = rentFrom(turn(0), {
          frequency,
          lastDue: turn(9),
          paidBefore: today,
        });
        const all = () => duesAndSkipsIn(rent.ledger(), ALL_TIME);
        const having = status => all().filter(due => due.status === status);
        const periods = () =>
          all()
            .map(({ period }) => period)
            .sort();
        const promised = periods();
        for (const { wait, marked, mark, chosen, moved, amount } of run) {
          today = addDays(today, wait);
          rent.apply([mark(all()[marked])]);
          const history = having('paid').map(line);
          const unpaid = having('unpaid');
          const from = unpaid[chosen % unpaid.length]?.date;
          const firstDue = addDays(from ?? rent.ledger().bill.firstDue, moved);
          rent.move(today, { from, firstDue, amount });
          expect(having('paid').map(line)).toEqual(history);
          expect(periods()).toEqual(promised);
          expect(overdueOn(rent.ledger(), today)).toEqual(
            having('unpaid').filter(({ date }) => date < today),
          );
        }
      }),
      { seed: 1, numRuns: 60 },
    );
  },
);
