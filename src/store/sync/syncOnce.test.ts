import {
  aPlan,
  at,
  onTheClock,
  startingAt,
} from '../../../test/support/alarms';
import { aBill } from '../../../test/support/money';
import { BOUGHT, memoryKeychain } from '../../../test/support/premium';
import { aShift } from '../../../test/support/records';
import {
  launchStore,
  settled,
  testServices,
} from '../../../test/support/services';
import { put } from '../../domain/records/changes';
import { docOf } from '../../domain/sync/outbox';
import { CloudRefusal } from '../../services/cloudRecords';
import { lazyCloud } from '../../services/firebase/lazyCloud';
import { commit } from '../commit';
import { createStore } from '../createStore';
import { selectSyncStatus } from '../selectors/sync';
import { syncStopped } from '../slices/sync';

const SHIFT = aShift('2027-03-12');
const LINK = {
  id: 'only',
  uid: 'mine',
  deviceId: 'phone',
  signedIn: true,
  clockOffset: 0,
  checkedAt: at('2027-03-10 09:00'),
};

beforeEach(() => jest.useFakeTimers({ now: LINK.checkedAt }));
afterEach(() => jest.useRealTimers());

/** Each listener hears once, and late, like one whose app is then suspended. */
function slowServer() {
  const docs = [];
  return {
    records: {
      uid: LINK.uid,
      serverTime: async () => Date.now(),
      write: async written => docs.push(...written),
      watch(collection, _, watcher) {
        settled().then(() =>
          watcher.onCurrent(docs.filter(doc => doc.collection === collection)),
        );
        return () => {};
      },
    },
    editOnTablet({ kind, record }, fields = {}) {
      jest.setSystemTime(Date.now() + 60_000);
      const updatedAt = Date.now();
      const entry = { kind, record: { ...record, ...fields, updatedAt } };
      docs.push(
        docOf({ entry, queued: { updatedAt } }, { deviceId: 'tablet' }),
      );
    },
  };
}

/** A closed app that has an alarm set for 05:30. No timer fires unless a test says so. */
async function closedPhone({ link = {}, unsent = [] } = {}) {
  const device = testServices({ keychain: memoryKeychain(BOUGHT) });
  const { dispatch } = await launchStore(device);
  dispatch(
    commit([SHIFT, aPlan(), put('alarmSwitch', { id: 'only', wanted: true })]),
  );
  dispatch(commit([put('syncLink', { ...LINK, ...link })]));
  dispatch(commit(unsent));
  await settled();
  device.storage.texts.hasSession = 'true';

  const server = slowServer();
  const connection = {
    watchSession: listener =>
      listener({ user: { uid: server.records.uid }, records: server.records }),
    watchEntitlement: () => () => {},
  };
  const connect = jest.fn(async () => connection);
  const cloud = lazyCloud({ prompts: {}, storage: device.storage, connect });
  return {
    ...server,
    device,
    cloud,
    connect,
    connection,
    store: createStore({ ...device, cloud }),
    ringsAt: () =>
      [...device.alarms.alarms.values()].map(({ fireAt }) =>
        onTheClock(fireAt),
      ),
  };
}

test('a refresh acts on, and saves, what was changed on another device', async () => {
  const { store, device, editOnTablet, ringsAt } = await closedPhone();
  editOnTablet(SHIFT, startingAt('06:00'));
  editOnTablet(
    aBill('Rent', '2027-03-11', { autoPaid: true, autoPaidFrom: '2027-03-10' }),
  );
  jest.setSystemTime(at('2027-03-11 03:00'));

  await store.catchUp();

  expect(ringsAt()).toEqual(['2027-03-12 04:30']);
  const saved = page => JSON.parse(device.storage.texts[`page/${page}`]);
  expect(saved('shifts/me/2027-03')).toMatchObject([{ start: '06:00' }]);
  expect(saved('occurrences/Rent/2027')).toMatchObject([{ status: 'paid' }]);
});

test('a suspended app asks the server again, though it last said synced', async () => {
  const { store, editOnTablet, ringsAt } = await closedPhone();
  await store.catchUp();
  expect(selectSyncStatus(store.getState())).toBe('synced');
  editOnTablet(SHIFT, startingAt('08:00'));

  await store.catchUp();

  expect(ringsAt()).toEqual(['2027-03-12 06:30']);
});

test('a refresh sends what was waiting', async () => {
  const { store, records } = await closedPhone({
    unsent: [aShift('2027-06-01')],
  });
  const write = jest.spyOn(records, 'write');
  await store.catchUp();
  expect(write.mock.calls).toMatchObject([[[{ collection: 'shifts' }]]]);
  expect(selectSyncStatus(store.getState())).toBe('synced');
});

test('the local pass is saved even if the server never answers', async () => {
  const { store, device, records } = await closedPhone({
    unsent: [
      aBill('Rent', '2027-03-11', {
        autoPaid: true,
        autoPaidFrom: '2027-03-10',
      }),
    ],
  });
  jest.setSystemTime(at('2027-03-11 03:00'));

  const savedWhenAsked = await new Promise(resolve => {
    records.serverTime = () => {
      resolve(device.storage.texts['page/occurrences/Rent/2027']);
      return new Promise(() => {});
    };
    store.catchUp();
  });

  expect(JSON.parse(savedWhenAsked)).toMatchObject([{ status: 'paid' }]);
});

const failing = cause => () => Promise.reject(cause);

test.each([
  [
    'the phone is offline',
    'offline',
    { records: { serverTime: failing(new Error('No network')) } },
  ],
  [
    'the server refuses',
    'notSynced',
    { records: { serverTime: failing(new CloudRefusal()) } },
  ],
  ['sync has a question', 'asking', { records: { uid: 'another' } }],
  [
    'the session has gone',
    'off',
    { connection: { watchSession: listener => listener(null) } },
  ],
])('a refresh ends, each time, when %s', async (_, status, trouble) => {
  const phone = await closedPhone({ unsent: [aShift('2027-06-01')] });
  Object.assign(phone.records, trouble.records);
  Object.assign(phone.connection, trouble.connection);

  await phone.store.catchUp();
  await phone.store.catchUp();

  expect(selectSyncStatus(phone.store.getState())).toBe(status);
  expect(phone.ringsAt()).toEqual(['2027-03-12 05:30']);
});

test('a signed-out phone does not load Firebase', async () => {
  const { store, connect } = await closedPhone({ link: { signedIn: false } });
  await store.catchUp();
  expect(connect).not.toHaveBeenCalled();
});

test('a refresh ends when storage cannot be read', async () => {
  const { store, device, connect } = await closedPhone();
  device.storage.broken = true;
  await store.catchUp();
  expect(connect).not.toHaveBeenCalled();
});

test('a build without Firebase does not wait for the account that its data came from', async () => {
  const store = createStore((await closedPhone()).device);
  await store.catchUp();
  expect(selectSyncStatus(store.getState())).toBe('off');
});

test('sync that was stopped, as for deleting the account, stays stopped', async () => {
  const { store } = await closedPhone();
  await store.catchUp();
  store.dispatch(syncStopped());
  await store.catchUp();
  expect(selectSyncStatus(store.getState())).toBe('off');
});

test('the session is followed once, whoever asks first', async () => {
  const { store, cloud } = await closedPhone();
  const watchSession = jest.spyOn(cloud, 'watchSession');
  await store.catchUp();
  await jest.advanceTimersByTimeAsync(1000);
  expect(watchSession).toHaveBeenCalledTimes(1);
});
