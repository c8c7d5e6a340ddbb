import * as v from 'valibot';
import type { Day } from '../../types/days';
import { dayField } from '../../types/records/fields';
import { amountFormSchema } from '../money/amountForm';
import { moneyInWords } from '../money/amounts';

export function contributionFormSchema(currency: string, today: Day) {
  return v.object({
    ...amountFormSchema(currency).entries,
    date: v.pipe(dayField, v.maxValue(today, 'Choose today or an earlier day')),
  });
}

/** For an amount that is set rather than added, and so may be nothing. */
export function balanceFormSchema(currency: string, mostMinor = Infinity) {
  return v.object({
    amount: v.pipe(
      amountFormSchema(currency, true).entries.amount,
      v.maxValue(
        mostMinor,
        () =>
          `Only ${moneyInWords({ amountMinor: mostMinor, currency })} is saved`,
      ),
    ),
  });
}
