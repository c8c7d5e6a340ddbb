import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { rememberBy } from '../domain/remember';
import type { Services } from '../services';
import { keepAlarmsSet } from './alarms/keepAlarmsSet';
import { keepBillsPaid } from './bills/keepBillsPaid';
import { keepEntitled } from './premium/keepEntitled';
import { keepSaved } from './saving/keepSaved';
import { readSurroundings, surroundingsRead } from './slices/surroundings';
import { rootReducer, type ListenerKit } from './state';
import { keepSignedIn } from './sync/keepSignedIn';
import { keepSynced } from './sync/keepSynced';
import { syncOnce } from './sync/syncOnce';

export function createStore(services: Services) {
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: rootReducer(services),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  const kit: ListenerKit = {
    listen: listeners.startListening as ListenerKit['listen'],
    dispatch: store.dispatch,
    getState: store.getState,
    services,
  };
  const { open, save } = keepSaved(kit);
  const readEntitlement = keepEntitled(kit);
  const payBills = keepBillsPaid(kit);
  const setAlarms = keepAlarmsSet(kit);
  keepSynced(kit);
  const followSession = keepSignedIn(kit);

  async function actOnRecords() {
    await payBills();
    await setAlarms();
    await save();
  }

  /** What opening the app sets off, as one job that a background refresh can wait for. */
  async function catchUp() {
    store.dispatch(surroundingsRead(readSurroundings(services.locale)));
    await Promise.all([open(), readEntitlement()]);
    // The system may end the refresh before the network answers.
    await actOnRecords();
    if (await syncOnce(kit, followSession)) {
      await actOnRecords();
    }
  }

  return { ...store, catchUp };
}

/** The screens and a background refresh share one store: two would overwrite each other's pages. */
export const storeFor = rememberBy(createStore);
