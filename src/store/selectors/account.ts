import type { AccountState } from '../slices/account';

type RootState = { account: AccountState };

/** Null when signed out, and undefined until that is known. */
export const selectUser = (state: RootState) => state.account.user;

export const selectAccountTask = (state: RootState) => state.account.task;
