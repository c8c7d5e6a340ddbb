import { dayMarks } from './marks';

test('a day shows its most pressing bill and its coin, and says them all', () => {
  const none = { due: 0, overdue: 0, paid: 0 };
  const bills = new Map([
    ['2027-03-01', { ...none, paid: 2, overdue: 1 }],
    ['2027-03-02', none],
    ['2027-03-25', { ...none, due: 1 }],
  ]);
  const paydays = [{ date: '2027-03-11' }, { date: '2027-03-25' }];
  expect(Object.fromEntries(dayMarks(paydays, bills, 'GBP'))).toEqual({
    '2027-03-01': { words: '1 bill overdue, 2 bills paid', bill: 'overdue' },
    '2027-03-11': { words: 'Payday', coin: '£' },
    '2027-03-25': { words: '1 bill due, Payday', bill: 'due', coin: '£' },
  });
});
