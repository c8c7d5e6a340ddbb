import { createAction, createReducer } from '@reduxjs/toolkit';
import type { Cloud } from '../../services/cloud';
import type { CloudUser, Provider } from '../../types/account';

/** Signing in with a provider, signing out or deleting. */
export type AccountTask = Provider | 'signOut' | 'delete';

interface AccountState {
  /** Undefined until the saved session has been looked for. */
  user: CloudUser | null | undefined;
  task: AccountTask | null;
  /** The user closed sync's question without answering it. */
  questionPutOff: boolean;
}

export const userChanged = createAction<CloudUser | null>(
  'account/userChanged',
);
export const taskChanged = createAction<AccountTask | null>(
  'account/taskChanged',
);
export const questionPutOff = createAction('account/questionPutOff');
export const questionTakenUp = createAction('account/questionTakenUp');

export function accountReducer({ cloud }: { cloud: Cloud | null }) {
  const initial: AccountState = {
    user: cloud ? undefined : null,
    task: null,
    questionPutOff: false,
  };
  return createReducer(initial, builder => {
    builder
      .addCase(userChanged, (account, { payload }) => {
        account.user = payload;
        account.questionPutOff = false;
      })
      .addCase(taskChanged, (account, { payload }) => {
        account.task = payload;
      })
      .addCase(questionPutOff, account => {
        account.questionPutOff = true;
      })
      .addCase(questionTakenUp, account => {
        account.questionPutOff = false;
      });
  });
}
