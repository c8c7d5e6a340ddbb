import * as v from 'valibot';
import type { Day } from '../../types/days';
import { dayField } from '../../types/records/fields';
import type { Draft } from '../../types/records/kind';
import { billSchema, type Bill } from '../../types/records/money';
import { figureOf } from '../money/amounts';
import { parseAmount } from '../money/parseAmount';
import { termsOn } from './dueDates';
import { suggestedLogo } from './logos';
import { lastDueFrom } from './terms';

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
    lastDue: lastDueFrom(bill, from),
    accountId,
    logoKey: bill.logoKey === suggestedLogo(name) ? undefined : bill.logoKey,
    helpSave: !!bill.helpSave,
    splitMonthly: !!bill.splitMonthly,
    autoPaid: !!bill.autoPaid,
    from,
  };
}
