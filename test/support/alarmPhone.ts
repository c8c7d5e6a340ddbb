import { memoryAlarms } from '../../dev/alarms';
import { commit } from '../../src/store/commit';
import {
  foregrounded,
  readSurroundings,
  surroundingsRead,
} from '../../src/store/slices/surroundings';
import { turnAlarmsOn } from '../../src/store/thunks/alarms';
import { aPlan, at, onTheClock } from './alarms';
import { BOUGHT, memoryKeychain } from './premium';
import { launchStore, memoryStorage, settled } from './services';

const locale = {
  conventions: () => ({ weekStart: 1, clock: 24, currency: 'GBP' }),
};

/**
 * A store on Wed 10 March 2027 at 09:00, whose early shifts only wake, and
 * whose alarms have been switched on. It fakes Jest's timers.
 */
export async function phoneWithAlarms(
  changes,
  { premium = true, ...outcomes } = {},
) {
  jest.useFakeTimers({ now: at('2027-03-10 09:00') });
  const device = memoryAlarms(() => outcomes);
  const services = {
    locale,
    alarms: device,
    storage: memoryStorage(),
    keychain: premium ? memoryKeychain(BOUGHT) : memoryKeychain(),
  };
  // A pass makes a call for each alarm, so it takes more turns than a save.
  const idle = () => jest.advanceTimersByTimeAsync(0).then(settled);
  let store = await launchStore(services);
  const phone = {
    device,
    outcomes,
    services,
    read: select => select(store.getState()),
    ringsAt: () =>
      [...device.alarms.values()].map(alarm => onTheClock(alarm.fireAt)).sort(),
    async run(...actions) {
      actions.forEach(action => store.dispatch(action));
      await idle();
    },
    change: (...made) => phone.run(commit(made)),
    comeBack: () => phone.run(foregrounded()),
    waitUntil(time) {
      jest.setSystemTime(at(time));
      return phone.run(surroundingsRead(readSurroundings(locale)));
    },
    async relaunch() {
      store = await launchStore(services);
      await idle();
    },
  };
  await phone.change(aPlan(), ...changes);
  await phone.run(turnAlarmsOn());
  return phone;
}
