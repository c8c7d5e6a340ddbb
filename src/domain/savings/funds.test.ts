import fc from 'fast-check';
import * as v from 'valibot';
import { FREQUENCIES } from '../../../test/support/money';
import { saver } from '../../../test/support/savings';
import { answersFor, billFormSchema } from '../bills/billForm';
import { billSaved } from '../bills/edits';
import { duesIn, markedAs, nextUnpaid } from '../bills/ledger';
import { addDays } from '../days';
import { contributed, movedOn } from './entries';

test('no edit, skip, payment or carry-over loses or doubles what was put aside', () => {
  const steps = fc.record({
    wait: fc.nat(40),
    carried: fc.nat(150),
    status: fc.constantFrom('unpaid', 'paid', 'skipped'),
    isChosen: fc.boolean(),
    moved: fc.integer({ min: -45, max: 45 }),
    frequency: fc.constantFrom(...FREQUENCIES.slice(3)),
  });
  fc.assert(
    fc.property(fc.array(steps, { maxLength: 4 }), run => {
      const phone = saver();
      const ledger = () => phone.book().ledger;
      const next = () => nextUnpaid(ledger(), phone.today);
      for (const { wait, carried, status, isChosen, moved, frequency } of run) {
        phone.enter(contributed, { amountMinor: 100, date: phone.today });
        phone.enter(movedOn, carried);
        phone.today = addDays(phone.today, wait);
        phone.write([markedAs(next(), status, 1)]);
        const { date } = next();
        const entry = v.parse(billFormSchema, {
          ...answersFor(ledger().bill, isChosen ? date : undefined),
          firstDue: addDays(date, moved),
          frequency,
        });
        phone.write(billSaved(ledger(), entry, phone.today));
      }
      const reached = duesIn(ledger(), { from: '2026-01-01', to: '2034-01-01' })
        .map(({ period }) => phone.plan(period).reachedMinor)
        .reduce((sum, each) => sum + each);
      expect(reached).toBe(100 * run.length);
    }),
    { seed: 1, numRuns: 25 },
  );
});
