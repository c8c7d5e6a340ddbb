import { rentFrom } from '../../../test/support/rent';
import { answersFor } from './billForm';
import { datesAfterMove } from './formDates';

const tenPayments = () => rentFrom('2027-04-15', { lastDue: '2028-01-15' });

test.each([
  ['2028-01-01', '2027-04-25', '2028-01-25'],
  ['2028-01-01', '2027-03-28', '2027-12-28'],
  ['2028-01-01', '2027-06-15', '2028-01-15'],
  ['2028-01-01', '2028-04-01', undefined],
  ['2028-01-31', '2027-04-15', undefined],
  [undefined, '2027-04-15', undefined],
])(
  'a new bill from 1 April to %s, moved to %s, takes the last due date to %s',
  (lastDue, day, moved) => {
    const dates = { frequency: 'monthly', firstDue: '2027-04-01', lastDue };
    expect(datesAfterMove(undefined, dates, day, '2027-03-10')).toEqual({
      firstDue: day,
      lastDue: moved,
    });
  },
);

test('a date picked wrongly, then picked again, costs no payment', () => {
  const rent = tenPayments();
  const today = '2027-05-10';
  const answers = answersFor(rent.ledger().bill, '2027-05-15');
  for (const day of ['2027-06-20', '2027-06-10']) {
    Object.assign(answers, datesAfterMove(rent.ledger(), answers, day, today));
  }
  rent.edit(today, answers);
  expect(rent.lines('2029-01-01')).toHaveLength(10);
});

test('a break in the payments puts off the last, and a change from before the break closes it', () => {
  const rent = tenPayments();
  rent.move('2027-05-10', { from: '2027-06-15', firstDue: '2027-09-15' });
  expect(rent.ledger().bill.lastDue).toBe('2028-04-15');
  rent.edit('2027-05-11', { from: '2027-05-15', amount: '2' });
  expect(rent.ledger().bill.lastDue).toBe('2028-01-15');
});

test('adding past dates to a bill that has not begun leaves its end alone', () => {
  const rent = tenPayments();
  rent.move('2027-04-10', { firstDue: '2027-01-15' });
  expect(rent.lines('2029-01-01')).toHaveLength(13);
});
