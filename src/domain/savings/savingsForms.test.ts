import * as v from 'valibot';
import { balanceFormSchema, contributionFormSchema } from './savingsForms';

function outcome(schema, answers) {
  const { issues, output } = v.safeParse(schema, answers);
  return issues ? issues[0].message : output.amount;
}

test.each([
  ['0', 0],
  [' £0,00 ', 0],
  ['14,99', 1499],
  ['', 'Enter an amount'],
  ['lO0', 'Enter a number, such as 12.50'],
  ['50.01', 'Only £50.00 is saved'],
])('a balance typed as "%s" gives %s', (amount, expected) => {
  expect(outcome(balanceFormSchema('GBP', 5000), { amount })).toBe(expected);
});

test.each([
  ['£1,200', '2027-03-10', 120000],
  ['0', '2027-03-10', 'Enter an amount above zero'],
  ['5', '2027-03-11', 'Choose today or an earlier day'],
  ['5', '2027-02-30', 'That date does not exist'],
])('a contribution of "%s" on %s gives %s', (amount, date, expected) => {
  const schema = contributionFormSchema('GBP', '2027-03-10');
  expect(outcome(schema, { amount, date })).toBe(expected);
});
