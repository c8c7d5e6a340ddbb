import { aBill } from '../../../test/support/money';
import { applied } from '../../../test/support/records';
import { duesIn, ledgerOf, markedAs } from './ledger';

const day = { from: '2027-03-19', to: '2027-03-19' };
const weekly = aBill('rent', '2027-03-12', { frequency: 'weekly' }).record;
const [inAdvance] = duesIn(ledgerOf(weekly), day);
const shelf = applied([markedAs(inAdvance, 'paid', 1)]).occurrences.rent;

const statusesUnder = terms =>
  duesIn(ledgerOf({ ...weekly, ...terms }, shelf), day).map(due => due.status);

test('a payment moved onto a day paid for another week is still owed', () => {
  expect(
    statusesUnder({ firstDue: '2027-03-19', movedFrom: '2027-03-12' }),
  ).toEqual(['unpaid', 'paid']);
});

test('a day paid in advance is not owed again under a new frequency', () => {
  expect(
    statusesUnder({ firstDue: '2027-03-19', frequency: 'monthly' }),
  ).toEqual(['paid']);
});
