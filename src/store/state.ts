import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services';
import { accountReducer } from './slices/account';
import { calendarSlice } from './slices/calendar';
import { premiumReducer } from './slices/premium';
import { recordsReducer } from './slices/records';
import { savingSlice } from './slices/saving';
import { surroundingsReducer } from './slices/surroundings';
import { syncSlice } from './slices/sync';
import { toastSlice } from './slices/toast';

export function rootReducer(services: Services) {
  return combineReducers({
    records: recordsReducer,
    surroundings: surroundingsReducer(services.locale),
    saving: savingSlice.reducer,
    toast: toastSlice.reducer,
    calendar: calendarSlice.reducer,
    premium: premiumReducer(services),
    sync: syncSlice.reducer,
    account: accountReducer(services),
  });
}

export type RootState = ReturnType<ReturnType<typeof rootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type Thunk<T = void> = ThunkAction<
  T,
  RootState,
  Services,
  UnknownAction
>;

/** What a long-lived listener is given when the store is made. */
export interface ListenerKit {
  listen: TypedStartListening<RootState, AppDispatch>;
  dispatch: AppDispatch;
  getState(): RootState;
  services: Services;
}
