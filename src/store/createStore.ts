import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Services } from '../services';
import { keepAlarmsSet } from './alarms/keepAlarmsSet';
import { keepBillsPaid } from './bills/keepBillsPaid';
import { keepEntitled } from './premium/keepEntitled';
import { keepSaved } from './saving/keepSaved';
import { rootReducer, type ListenerKit } from './state';
import { keepSynced } from './sync/keepSynced';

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
  keepSaved(kit);
  keepSynced(kit);
  keepEntitled(kit);
  keepBillsPaid(kit);
  keepAlarmsSet(kit);
  return store;
}
