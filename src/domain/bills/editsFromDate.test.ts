import fc from 'fast-check';
import { line, rentFrom } from '../../../test/support/rent';
import { addDays } from '../days';
import { answersFor } from './billForm';
import { previewOf } from './editPreview';
import { markedAs, overdueOn, withOwnAmount } from './ledger';

const brief = (rent, to) =>
  rent
    .until(to)
    .map(due => `${due.date.slice(5)} ${due.amountMinor / 100}`)
    .join(', ');

test.each([
  [{ from: '2027-02-28', amount: '2' }, '01-31 100, 02-28 2, 03-31 2'],
  [{ from: '2027-01-31', amount: '2' }, '01-31 2, 02-28 2, 03-31 2'],
  [
    { from: '2027-02-28', firstDue: '2027-02-15' },
    '01-31 100, 02-15 100, 03-15 100',
  ],
  [
    { from: '2027-02-28', frequency: 'fourWeekly' },
    '01-31 100, 02-28 100, 03-28 100',
  ],
  [{ from: '2027-02-28', name: 'Flat' }, '01-31 100, 02-28 100, 03-31 100'],
])('this and later ones: %j gives %s', (changed, expected) => {
  for (const today of ['2027-01-10', '2027-02-10']) {
    const rent = rentFrom('2027-01-31');
    rent.edit(today, changed);
    expect(brief(rent, '2027-03-31')).toBe(expected);
  }
});

test('picking 30 June again keeps a final payment on the 31st', () => {
  const rent = rentFrom('2027-05-31', { lastDue: '2027-07-31' });
  const from = '2027-06-30';
  rent.move('2027-06-10', { from, firstDue: from, amount: '2' });
  expect(brief(rent, '2027-12-31')).toBe('05-31 100, 06-30 2, 07-31 2');
});

test('a later edit does not bring a planned price rise forward', () => {
  const rent = rentFrom('2027-04-01');
  rent.edit('2027-03-10', { from: '2027-05-01', amount: '200' });
  rent.edit('2027-03-11', { lastDue: '2027-05-31' });
  expect(rent.lines('2028-01-01')).toEqual([
    '2027-04-01 GBP 100 unpaid',
    '2027-05-01 GBP 200 unpaid',
  ]);
});

test('a planned move can itself be brought forward', () => {
  const rent = rentFrom('2027-04-15');
  rent.edit('2027-03-10', { from: '2027-05-15', firstDue: '2027-05-09' });
  rent.edit('2027-03-11', { firstDue: '2027-04-30' });
  expect(brief(rent, '2027-05-31')).toBe('04-15 100, 04-30 100, 05-30 100');
});

test('April’s payment, brought forward into March, is still made, through later edits too', () => {
  const rent = rentFrom('2027-03-01');
  rent.mark('paid', '2027-03-01');
  rent.edit('2027-03-10', { from: '2027-04-01', firstDue: '2027-03-28' });
  expect(brief(rent, '2027-04-30')).toBe('03-01 100, 03-28 100, 04-28 100');
  rent.mark('paid', '2027-03-28');
  rent.edit('2027-04-02', { amount: '2' });
  rent.edit('2027-04-03', { from: '2027-05-28', firstDue: '2027-06-01' });
  expect(brief(rent, '2027-07-01')).toBe(
    '03-01 100, 03-28 100, 04-28 2, 06-01 2, 07-01 2',
  );
});

test.each([
  ['2027-03-15', '03-12 100, 03-15 100, 03-29 100'],
  ['2027-03-23', '03-12 100, 03-23 100'],
])(
  'Friday’s payment moved to %s is still that week’s, and a skipped week stays skipped',
  (firstDue, expected) => {
    const rent = rentFrom('2027-03-12', { frequency: 'weekly' });
    rent.mark('paid', '2027-03-12');
    rent.mark('skipped', '2027-03-26');
    rent.edit('2027-03-13', { from: '2027-03-19', firstDue });
    expect(brief(rent, '2027-03-31')).toBe(expected);
  },
);

test('a new price replaces the chosen date’s own amount, and no other’s', () => {
  const rent = rentFrom('2027-04-01');
  rent.apply(rent.until('2027-05-01').map(due => withOwnAmount(due, 4200)));
  rent.edit('2027-03-10', { from: '2027-04-01', name: 'Flat' });
  expect(brief(rent, '2027-04-01')).toBe('04-01 42');
  rent.edit('2027-03-10', { from: '2027-04-01', amount: '2' });
  expect(brief(rent, '2027-06-01')).toBe('04-01 2, 05-01 42, 06-01 2');
});

test('a new price replaces a one-off’s own amount', () => {
  const rent = rentFrom('2027-04-01', { frequency: 'once' });
  rent.apply([withOwnAmount(rent.until('2027-04-01')[0], 4200)]);
  rent.edit('2027-03-10', { amount: '2' });
  expect(brief(rent, '2027-06-01')).toBe('04-01 2');
});

test('lifting a last due date that lay before a planned change leaves no gap', () => {
  const rent = rentFrom('2027-03-01');
  rent.edit('2027-03-10', { from: '2027-06-01', firstDue: '2027-06-05' });
  rent.edit('2027-03-12', { firstDue: '2027-03-05', lastDue: '2027-04-10' });
  rent.edit('2027-03-13', { lastDue: undefined });
  expect(brief(rent, '2027-06-30')).toBe(
    '03-01 100, 04-01 100, 05-01 100, 06-01 100',
  );
});

test('a planned price rise is shown as planned, and goes when the bill ends before it', () => {
  const rent = rentFrom('2027-03-15');
  const today = '2027-03-10';
  const shown = () => answersFor(rent.ledger().bill);
  const title = changed =>
    previewOf(
      rent.ledger(),
      { ...shown(), ...changed },
      today,
    ).change.title.replace(/\s/g, ' ');
  rent.edit(today, { from: '2027-05-15', amount: '125' });
  expect(title()).toBe('Planned: £125.00 on Sat 15 May');
  expect(title({ lastDue: '2027-04-15' })).toBe('Next: £100.00 on Mon 15 Mar');
  rent.edit(today, { lastDue: '2027-04-15' });
  expect(shown()).toMatchObject({ amount: '100.00', lastDue: '2027-04-15' });
  rent.mark('paid', '2027-03-15');
  expect(title({ amount: '122' })).toBe('Next: £122.00 on Thu 15 Apr');
  rent.edit(today, { amount: '122' });
  expect(brief(rent, '2027-12-31')).toBe('03-15 100, 04-15 122');
});

test.each([
  ['2027-02-10', '2027-02-10', '01-10 100, 02-10 2, 03-10 2'],
  ['2027-02-10', '2027-02-08', '01-10 100, 02-10 2, 03-08 2'],
  ['2027-02-10', '2027-02-12', '01-10 100, 02-12 2, 03-12 2'],
  ['2027-01-10', '2027-01-10', '01-10 2, 02-10 100, 03-10 2'],
  ['2027-01-10', '2027-01-08', '01-10 2, 02-10 100, 03-08 2'],
  ['2027-01-10', '2027-01-12', '01-12 2, 02-10 100, 03-12 2'],
])(
  'taken as paid, then unticked, %s changed to %s is owed once and alters no payment',
  (from, firstDue, expected) => {
    const rent = rentFrom('2027-01-10', { paidBefore: '2027-03-01' });
    rent.mark('unpaid', from);
    rent.edit('2027-03-01', { from, firstDue, amount: '2' });
    expect(brief(rent, '2027-03-31')).toBe(expected);
    expect(overdueOn(rent.ledger(), '2027-03-01')).toHaveLength(1);
  },
);

test.each(['ticked', 'taken as paid'])(
  'a new frequency from an overdue date makes no debts among later ones %s',
  how => {
    const rent = rentFrom('2027-01-10', { paidBefore: '2027-03-11' });
    rent.mark('unpaid', '2027-01-10');
    if (how === 'ticked') {
      rent.mark('paid', '2027-02-10', '2027-03-10');
    }
    const changed = { from: '2027-01-10', frequency: 'weekly', amount: '2' };
    rent.edit('2027-03-11', changed);
    expect(brief(rent, '2027-03-20')).toBe(
      '01-10 100, 02-10 100, 03-10 100, 03-14 2',
    );
  },
);

test('a skip and an amount of its own move with a bill that has not begun', () => {
  const rent = rentFrom('2027-03-12', { frequency: 'weekly' });
  rent.apply([withOwnAmount(rent.until('2027-03-12')[0], 4200)]);
  rent.mark('skipped', '2027-03-19');
  rent.edit('2027-03-10', { firstDue: '2027-03-13' });
  rent.edit('2027-03-10', { amount: '2' });
  expect(brief(rent, '2027-03-31')).toBe('03-13 42, 03-27 2');
});

test('no change from a chosen due date alters a payment or charges a period twice', () => {
  const steps = fc.record({
    paid: fc.nat(),
    chosen: fc.nat(),
    moved: fc.integer({ min: -20, max: 20 }),
    amount: fc.constantFrom('50', '200'),
    frequency: fc.constantFrom('weekly', 'fourWeekly', 'monthly'),
  });
  fc.assert(
    fc.property(fc.array(steps, { maxLength: 5 }), run => {
      const rent = rentFrom('2026-10-31', { paidBefore: '2026-12-01' });
      const having = status =>
        rent.until('2027-10-01').filter(due => due.status === status);
      const pick = place => having('unpaid')[place % having('unpaid').length];
      for (const { paid, chosen, moved, ...changed } of run) {
        rent.apply([markedAs(pick(paid), 'paid', 1)]);
        const history = having('paid').map(line);
        const from = pick(chosen).date;
        rent.edit('2027-03-10', {
          ...changed,
          from,
          firstDue: addDays(from, moved),
        });
        expect(having('paid').map(line)).toEqual(history);
        const ids = rent.until('2027-10-01').map(({ id }) => id);
        expect([...new Set(ids)]).toEqual(ids);
      }
    }),
    { seed: 1 },
  );
});

test('a bill of ten payments still has ten after moves of a few days', () => {
  const steps = fc.record({
    wait: fc.nat(20),
    paid: fc.nat(9),
    chosen: fc.nat(),
    moved: fc.integer({ min: -5, max: 5 }),
  });
  const bills = fc.constantFrom(
    { frequency: 'monthly', lastDue: '2028-01-01' },
    { frequency: 'fourWeekly', lastDue: '2027-12-09' },
    { frequency: 'quarterly', lastDue: '2029-07-01' },
  );
  fc.assert(
    fc.property(bills, fc.array(steps, { maxLength: 5 }), (fields, run) => {
      const rent = rentFrom('2027-04-01', fields);
      const all = () => rent.until('2030-01-01');
      let today = '2027-03-10';
      for (const { wait, paid, chosen, moved } of run) {
        today = addDays(today, wait);
        rent.apply([markedAs(all()[paid], 'paid', 1)]);
        const unpaid = all().filter(({ status }) => status === 'unpaid');
        const from = unpaid[chosen % unpaid.length].date;
        rent.move(today, { from, firstDue: addDays(from, moved) });
        expect(all().map(line)).toHaveLength(10);
      }
    }),
    { seed: 1 },
  );
});
