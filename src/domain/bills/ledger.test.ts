import { rentFrom } from '../../../test/support/rent';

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
