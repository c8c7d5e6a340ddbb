import fc from 'fast-check';
import * as v from 'valibot';
import { seededChance } from '../dev/sample/chance';
import storeV1 from './fixtures/store-v1.json';
import { early, leave, night } from './support/records';
import { codeText, lateOn } from './support/rotaCodes';
import { presetForm } from './support/rotas';
import { fridayPay, insurance } from './support/savings';
import { launchStore, memoryStorage, settled } from './support/services';
import { answersFor, billFormSchema } from '../src/domain/bills/billForm';
import { addDays, eachDay } from '../src/domain/days';
import { damageMessage } from '../src/domain/records/damage';
import { isPageKey, readPage } from '../src/domain/records/storedPages';
import {
  NO_RECORDS,
  entriesOf,
  isLive,
  withEntries,
} from '../src/domain/records/tables';
import { readRotaCode } from '../src/domain/rotaCode/read';
import { shiftsOn } from '../src/domain/shifts/rota';
import { KIND_NAMES, KINDS } from '../src/types/records';
import { undoLastChange } from '../src/store/commit';
import {
  selectAccounts,
  selectLedgers,
  selectMonthDues,
} from '../src/store/selectors/money';
import { selectPeople, selectRota } from '../src/store/selectors/rotas';
import { selectPlan } from '../src/store/selectors/savings';
import { saveRequested } from '../src/store/slices/saving';
import { restoreBackup } from '../src/store/thunks/backup';
import * as money from '../src/store/thunks/money';
import { savePaySchedule } from '../src/store/thunks/pay';
import { addPerson, removePerson } from '../src/store/thunks/people';
import { addContribution } from '../src/store/thunks/savings';
import { importRota } from '../src/store/thunks/sharing';
import * as shifts from '../src/store/thunks/shifts';
import { readDevice } from '../src/store/saving/readDevice';

const MARCH = eachDay({ from: '2027-03-01', to: '2027-03-31' });
const PAGES = Object.keys(storeV1).filter(isPageKey);
const BACKED_UP = KIND_NAMES.filter(kind => KINDS[kind].backedUp);

/** The same text for the same records, whatever the order of records and fields. */
const inWriting = records =>
  entriesOf(records, KIND_NAMES)
    .map(entry =>
      JSON.stringify(entry, (_, value) =>
        value && typeof value === 'object'
          ? Object.fromEntries(Object.entries(value).sort())
          : value,
      ),
    )
    .sort()
    .join('\n');

const reopened = async texts =>
  withEntries(NO_RECORDS, (await readDevice(memoryStorage(texts))).entries);

/** Something that a user might do next, or nothing if there is nothing to do it to. */
function anEdit({ below, oneOf }, state, backup) {
  const personId = oneOf([null, null, ...selectPeople(state).map(p => p.id)]);
  const [day, duty] = [oneOf(MARCH), oneOf([early, night, leave])];
  const shift = oneOf(
    MARCH.flatMap(each => shiftsOn(selectRota(state, personId), each)),
  );
  const scope = shift?.patternId ? oneOf(['day', 'later', 'all']) : 'day';
  const account = oneOf(selectAccounts(state));
  const ledger = oneOf(selectLedgers(state));
  const due = oneOf([...selectMonthDues(state, '2027-03').values()].flat());
  const plan = ledger && selectPlan(state, ledger.bill.id);
  const bill = insurance({
    firstDue: day,
    accountId: account?.id ?? null,
    frequency: oneOf(['weekly', 'yearly']),
    autoPaid: !below(3),
  });
  const entry = v.parse(billFormSchema, answersFor(bill.record));
  return oneOf([
    shifts.enterShift(personId, duty, [day, addDays(day, 40)]),
    shifts.enterPattern(
      personId,
      presetForm('2 days 2 nights 4 off', day, early),
      !below(2),
    ),
    shift && shifts.changeShift(shift, duty, [day], scope),
    shift && shifts.deleteShift(shift, scope),
    addPerson(`Friend ${below(1000)}`),
    personId && removePerson(personId),
    importRota(readRotaCode(codeText([lateOn('2027-03-09')])).value, {
      name: 'Sister',
    }),
    savePaySchedule({ ...fridayPay.record, anchorDate: day }),
    money.addAccount({ name: `Bank ${below(1000)}`, kind: 'bank' }),
    account && money.removeAccount(account),
    money.saveBill(undefined, entry),
    ledger && money.saveBill(ledger.bill.id, entry),
    ledger && money.removeBill(ledger, !below(2)),
    due && money.markDue(due, oneOf(['paid', 'unpaid', 'skipped'])),
    plan && addContribution(plan, 1 + below(9000), '2027-03-09'),
    undoLastChange(),
    restoreBackup(backup),
  ]);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-10T09:00') }));
afterEach(() => jest.useRealTimers());

test.each([1, 2, 3])(
  'killed at any write of run %d, on storage that is slow and at times full, the app reopens after a whole action',
  async seed => {
    const chance = seededChance(seed);
    const storage = memoryStorage({ ...storeV1 });
    const store = await launchStore({ storage });
    const entries = entriesOf(store.getState().records, BACKED_UP).filter(e =>
      isLive(e.record),
    );

    const waiting = [];
    storage.setMany = texts =>
      new Promise((resolve, reject) =>
        waiting.push({
          texts,
          resolve,
          reject,
          records: store.getState().records,
        }),
      );
    let written = 0;
    async function finishWrite(isFull) {
      expect(waiting).toHaveLength(1);
      const { texts, resolve, reject, records } = waiting.pop();
      if (isFull) {
        reject(new Error('Storage is full'));
      } else {
        Object.assign(storage.texts, texts);
        expect(inWriting(await reopened(storage.texts))).toBe(
          inWriting(records),
        );
        written++;
        resolve();
      }
      await settled();
      expect(store.getState().saving.lastSaveFailed).toBe(isFull);
    }

    for (let step = 0; step < 150; step++) {
      const edit = anEdit(chance, store.getState(), { entries });
      store.dispatch(edit ?? saveRequested());
      await settled();
      if (waiting.length > 0 && chance.below(4)) {
        await finishWrite(!chance.below(4));
      }
    }
    store.dispatch(saveRequested());
    await settled();
    while (waiting.length > 0) {
      await finishWrite(false);
    }
    expect(written).toBeGreaterThan(50);
    expect(inWriting(await reopened(storage.texts))).toBe(
      inWriting(store.getState().records),
    );
  },
);

test.each([
  ['Shift added on Mon 1 Mar', shifts.enterShift(null, early, ['2027-03-01'])],
  ['Backup restored', restoreBackup({ entries: [] })],
])('“%s” is held back until it is true', async (message, edit) => {
  const storage = memoryStorage({ ...storeV1 });
  const store = await launchStore({ storage });
  storage.broken = true;
  store.dispatch(edit);
  await settled();
  expect(store.getState().toast).toMatchObject({ message, unsaved: true });

  storage.broken = false;
  await jest.advanceTimersByTimeAsync(5000);
  expect(store.getState().toast).toMatchObject({ message, unsaved: false });
});

test('a stored or backed-up record with any value in any field is read or refused', () => {
  const odd = fc.constantFrom(
    '',
    '__proto__',
    '2027-02-30',
    '24:00',
    -1,
    1e300,
    undefined,
  );
  const values = fc.sample(fc.oneof(odd, fc.jsonValue()), {
    seed: 5,
    numRuns: 40,
  });
  for (const key of PAGES) {
    const record = Object.assign({}, ...JSON.parse(storeV1[key]));
    for (const field of Object.keys(record)) {
      const text = JSON.stringify(
        values.map(value => ({ ...record, [field]: value })),
      );
      const { entries, whole } = readPage(key, text);
      expect(whole).toBe(false);
      expect(() => withEntries(NO_RECORDS, entries)).not.toThrow();
    }
  }
});

test.each(PAGES)(
  'with %s cut off, the rest opens, the user is told and the text is kept',
  async key => {
    const { [key]: whole, ...others } = storeV1;
    const cut = whole.slice(0, -9);
    const storage = memoryStorage({ ...others, [key]: cut });
    expect(await reopened(storage.texts)).toEqual(await reopened(others));

    const store = await launchStore({ storage });
    await store.catchUp();
    expect(store.getState().saving).toMatchObject({
      stage: 'open',
      damagedKeys: [key],
    });
    expect(Object.values(storage.texts)).toContain(cut);
  },
);

test.each([
  [
    ['shifts/me/2027-04', 'shifts/p/2027-03'],
    ', including shifts in March 2027 and April 2027.',
  ],
  [['bills/all/c', 'occurrences/car/2027'], ', including bills and payments.'],
  [['patterns/me/p', 'patternGaps/me/2027-05'], ', including shift patterns.'],
  [['outbox/shifts.me/2027-03'], '.'],
])('damage to %s is named', (pages, words) => {
  expect(damageMessage(pages.map(page => `page/${page}`))).toContain(
    `couldn’t be read${words}`,
  );
});
