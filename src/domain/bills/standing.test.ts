import fc from 'fast-check';
import {
  aBill,
  anAccount,
  easterPay,
  FREQUENCIES,
} from '../../../test/support/money';
import { applied } from '../../../test/support/records';
import { addDays, instantOf } from '../days';
import { totalInWords } from '../money/amounts';
import { liveInTable } from '../records/tables';
import { ledgerOf, markedAs } from './ledger';
import { byAccount, marksOf, payWindow, standingOf } from './standing';
import { beyondTotalInWords } from './totalWords';

const TODAY = '2027-03-10';

function standingIn(
  { bills, occurrences },
  window = payWindow(easterPay.record, TODAY),
) {
  return standingOf(
    liveInTable(bills).map(bill => ledgerOf(bill, occurrences[bill.id])),
    window,
  );
}

const names = dues => dues.map(({ bill }) => bill.name);

const records = applied([
  aBill('Water', '2027-03-09'),
  aBill('Energy', TODAY),
  aBill('Phone', '2027-03-24'),
  aBill('Gym', '2027-03-25'),
  aBill('Rent', '2027-03-26'),
]);

test('the total runs from today to the day before payday', () => {
  const { overdue, due, onPayday, later } = standingIn(records);
  expect([overdue, due, onPayday, later].map(names)).toEqual([
    ['Water'],
    ['Energy', 'Phone'],
    ['Gym'],
    ['Rent'],
  ]);
  expect(marksOf([...overdue, ...due], TODAY)).toEqual({
    overdue: 1,
    due: 2,
    paid: 0,
  });
});

test('on payday it covers the new period, across the month’s end', () => {
  const { due } = standingIn(
    records,
    payWindow(easterPay.record, '2027-03-25'),
  );
  expect(due.map(({ date }) => date)).toEqual([
    '2027-03-25',
    '2027-03-26',
    '2027-04-09',
    '2027-04-10',
  ]);
});

test('later pay periods share out the due dates, with none missed or counted twice', () => {
  const weekly = applied([
    aBill('Milk', '2027-03-11', { frequency: 'weekly' }),
  ]);
  const periods = [0, 1, 2].map(ahead =>
    standingIn(weekly, payWindow(easterPay.record, TODAY, ahead))
      .due.map(({ date }) => date.slice(5))
      .join(' '),
  );
  expect(periods).toEqual([
    '03-11 03-18',
    '03-25 04-01 04-08 04-15 04-22',
    '04-29 05-06 05-13 05-20',
  ]);
});

test('with no pay schedule the next 30 days are listed', () => {
  const { due, onPayday } = standingIn(records, payWindow(undefined, TODAY));
  expect(names(due)).toEqual(['Energy', 'Phone', 'Gym', 'Rent', 'Water']);
  expect(onPayday).toEqual([]);
});

test.each([
  [[], 'No bills yet'],
  [['2027-03-12'], undefined],
  [['2027-03-12', '2027-03-25'], 'Then £100.00 on payday itself'],
  [['2027-04-02'], 'Nothing to pay until Gym0 on Fri\u00a02\u00a0Apr'],
])('with bills due on %j, the total is followed by %j', (dates, words) => {
  const bills = dates.map((date, place) => aBill(`Gym${place}`, date));
  const standing = standingIn(applied(bills));
  expect(beyondTotalInWords(standing, 'GBP', TODAY)).toBe(words);
});

test('a debt from years ago stays overdue until paid, and is then paid this period', () => {
  const old = applied([aBill('Fine', '2019-05-01', { frequency: 'once' })]);
  const [fine] = standingIn(old).overdue;
  const after = standingIn(
    applied([markedAs(fine, 'paid', instantOf(TODAY, '09:00'))], old),
  );
  expect([after.overdue, after.paid].map(names)).toEqual([[], ['Fine']]);
});

test('a payment leaves what was worked out for other years alone', () => {
  const old = applied([aBill('Rent', '2017-03-12')]);
  const { overdue, due } = standingIn(old);
  const after = standingIn(applied([markedAs(due[0], 'paid', 1)], old));
  expect(after.due).toEqual([]);
  expect(after.overdue[0]).toBe(overdue[0]);
});

test('the accounts and Unassigned add up to the total in each currency', () => {
  const accounts = ['Bank', 'Card'].map(id => anAccount(id).record);
  const terms = fc.record({
    firstDue: fc.nat(90).map(count => addDays('2027-01-01', count)),
    frequency: fc.constantFrom(...FREQUENCIES),
    amountMinor: fc.integer({ min: 1, max: 99999 }),
    currency: fc.constantFrom('GBP', 'EUR', 'JPY'),
    accountId: fc.constantFrom('Bank', 'Card', 'Gone', null),
  });
  fc.assert(
    fc.property(fc.array(terms), bills => {
      const standing = standingIn(
        applied(
          bills.map((bill, index) => aBill(`b${index}`, bill.firstDue, bill)),
        ),
      );
      for (const part of ['due', 'overdue']) {
        const shares = byAccount(standing, accounts).flatMap(
          card => card[part],
        );
        expect(totalInWords(shares, 'GBP')).toBe(
          totalInWords(standing[part], 'GBP'),
        );
      }
    }),
    { seed: 1 },
  );
});
