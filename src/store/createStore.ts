import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services';
import { rootReducer } from './state';

export function createStore(services: Services) {
  return configureStore({
    reducer: rootReducer(services),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
