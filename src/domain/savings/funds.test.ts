import fc from 'fast-check';
import { FREQUENCIES } from '../../../test/support/money';
import { fridayPay, insurance, saver } from '../../../test/support/savings';
import { duesIn, markedAs, nextUnpaid } from '../bills/ledger';
import { addDays } from '../days';
import { contributed, movedOn, savedSet } from './entries';

const splitRent = firstDue =>
  saver([fridayPay, insurance({ frequency: 'monthly', firstDue })]);

test.each([
  ['2027-04-01', '2027-03-28'],
  ['2027-03-28', '2027-04-01'],
])('savings move with a first due date, from %s to %s', (was, firstDue) => {
  const phone = splitRent(was).enter(savedSet, 24000);
  phone.enter(savedSet, 500, phone.plan().renewal.period).edit({ firstDue });
  const { due, reachedMinor, renewal } = phone.plan();
  expect([due.date, reachedMinor]).toEqual([firstDue, 24000]);
  expect(phone.plan(renewal.period).reachedMinor).toBe(500);
});

test('a skipped date’s savings go to the date after it, never to one before', () => {
  const phone = splitRent('2027-04-01')
    .mark('skipped', '2027-04-monthly')
    .enter(savedSet, 24000, '2027-05-monthly')
    .mark('paid', '2027-04-monthly')
    .mark('skipped', '2027-05-monthly');
  expect(phone.plan()).toMatchObject({
    due: { date: '2027-06-01' },
    reachedMinor: 24000,
  });
  expect(phone.plan('2027-04-monthly').reachedMinor).toBe(0);
});

test('carry-over reaches a renewal beyond two skipped years', () => {
  const phone = saver()
    .enter(savedSet, 24000)
    .enter(movedOn, 4000)
    .mark('skipped', '2028-05-yearly')
    .mark('skipped', '2029-05-yearly');
  expect(phone.plan().reachedMinor).toBe(20000);
  expect(phone.plan('2030-05-yearly').reachedMinor).toBe(4000);
});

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
        phone.edit({
          from: isChosen ? date : undefined,
          firstDue: addDays(date, moved),
          frequency,
        });
      }
      const reached = duesIn(ledger(), { from: '2026-01-01', to: '2034-01-01' })
        .map(({ period }) => phone.plan(period).reachedMinor)
        .reduce((sum, each) => sum + each);
      expect(reached).toBe(100 * run.length);
    }),
    { seed: 1, numRuns: 25 },
  );
});
