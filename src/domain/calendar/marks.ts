import type { DayMark, DayMarks } from '../../types/calendar';
import type { Day } from '../../types/days';
import type { BillMarks } from '../../types/money';
import { currencySymbol } from '../money/currencies';
import type { Payday } from '../paydays/paydays';
import { counted } from '../words';

const MOST_PRESSING_FIRST = ['overdue', 'due', 'paid'] as const;

export function dayMarks(
  paydays: readonly Pick<Payday, 'date'>[],
  bills: ReadonlyMap<Day, BillMarks>,
  currency: string,
): DayMarks {
  const marks = new Map<Day, DayMark>();
  bills.forEach((counts, day) => {
    const states = MOST_PRESSING_FIRST.filter(state => counts[state] > 0);
    if (states.length > 0) {
      const words = states.map(
        state => `${counted(counts[state], 'bill')} ${state}`,
      );
      marks.set(day, { words: words.join(', '), bill: states[0] });
    }
  });
  for (const { date } of paydays) {
    const mark = marks.get(date);
    marks.set(date, {
      ...mark,
      words: mark ? `${mark.words}, Payday` : 'Payday',
      coin: currencySymbol(currency),
    });
  }
  return marks;
}
