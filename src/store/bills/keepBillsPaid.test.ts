import fc from 'fast-check';
import * as v from 'valibot';
import { aBill, FREQUENCIES } from '../../../test/support/money';
import { applied } from '../../../test/support/records';
import {
  launchStore,
  memoryStorage,
  settled,
} from '../../../test/support/services';
import { catchUp } from '../../domain/bills/autoPaid';
import { answersFor, billFormSchema } from '../../domain/bills/billForm';
import { addDays, instantOf } from '../../domain/days';
import { liveById, liveInTable } from '../../domain/records/tables';
import { commit } from '../commit';
import { selectNotices, selectUnreadIds } from '../selectors/autoPaid';
import { selectDuesOn, selectLedger, selectStanding } from '../selectors/money';
import { recordsCommitted } from '../slices/records';
import { surroundingsRead } from '../slices/surroundings';
import { payAutomaticBills, readNotices } from '../thunks/autoPaid';
import { markDue, removeBill, saveBill, setOwnAmount } from '../thunks/money';

const gym = aBill('Gym', '2027-03-12', { frequency: 'weekly', autoPaid: true });
const setDay = day => jest.setSystemTime(instantOf(day, '09:00'));
const line = due => `${due.date.slice(5)} ${due.amountMinor / 100}`;

async function aPhone(changes, storage = memoryStorage()) {
  const store = await launchStore({ storage });
  const read = (selector, value) => selector(store.getState(), value);
  const act = async action => {
    store.dispatch(action);
    await settled();
  };
  await act(commit(changes));
  return {
    read,
    act,
    shown: store.dispatch((_, __, { alarms }) => alarms.shown),
    due: day => read(selectDuesOn, day)[0],
    notices: () => read(selectNotices, 99).map(line),
    overdue: () => read(selectStanding).overdue.map(line),
    entries: kind =>
      liveInTable(store.getState().records[kind]).map(record => ({
        kind,
        record,
      })),
    reach(today) {
      setDay(today);
      return act(surroundingsRead({ ...store.getState().surroundings, today }));
    },
    edit(changed) {
      const answers = answersFor(read(selectLedger, 'Gym').bill);
      return act(
        saveBill('Gym', v.parse(billFormSchema, { ...answers, ...changed })),
      );
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  setDay('2027-03-10');
});
afterEach(() => jest.useRealTimers());

test('after weeks unopened, each date is paid on its own day under one notification', async () => {
  const storage = memoryStorage();
  const rent = aBill('Rent', '2027-03-20', {
    autoPaid: true,
    amountMinor: 82500,
  });
  await aPhone([gym, rent, aBill('Water', '2027-03-15')], storage);
  setDay('2027-03-26');
  const phone = await aPhone([], storage);
  await phone.act(payAutomaticBills());
  expect(phone.notices()).toEqual([
    '03-26 100',
    '03-20 825',
    '03-19 100',
    '03-12 100',
  ]);
  expect(phone.overdue()).toEqual(['03-15 100']);
  expect(phone.shown).toMatchObject([
    {
      title: '2 bills paid automatically',
      body: 'Gym £300.00 (3 payments) and Rent £825.00',
    },
  ]);

  const reopened = await aPhone([], storage);
  expect(reopened.shown).toEqual([]);
  expect(reopened.read(selectUnreadIds)).toHaveLength(4);
  await reopened.act(readNotices());
  expect(reopened.read(selectUnreadIds)).toEqual([]);
});

test('an untick, a skip and a date’s own amount all stand', async () => {
  const phone = await aPhone([gym]);
  await phone.reach('2027-03-12');
  await phone.act(markDue(phone.due('2027-03-12'), 'unpaid'));
  await phone.act(setOwnAmount(phone.due('2027-03-12'), 500));
  await phone.act(markDue(phone.due('2027-03-19'), 'skipped'));
  await phone.act(setOwnAmount(phone.due('2027-03-26'), 4200));
  await phone.reach('2027-03-26');
  expect(phone.overdue()).toEqual(['03-12 5']);
  expect(phone.notices()).toEqual(['03-26 42']);
  expect(phone.read(selectUnreadIds)).toHaveLength(1);
});

test('dates from before the switch was turned on are left alone', async () => {
  const phone = await aPhone([aBill('Gym', '2027-02-12')]);
  await phone.edit({ autoPaid: true });
  await phone.reach('2027-03-12');
  await phone.edit({ autoPaid: false });
  await phone.reach('2027-04-13');
  await phone.edit({ autoPaid: true });
  expect(phone.notices()).toEqual(['03-12 100']);
  expect(phone.overdue()).toEqual(['02-12 100', '04-12 100']);
});

test('two devices write the same records on different days, older than any tap', async () => {
  const [phone, tablet, third] = [
    await aPhone([gym]),
    await aPhone([gym]),
    await aPhone([gym]),
  ];
  await third.act(markDue(third.due('2027-03-12'), 'skipped'));
  await phone.reach('2027-03-12');
  await tablet.reach('2027-03-18');
  expect(tablet.entries('occurrences')).toEqual(phone.entries('occurrences'));
  expect(tablet.entries('occurrences')[0].record.updatedAt).toBeLessThan(
    third.entries('occurrences')[0].record.updatedAt,
  );
});

test.each([
  ['a new price', phone => phone.edit({ amount: '5' }), ['03-19 5']],
  ['a new day', phone => phone.edit({ firstDue: '2027-03-20' }), ['03-20 100']],
  ['switching it off', phone => phone.edit({ autoPaid: false }), []],
  [
    'deletion',
    phone => phone.act(removeBill(phone.read(selectLedger, 'Gym'), true)),
    [],
  ],
])(
  '%s corrects what a device paid before hearing of it',
  async (_, change, expected) => {
    const [phone, tablet] = [await aPhone([gym]), await aPhone([gym])];
    await phone.reach('2027-03-15');
    await change(phone);
    await tablet.reach('2027-03-21');
    await tablet.act(recordsCommitted({ entries: phone.entries('bills') }));
    expect(tablet.notices()).toEqual([...expected, '03-12 100']);
  },
);

test('catching up twice changes nothing more', () => {
  const day = fc.nat(400).map(count => addDays('2026-10-01', count));
  const terms = fc.record({
    firstDue: day,
    autoPaidFrom: day,
    frequency: fc.constantFrom(...FREQUENCIES),
  });
  fc.assert(
    fc.property(terms, day, (fields, today) => {
      const changesFor = ({ bills, occurrences }) =>
        catchUp(liveById(bills, 'Gym'), occurrences.Gym, today).changes;
      const records = applied([
        aBill('Gym', fields.firstDue, { ...fields, autoPaid: true }),
      ]);
      expect(changesFor(applied(changesFor(records), records))).toEqual([]);
    }),
    { seed: 1 },
  );
});
