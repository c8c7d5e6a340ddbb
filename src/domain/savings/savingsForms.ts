import * as v from 'valibot';
import type { Day } from '../../types/days';
import { dayField } from '../../types/records/fields';
import { moneyInWords } from '../money/amounts';
import { parseAmount } from '../money/parseAmount';

/** "0", "0.00" or "£0,00". */
const ZERO = /^\D{0,4}0+([.,]0*)?\D{0,4}$/;

function amountField(currency: string, allowsZero: boolean) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.rawTransform(({ dataset: { value }, addIssue, NEVER }) => {
      if (allowsZero && ZERO.test(value)) {
        return 0;
      }
      const read = parseAmount(value, currency);
      if (read.ok) {
        return read.value;
      }
      addIssue({ message: read.reason });
      return NEVER;
    }),
  );
}

export function contributionFormSchema(currency: string, today: Day) {
  return v.object({
    amount: amountField(currency, false),
    date: v.pipe(dayField, v.maxValue(today, 'Choose today or an earlier day')),
  });
}

/** For an amount that is set rather than added, and so may be nothing. */
export function balanceFormSchema(currency: string, mostMinor = Infinity) {
  return v.object({
    amount: v.pipe(
      amountField(currency, true),
      v.maxValue(
        mostMinor,
        () =>
          `Only ${moneyInWords({ amountMinor: mostMinor, currency })} is saved`,
      ),
    ),
  });
}
