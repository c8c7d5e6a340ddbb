import * as v from 'valibot';
import { parseAmount } from './parseAmount';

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
