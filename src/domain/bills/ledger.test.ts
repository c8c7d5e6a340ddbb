import { rentFrom } from '../../../test/support/rent';
import { overdueOn } from './ledger';

function withSecondWeekPaid() {
  const rent = rentFrom('2027-03-12', { frequency: 'weekly' });
  rent.mark('paid', '2027-03-19');
  return rent;
}

test('a payment moved onto a day paid for another week is still owed, through later edits too', () => {
  const rent = withSecondWeekPaid();
  const both = ['2027-03-19 GBP 100 unpaid', '2027-03-19 GBP 100 paid'];
  rent.edit('2027-03-10', { from: '2027-03-12', firstDue: '2027-03-16' });
  rent.edit('2027-03-10', { from: '2027-03-16', firstDue: '2027-03-19' });
  expect(rent.lines('2027-03-31')).toEqual(both);
  rent.edit('2027-03-21', { amount: '120' });
  expect(rent.lines('2027-03-31')).toEqual(both);
});

test('a day paid in advance is not owed again under a new frequency', () => {
  const rent = withSecondWeekPaid();
  rent.edit('2027-03-10', { firstDue: '2027-03-19', frequency: 'monthly' });
  expect(rent.lines('2027-03-31')).toEqual(['2027-03-19 GBP 100 paid']);
});

test.each([
  ['2026-12-30', '2027-01-02'],
  ['2027-01-02', '2026-12-30'],
])(
  'nor is one that was moved from %s to %s, until it is unticked',
  (from, firstDue) => {
    const rent = rentFrom(from);
    const overdue = () =>
      overdueOn(rent.ledger(), '2027-01-03').map(({ date }) => date);
    rent.mark('skipped', rent.until('2027-06-30').pop().date);
    rent.edit('2026-12-20', { from, firstDue });
    rent.mark('paid', firstDue);
    rent.edit('2026-12-21', { frequency: 'weekly' });
    expect(rent.lines('2027-01-03')).toEqual([`${firstDue} GBP 100 paid`]);
    expect(overdue()).toEqual([]);
    rent.mark('unpaid', firstDue);
    expect(overdue()).toEqual([firstDue]);
  },
);
