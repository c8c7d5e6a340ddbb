import * as v from 'valibot';
import { accountSchema, type Account } from '../../types/records/money';
import { isSameName } from '../words';
import { UNASSIGNED } from './billWords';

export const accountFormSchema = v.pick(accountSchema, ['name', 'kind']);

export type AccountEntry = v.InferOutput<typeof accountFormSchema>;

/** Two cards with one name could not be told apart. */
export function isAccountNameTaken(
  name: string,
  accounts: readonly Account[],
): boolean {
  return [UNASSIGNED, ...accounts.map(account => account.name)].some(taken =>
    isSameName(taken, name),
  );
}
