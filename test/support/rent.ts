import * as v from 'valibot';
import { answersFor, billFormSchema } from '../../src/domain/bills/billForm';
import { billSaved } from '../../src/domain/bills/edits';
import { datesAfterMove } from '../../src/domain/bills/formDates';
import { duesIn, ledgerOf, markedAs } from '../../src/domain/bills/ledger';
import { liveById } from '../../src/domain/records/tables';
import { aBill } from './money';
import { applied } from './records';

/** A stored bill that a test pays and edits as the screens would. */
export function rentFrom(firstDue, fields = {}) {
  const rent = {
    records: applied([aBill('Rent', firstDue, fields)]),
    apply(changes) {
      rent.records = applied(changes, rent.records);
    },
    ledger: () =>
      ledgerOf(
        liveById(rent.records.bills, 'Rent'),
        rent.records.occurrences.Rent,
      ),
    entry: changed =>
      v.parse(billFormSchema, {
        ...answersFor(rent.ledger().bill, changed?.from),
        ...changed,
      }),
    until: to => duesIn(rent.ledger(), { from: '2000-01-01', to }),
    lines: to => rent.until(to).map(line),
    mark(status, ...dates) {
      const dues = dates.flatMap(day =>
        duesIn(rent.ledger(), { from: day, to: day }),
      );
      rent.apply(dues.map(due => markedAs(due, status, 1)));
    },
    edit(today, changed) {
      rent.apply(billSaved(rent.ledger(), rent.entry(changed), today));
    },
    /** An edit in which the date is picked, which can move the last due date too. */
    move(today, changed) {
      const shown = answersFor(rent.ledger().bill, changed.from);
      const dates = datesAfterMove(
        rent.ledger(),
        shown,
        changed.firstDue,
        today,
      );
      rent.edit(today, { ...changed, ...dates });
    },
  };
  return rent;
}

export function line({ date, amountMinor, currency, status }) {
  return `${date} ${currency} ${amountMinor / 100} ${status}`;
}
