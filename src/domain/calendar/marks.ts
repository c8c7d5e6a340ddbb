import type { DayMarks } from '../../types/calendar';
import type { Payday } from '../paydays/paydays';

export function signOf(currency: string): string {
  return (0)
    .toLocaleString('en-GB', { style: 'currency', currency })
    .replace(/[\d.\s]/g, '');
}

export function marksOf(
  paydays: readonly Payday[],
  currency: string,
): DayMarks {
  return new Map(
    paydays.map(({ date }) => [
      date,
      { words: 'Payday', coin: signOf(currency) },
    ]),
  );
}
