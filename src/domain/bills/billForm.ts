import * as v from 'valibot';
import type { Day } from '../../types/days';
import { dayField } from '../../types/records/fields';
import type { Draft } from '../../types/records/kind';
import {
  accountSchema,
  billSchema,
  type Account,
  type Bill,
} from '../../types/records/money';
import { dayOfMonth, monthLength } from '../days';
import { figureOf } from '../money/amounts';
import { parseAmount } from '../money/parseAmount';
import { UNASSIGNED } from './billWords';
import { dateAtTurn, termsOn, turnAt } from './dueDates';
import { suggestedLogo } from './logos';
import { lastDueUnder } from './terms';

const answersSchema = v.object({
  ...v.pick(billSchema, [
    'name',
    'currency',
    'frequency',
    'firstDue',
    'accountId',
    'helpSave',
    'splitMonthly',
    'autoPaid',
  ]).entries,
  amount: v.string(),
  lastDue: v.optional(dayField),
  /** Absent while the logo follows the name. */
  logoKey: v.optional(v.string()),
  /** The due date that is being changed, with all later ones. */
  from: v.optional(dayField),
});

export const billFormSchema = v.pipe(
  answersSchema,
  v.forward(
    v.partialCheck(
      [['amount'], ['currency']],
      ({ amount, currency }) => parseAmount(amount, currency).ok,
      ({ input }) => {
        const read = parseAmount(input.amount, input.currency);
        return read.ok ? '' : read.reason;
      },
    ),
    ['amount'],
  ),
  v.forward(
    v.partialCheck(
      [['frequency'], ['firstDue'], ['lastDue']],
      ({ frequency, firstDue, lastDue = firstDue }) =>
        frequency === 'once' || lastDue >= firstDue,
      'The last due date is before the first',
    ),
    ['lastDue'],
  ),
  v.rawTransform(({ dataset, NEVER }) => {
    const { amount, ...answers } = dataset.value;
    const read = parseAmount(amount, answers.currency);
    return {
      ...answers,
      amountMinor: read.ok ? read.value : NEVER,
      lastDue: answers.frequency === 'once' ? undefined : answers.lastDue,
      logoKey: answers.logoKey ?? suggestedLogo(answers.name),
      helpSave: answers.frequency === 'yearly' && !!answers.helpSave,
      splitMonthly: answers.frequency === 'monthly' && !!answers.splitMonthly,
    };
  }),
);

export type BillAnswers = v.InferInput<typeof billFormSchema>;
export type BillEntry = v.InferOutput<typeof billFormSchema>;

/** With `from`, the form shows that due date and its terms. */
export function answersFor(bill: Draft<Bill>, from?: Day): BillAnswers {
  const { name, accountId } = bill;
  const terms = termsOn(bill, from);
  return {
    name,
    amount: figureOf(terms),
    currency: terms.currency,
    frequency: terms.frequency,
    firstDue: from ?? bill.firstDue,
    lastDue: lastDueUnder(terms, bill),
    accountId,
    logoKey: bill.logoKey === suggestedLogo(name) ? undefined : bill.logoKey,
    helpSave: !!bill.helpSave,
    splitMonthly: !!bill.splitMonthly,
    autoPaid: !!bill.autoPaid,
    from,
  };
}

/** A last due date moves with the others, or a later day would lose the final payment. */
export function datesMovedTo(
  { frequency, firstDue, lastDue }: BillAnswers,
  day: Day,
): Pick<BillAnswers, 'firstDue' | 'lastDue'> {
  const last = lastDue ? turnAt(frequency, firstDue, lastDue) : NaN;
  // 30 June may stand for the 31st.
  const endsOnPayment =
    Number.isInteger(last) || dayOfMonth(firstDue) === monthLength(firstDue);
  const left = Math.floor(last) - Math.trunc(turnAt(frequency, firstDue, day));
  return endsOnPayment && left >= 0
    ? { firstDue: day, lastDue: dateAtTurn(frequency, day, left) }
    : { firstDue: day };
}

/** A form with one amount, which comes out in minor units. */
export function amountFormSchema(currency: string, allowsZero = false) {
  return v.object({
    amount: v.pipe(
      v.string(),
      v.rawTransform(({ dataset, addIssue, NEVER }) => {
        const read = parseAmount(dataset.value, currency, allowsZero);
        if (read.ok) {
          return read.value;
        }
        addIssue({ message: read.reason });
        return NEVER;
      }),
    ),
  });
}

export const accountFormSchema = v.pick(accountSchema, ['name', 'kind']);

export type AccountEntry = v.InferOutput<typeof accountFormSchema>;

/** Two cards with one name could not be told apart. */
export function isAccountNameTaken(
  name: string,
  accounts: readonly Account[],
): boolean {
  return [UNASSIGNED, ...accounts.map(account => account.name)].some(
    taken => taken.toLowerCase() === name.toLowerCase(),
  );
}
