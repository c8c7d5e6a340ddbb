import * as v from 'valibot';
import { billFormSchema } from './billForm';

const answers = {
  name: 'Rent',
  amount: '825',
  currency: 'GBP',
  frequency: 'monthly',
  firstDue: '2027-04-01',
  accountId: null,
};

test('every fault is named at once, beside its field', () => {
  const { issues } = v.safeParse(billFormSchema, {
    ...answers,
    name: ' ',
    amount: '0',
    lastDue: '2027-03-31',
  });
  expect(v.flatten(issues).nested).toEqual({
    name: ['Enter the bill’s name'],
    amount: ['Enter an amount above zero'],
    lastDue: ['The last due date is before the first'],
  });
});

test('a one-off ignores a last due date left in the form', () => {
  const entry = v.parse(billFormSchema, {
    ...answers,
    frequency: 'once',
    lastDue: '2027-03-31',
  });
  expect(entry).toMatchObject({ amountMinor: 82500, lastDue: undefined });
});

test.each([
  ['Car insurance', undefined, 'car'],
  ['ELECTRICITY', undefined, 'energy'],
  ['Council tax', undefined, 'council'],
  ['Parents', undefined, 'initial'],
  ['Rent', 'pet', 'pet'],
])('%s with the choice %s has the logo %s', (name, logoKey, logo) => {
  expect(v.parse(billFormSchema, { ...answers, name, logoKey }).logoKey).toBe(
    logo,
  );
});
