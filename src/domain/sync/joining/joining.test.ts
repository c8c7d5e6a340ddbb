import { aBill, anAccount, easterPay } from '../../../../test/support/money';
import {
  aPerson,
  aShift,
  early,
  night,
} from '../../../../test/support/records';
import { isKnown } from '../../people/known';
import { drop, put, stamped } from '../../records/changes';
import { decodeEntry } from '../../records/decode';
import {
  entriesOf,
  liveInTable,
  NO_RECORDS,
  withEntries,
} from '../../records/tables';
import { planImport } from '../../rotaCode/importPlan';
import { weeksMadeKnown } from '../../shifts/edits';
import { gapIn, rotaIn, shiftsIn, shiftsOn } from '../../shifts/rota';
import { SYNCED_KINDS } from '../documents';
import { outboxSize } from '../outbox';
import { automaticEntries, restored } from '../writes';
import { joined, questionsOf } from './joining';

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

const dutiesOn = (records, day, personId = null) =>
  shiftsOn(rotaIn(records, personId), day)
    .map(({ dutyName }) => dutyName)
    .sort();
const ward = { ...early, dutyName: 'Ward' };
const daily = (id, startDate, templateShift, fields = {}) =>
  put('patterns', {
    id,
    personId: null,
    cycleDays: 1,
    startDate,
    startOffset: 0,
    duties: [{ key: 'k', mask: [true], templateShift }],
    ...fields,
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

test.each([
  ['week', { anchorDate: '2027-04-02' }, '2027-04-02'],
  ['weekend rule', { weekendRule: 'none' }, '2027-03-26'],
])(
  'schedules that differ only in their %s are told apart by a payday',
  (_, fields, payday) => {
    const other = put('paySchedule', { ...easterPay.record, ...fields });
    expect(questionsOf(meet([other], [easterPay]))).toMatchObject([
      { device: { payday }, account: { payday: '2027-03-25' } },
    ]);
  },
);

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

test('keeping the device’s pattern ends the account’s at the first of its parts', () => {
  const meeting = meet(
    [
      daily('a', today, ward, { endDate: '2027-03-19' }),
      daily('b', '2027-03-20', ward, { seriesId: 'a' }),
    ],
    [daily('old', '2027-01-01', early)],
  );
  const records = merge(meeting, { copies: 'device' });
  expect(dutiesOn(records, '2027-03-09')).toEqual(['Ward A']);
  expect(dutiesOn(records, today)).toEqual(['Ward']);
});

describe('a person entered on both sides', () => {
  const nights = daily('nights', '2027-05-01', night, { personId: 'copy' });
  const meeting = meet(
    [
      aPerson('copy', { name: 'sam' }),
      aShift(today, ward, 'copy'),
      aShift('2027-04-07', ward, 'copy'),
      ...weeksMadeKnown({ personId: 'copy' }, ['2027-04-07'], 1),
      nights,
      put('patternGaps', gapIn(nights.record, '2027-05-02')),
    ],
    [
      aPerson('Sam'),
      aShift('2027-02-01', early, 'Sam'),
      aShift(today, early, 'Sam'),
    ],
  );
  const namesIn = records =>
    liveInTable(records.people)
      .map(({ name }) => name)
      .sort();

  test.each([
    ['device', 'sam', 'Ward'],
    ['account', 'Sam', 'Ward A'],
  ])('becomes one with both rotas, keeping the %s’s', (copies, name, duty) => {
    expect(questionsOf(meeting)).toEqual([{ about: 'copies', names: ['sam'] }]);
    const records = merge(meeting, { copies });
    const days = ['02-01', '03-10', '04-07', '05-01', '05-02'];
    expect(namesIn(records)).toEqual([name]);
    expect(days.map(day => dutiesOn(records, `2027-${day}`, 'Sam'))).toEqual([
      ['Ward A'],
      [duty],
      ['Ward'],
      ['ICU'],
      [],
    ]);
    expect(isKnown(rotaIn(records, 'Sam'), '2027-04-08')).toBe(true);

    const entries = entriesOf(records, SYNCED_KINDS);
    const cloudPaths = entries.map(
      ({ kind, record }) => `${kind}/${record.id}`,
    );
    expect(new Set(cloudPaths).size).toBe(entries.length);
    expect(
      entries.map(({ kind, record }) => decodeEntry(kind, record)),
    ).toEqual(entries);
  });

  test('gets a name of their own if both are kept', () => {
    expect(namesIn(merge(meeting, { copies: 'both' }))).toEqual([
      'Sam',
      'sam 2',
    ]);
  });

  test.each([
    ['by name', aPerson('Sam')],
    ['by sender', aPerson('Sam', { name: 'Brother', sourceCode: 'k3v9' })],
  ])('and matched %s goes on taking their codes', (_, inAccount) => {
    const code = {
      sender: 'k3v9',
      name: 'Sam',
      sentAt: '2027-03-06T09:00:00Z',
      from: today,
      to: today,
      shifts: [{ date: today, type: 'off' }],
    };
    const imported = planImport(code, NO_RECORDS, {}, NOW).changes;
    const records = merge(meet(imported, [inAccount]), { copies: 'account' });
    expect(liveInTable(records.people)).toHaveLength(1);
    expect(planImport(code, records, {}, NOW)).toMatchObject({
      person: { id: 'Sam' },
      changes: [],
    });
  });
});

test('two senders of one name stay two people', () => {
  const friend = id => aPerson(id, { name: 'Friend', sourceCode: id });
  const meeting = meet([friend('a')], [friend('b')]);
  expect(questionsOf(meeting)).toEqual([]);
  expect(liveInTable(merge(meeting).people)).toMatchObject([
    { sourceCode: 'a', name: 'Friend 2' },
    { sourceCode: 'b', name: 'Friend' },
  ]);
});

describe('a sender whose codes both sides imported', () => {
  const code = (sentOn, from, dutiesByDay) => ({
    sender: 'k3v9',
    sentAt: `${sentOn}T09:00:00Z`,
    from,
    to: '2027-03-21',
    shifts: Object.entries(dutiesByDay).map(
      ([day, { type, start, end, midnights }]) => ({
        date: `2027-03-${day}`,
        type,
        start,
        end,
        midnights,
      }),
    ),
  });
  const late = { ...early, type: 'late', start: '14:00', end: '22:00' };
  const older = code('2027-03-01', '2027-03-13', {
    13: early,
    16: early,
    17: early,
    18: early,
    19: early,
  });
  const newer = code('2027-03-06', '2027-03-15', {
    14: night,
    17: night,
    18: late,
    19: early,
  });
  const importing = (...codes) =>
    codes.reduce(
      (changes, each) => [
        ...changes,
        ...planImport(each, madeAt(1, changes), {}, NOW).changes,
      ],
      [],
    );

  test.each([
    ['the device has', [newer], [older]],
    ['the account has', [older], [newer]],
    ['the device took over the older', [older, newer], [older]],
    ['the account took over the older', [older], [older, newer]],
  ])('follows the newer code, which %s', (_, onDevice, inAccount) => {
    const meeting = meet(importing(...onDevice), importing(...inAccount));
    expect(questionsOf(meeting)).toEqual([]);
    const rota = rotaIn(merge(meeting), 'k3v9-sender');
    expect(
      shiftsIn(rota, older).map(({ date, type }) => `${date.slice(8)} ${type}`),
    ).toEqual(['13 early', '14 night', '17 night', '18 late', '19 early']);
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
