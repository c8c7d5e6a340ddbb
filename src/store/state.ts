import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services';
import { recordsReducer } from './slices/records';
import { surroundingsReducer } from './slices/surroundings';
import { toastSlice } from './slices/toast';

export function rootReducer(services: Services) {
  return combineReducers({
    records: recordsReducer,
    surroundings: surroundingsReducer(services.locale),
    toast: toastSlice.reducer,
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
