import type { Day, Month, Weekday } from '../../types/days';
import { addDays, dayIn, weekdayOf, weekRange, wrap } from '../days';

export function isWeekend(day: Day): boolean {
  return weekdayOf(day) % 6 === 0;
}

/** The first such weekday on or after `day`. */
export function weekdayFrom(day: Day, weekday: Weekday): Day {
  return addDays(day, wrap(weekday - weekdayOf(day), 7));
}

export function lastWeekdayIn(month: Month, weekday: Weekday): Day {
  return weekRange(dayIn(month, 31), weekday).from;
}
