import { setTimeout as pause } from 'node:timers/promises';
import { commitRestore } from '../../src/store/commit';
import { aPerson } from '../support/records';
import { aDevice, closeDevices, inStep, twoDevices } from './support/devices';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** A corrected clock leads by up to half a second. It lags by that and the time its answer took. */
const MOST_LEAD_MS = 1000;
const MOST_LAG_MS = 6000;

const trueNow = Date.now;
const named = (id, name) => aPerson(id, { name });

// The devices share this process's clock, so only one runs while it is wrong.
function setClock(error) {
  Date.now = () => trueNow() + error;
}

afterEach(() => {
  Date.now = trueNow;
  return closeDevices();
});

describe.each([
  ['fast', YEAR_MS],
  ['slow', -YEAR_MS],
])('with a clock a year %s', (_, error) => {
  test('offline edits win and lose by when they were really made', async () => {
    const { user, phone, tablet } = await twoDevices([
      aPerson('a'),
      aPerson('b'),
    ]);
    await phone.kill();
    tablet.edit(named('a', 'Earlier'));
    await pause(MOST_LAG_MS);
    setClock(error);
    phone.edit(named('a', 'Phone'), named('b', 'Phone'), aPerson('New'));
    setClock(0);
    await pause(MOST_LEAD_MS);
    tablet.edit(named('b', 'Later'));
    await tablet.reaches('synced');
    await tablet.kill();

    setClock(error);
    await phone.signIn(user);
    expect(phone.names()).toEqual(['Later', 'New', 'Phone']);
    const { updatedAt } = await phone.cloud.read('people', 'New');
    expect(Math.abs(updatedAt - trueNow())).toBeLessThan(300_000);
  });

  test('edits from before and after the first sign-in get true times', async () => {
    setClock(error);
    const phone = await aDevice([aPerson('Before')]);
    await phone.signIn(`clock-${Date.now()}`);
    phone.edit(aPerson('After'));
    await phone.reaches('synced');
    for (const id of ['Before', 'After']) {
      const { updatedAt } = await phone.cloud.read('people', id);
      expect(Math.abs(updatedAt - trueNow())).toBeLessThan(300_000);
    }
  });

  test('a record edited offline before and after the clock is put right is sent', async () => {
    const { user, phone, tablet } = await twoDevices([aPerson('a')]);
    await phone.kill();
    setClock(error);
    phone.edit(named('a', 'First'));
    setClock(0);
    phone.edit(named('a', 'Second'));
    phone.edit(named('a', 'Third'));
    await phone.signIn(user);
    await inStep(phone, tablet);
    expect(tablet.names()).toEqual(['Third']);
  });

  test('a change of clock while syncing, and back, loses no edit', async () => {
    const { phone, tablet } = await twoDevices([aPerson('a')]);
    setClock(error);
    phone.run(commitRestore([named('a', 'Restored'), aPerson('b')]));
    await inStep(phone, tablet);
    setClock(0);
    phone.edit(named('b', 'Edited'));
    await pause(MOST_LEAD_MS);
    tablet.edit(aPerson('New'));
    await inStep(phone, tablet);
    expect(tablet.names()).toEqual(['Edited', 'New', 'Restored']);
  });
});
