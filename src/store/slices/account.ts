import { createAction, createReducer } from '@reduxjs/toolkit';
import type { Cloud } from '../../services/cloud';
import type { CloudUser, Provider } from '../../types/account';

/** Signing in with a provider, signing out or deleting. */
export type AccountTask = Provider | 'signOut' | 'delete';

interface AccountState {
  /** Undefined until the saved session has been looked for. */
  user: CloudUser | null | undefined;
  task: AccountTask | null;
}

export const userChanged = createAction<CloudUser | null>(
  'account/userChanged',
);
export const taskChanged = createAction<AccountTask | null>(
  'account/taskChanged',
);

export function accountReducer({ cloud }: { cloud: Cloud | null }) {
  const initial: AccountState = {
    user: cloud ? undefined : null,
    task: null,
  };
  return createReducer(initial, builder => {
    builder
      .addCase(userChanged, (account, { payload }) => {
        account.user = payload;
      })
      .addCase(taskChanged, (account, { payload }) => {
        account.task = payload;
      });
  });
}
