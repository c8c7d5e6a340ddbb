import { suggestedLogo } from '../../src/domain/bills/logos';
import { put } from '../../src/domain/records/changes';
import { ONLY } from '../../src/types/records/kind';
import { billSchema } from '../../src/types/records/money';

/** £100.00 a month, named after its id. */
export function aBill(id, firstDue, fields = {}) {
  return put('bills', {
    id,
    name: id,
    amountMinor: 10000,
    currency: 'GBP',
    frequency: 'monthly',
    firstDue,
    accountId: null,
    logoKey: suggestedLogo(id),
    ...fields,
  });
}

export function anAccount(id, fields = {}) {
  return put('accounts', { id, name: id, kind: 'bank', addedAt: 1, ...fields });
}

/** Paid on 26 February, 25 March (early for Good Friday) and 23 April 2027. */
export const easterPay = put('paySchedule', {
  id: ONLY,
  frequency: 'fourWeekly',
  anchorDate: '2027-03-26',
  weekendRule: 'before',
  region: 'englandWales',
});

export const FREQUENCIES = billSchema.entries.frequency.options;
