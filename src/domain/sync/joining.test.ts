import { aBill, anAccount, easterPay } from '../../../test/support/money';
import { aPerson, aShift, early, night } from '../../../test/support/records';
import { drop, put, stamped } from '../records/changes';
import { liveInTable, NO_RECORDS, withEntries } from '../records/tables';
import { rotaIn, shiftsOn } from '../shifts/rota';
import { joined, questionsOf } from './joining';
import { outboxSize } from './outbox';
import { automaticEntries, restored } from './writes';

const NOW = Date.UTC(2027, 2, 10, 12);
const today = '2027-03-10';

const madeAt = (time, changes) =>
  withEntries(NO_RECORDS, stamped(NO_RECORDS, changes, time));
const meet = (onDevice, inAccount) => ({
  device: madeAt(NOW - 1000, onDevice),
  account: madeAt(NOW - 9000, inAccount),
  today,
});

function merge(meeting, answers = {}) {
  const reading = { server: NOW, askedAt: NOW, answeredAt: NOW };
  const { entries, removed } = joined(meeting, answers, 'uid', reading);
  return withEntries(meeting.device, entries, removed);
}

const dutiesOn = (records, day) =>
  shiftsOn(rotaIn(records, null), day)
    .map(({ dutyName }) => dutyName)
    .sort();
const ward = { ...early, dutyName: 'Ward' };
const daily = (id, startDate, templateShift) =>
  put('patterns', {
    id,
    personId: null,
    cycleDays: 1,
    startDate,
    startOffset: 0,
    duties: [{ key: 'k', mask: [true], templateShift }],
  });
const marked = (billId, month, status = 'paid') =>
  put('occurrences', {
    id: `${billId}_${month}-monthly`,
    billId,
    period: `${month}-monthly`,
    dueDate: `${month}-01`,
    amountMinor: 10000,
    currency: 'GBP',
    status,
  });

test('different things, and the same paydays, raise no question', () => {
  const samePaydays = { ...easterPay.record, anchorDate: '2027-04-23' };
  const meeting = meet(
    [put('paySchedule', samePaydays), aShift(today), aBill('Gym', today)],
    [easterPay, aShift(today, night), aBill('Rent', today)],
  );
  expect(questionsOf(meeting)).toEqual([]);
  expect(dutiesOn(merge(meeting), today)).toEqual(['ICU', 'Ward A']);
  expect(outboxSize(merge(meeting).outbox)).toBe(2);
});

test.each([
  ['device', 'weekly'],
  ['account', 'fourWeekly'],
])('the %s’s pay schedule can be kept', (paySchedule, frequency) => {
  const weekly = put('paySchedule', {
    ...easterPay.record,
    frequency: 'weekly',
  });
  const records = merge(meet([weekly], [easterPay]), { paySchedule });
  expect(liveInTable(records.paySchedule)).toMatchObject([{ frequency }]);
});

describe.each([
  ['a shift', aShift(today, ward), aShift(today), 'Ward on Wed 10 Mar'],
  [
    'a day of a pattern',
    aShift(today, ward),
    daily('old', '2027-01-01', early),
    'Ward on Wed 10 Mar',
  ],
  [
    'a shift, in a pattern',
    daily('new', today, ward),
    aShift(today),
    'Ward A on Wed 10 Mar',
  ],
  [
    'a pattern',
    daily('new', today, ward),
    daily('old', '2027-01-01', early),
    'Ward A (repeating)',
  ],
])('a copy of %s', (_, onDevice, inAccount, name) => {
  const meeting = meet([onDevice], [inAccount]);

  test.each([
    ['device', ['Ward']],
    ['account', ['Ward A']],
    ['both', ['Ward', 'Ward A']],
  ])('is asked about, and "%s" leaves %j', (copies, left) => {
    expect(questionsOf(meeting)).toEqual([{ about: 'copies', names: [name] }]);
    expect(dutiesOn(merge(meeting, { copies }), today)).toEqual(left);
  });
});

test.each([
  ['device', 20000],
  ['account', 10000],
])(
  'keeping the %s’s bill loses no payment or saving',
  (copies, amountMinor) => {
    const saving = { id: 'copy_2027-04_x', billId: 'copy', period: '2027-04' };
    const meeting = meet(
      [
        aBill('copy', '2027-03-01', { name: 'Rent', amountMinor: 20000 }),
        marked('copy', '2027-03'),
        put('contributions', saving),
      ],
      [aBill('Rent', '2027-02-01'), marked('Rent', '2027-02')],
    );
    const records = merge(meeting, { copies });
    const ids = kind => liveInTable(records[kind]).map(({ id }) => id);
    expect(liveInTable(records.bills)).toMatchObject([
      { id: 'Rent', amountMinor },
    ]);
    expect(ids('occurrences')).toEqual([
      'Rent_2027-02-monthly',
      'Rent_2027-03-monthly',
    ]);
    expect(ids('contributions')).toEqual(['Rent_2027-04_x']);
  },
);

test.each([
  ['device', 'credit'],
  ['account', 'bank'],
])('keeping the %s’s bank account keeps the bills of both', (copies, kind) => {
  const meeting = meet(
    [
      anAccount('copy', { name: 'joint', kind: 'credit' }),
      aBill('Gym', today, { accountId: 'copy' }),
      aBill('again', today, { name: 'Rent', accountId: 'copy' }),
    ],
    [anAccount('Joint'), aBill('Rent', today, { accountId: 'Joint' })],
  );
  expect(questionsOf(meeting)).toMatchObject([{ names: ['joint', 'Rent'] }]);
  const { accounts, bills } = merge(meeting, { copies });
  expect(liveInTable(accounts)).toMatchObject([{ id: 'Joint', kind }]);
  expect(
    Object.fromEntries(liveInTable(bills).map(it => [it.id, it.accountId])),
  ).toEqual({ Gym: 'Joint', Rent: 'Joint' });
});

test('an old backup on a new phone undoes nothing in the account', () => {
  const inFile = [marked('Rent', '2027-03', 'unpaid'), aPerson('p')].map(
    ({ kind, record }) => put(kind, { ...record, updatedAt: NOW - 99_000 }),
  );
  const records = merge({
    ...meet(
      [],
      [marked('Rent', '2027-03'), drop('people', aPerson('p').record)],
    ),
    device: withEntries(NO_RECORDS, restored(NO_RECORDS, inFile, NOW).entries),
  });
  expect(liveInTable(records.occurrences)).toMatchObject([{ status: 'paid' }]);
  expect(liveInTable(records.people)).toEqual([]);
});

test('an automatic write from before the sign-in loses to the user’s', () => {
  const paid = automaticEntries(NO_RECORDS, [marked('Rent', '2027-03')], NOW);
  const records = merge({
    ...meet([], [marked('Rent', '2027-03', 'unpaid')]),
    device: withEntries(NO_RECORDS, paid),
  });
  expect(liveInTable(records.occurrences)).toMatchObject([
    { status: 'unpaid' },
  ]);
});

test('a deletion from before the sign-in takes nothing from the account', () => {
  const meeting = meet([drop('people', aPerson('p').record)], [aPerson('p')]);
  expect(liveInTable(merge(meeting).people)).toHaveLength(1);
});
