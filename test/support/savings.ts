import * as v from 'valibot';
import { answersFor, billFormSchema } from '../../src/domain/bills/billForm';
import { billSaved } from '../../src/domain/bills/edits';
import { dueOrSkipOf, ledgerOf, markedAs } from '../../src/domain/bills/ledger';
import { suggestedLogo } from '../../src/domain/bills/logos';
import { put, stamped } from '../../src/domain/records/changes';
import { liveById, withEntries } from '../../src/domain/records/tables';
import { planToShow } from '../../src/domain/savings/plan';
import { ONLY } from '../../src/types/records/kind';
import { aBill } from './money';
import { applied } from './records';

export const fridayPay = put('paySchedule', {
  id: ONLY,
  frequency: 'weekly',
  anchorDate: '2027-03-12',
  weekendRule: 'none',
});

/** £600.00 a year, due ten weeks after Wednesday 10 March 2027. */
export function insurance(fields = {}) {
  return aBill('car', '2027-05-19', {
    name: 'Car insurance',
    logoKey: suggestedLogo('Car insurance'),
    amountMinor: 60000,
    frequency: 'yearly',
    helpSave: true,
    ...fields,
  });
}

let now = Date.UTC(2027, 2, 10);

/** One device's records. `enter(rule, value)` applies a rule to the plan on show. */
export function saver(
  changes = [fridayPay, insurance()],
  today = '2027-03-10',
) {
  const device = {
    today,
    records: applied(changes),
    written: [],
    book() {
      const { bills, occurrences, savingsPlans, contributions } =
        device.records;
      return {
        ledger: ledgerOf(liveById(bills, 'car'), occurrences.car),
        plans: savingsPlans.car,
        contributions: contributions.car,
      };
    },
    plan(period = undefined) {
      const schedule = liveById(device.records.paySchedule);
      return planToShow(device.book(), schedule, device.today, period);
    },
    write(made) {
      const entries = stamped(device.records, made, ++now);
      device.written.push(...entries);
      device.records = withEntries(device.records, entries);
      return device;
    },
    enter(rule, value, period = undefined) {
      const at = { today: device.today, now: ++now };
      return device.write(rule(device.plan(period), value, at));
    },
    mark(status, period) {
      const due = dueOrSkipOf(device.book().ledger, period);
      return device.write([markedAs(due, status, ++now)]);
    },
    edit(changed) {
      const { ledger } = device.book();
      const entry = v.parse(billFormSchema, {
        ...answersFor(ledger.bill, changed.from),
        ...changed,
      });
      return device.write(billSaved(ledger, entry, device.today));
    },
  };
  return device;
}
