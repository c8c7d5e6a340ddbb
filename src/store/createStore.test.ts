import { aPlan, at, onTheClock } from '../../test/support/alarms';
import { aBill } from '../../test/support/money';
import { BOUGHT, memoryKeychain } from '../../test/support/premium';
import { aShift } from '../../test/support/records';
import {
  launchStore,
  settled,
  testServices,
} from '../../test/support/services';
import { put } from '../domain/records/changes';
import { commit } from './commit';
import { storeFor } from './createStore';

afterEach(() => jest.useRealTimers());

test('a background refresh pays bills, sets alarms and saves, with no screen and no timer', async () => {
  jest.useFakeTimers({ now: at('2027-03-10 09:00') });
  const device = testServices({ keychain: memoryKeychain(BOUGHT) });
  (await launchStore(device)).dispatch(
    commit([
      aBill('Rent', '2027-04-01', {
        autoPaid: true,
        autoPaidFrom: '2027-03-10',
      }),
      aShift('2027-04-05'),
      aPlan(),
      put('alarmSwitch', { id: 'only', wanted: true }),
    ]),
  );
  await settled();
  expect(device.alarms.alarms.size).toBe(0);

  jest.setSystemTime(at('2027-04-02 03:00'));
  const services = testServices(device);
  const store = storeFor(services);
  await store.catchUp();

  const held = await device.alarms.held();
  expect(held.map(alarm => onTheClock(alarm.fireAt))).toEqual([
    '2027-04-05 05:30',
  ]);
  expect(device.alarms.shown).toHaveLength(1);
  expect(
    JSON.parse(device.storage.texts['page/occurrences/Rent/2027']),
  ).toMatchObject([{ dueDate: '2027-04-01', status: 'paid' }]);
  expect(storeFor(services)).toBe(store);
});
