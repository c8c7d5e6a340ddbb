import type { CalendarView } from '../../types/calendar';
import type { Day, DayRange, Month, Weekday } from '../../types/days';
import {
  addDays,
  addMonths,
  dayIn,
  dayOfMonth,
  monthLength,
  monthOf,
  monthRange,
  weekdayOf,
  weekRange,
  wrap,
} from '../days';
import {
  monthName,
  monthTitle,
  rangeTitle,
  shortDay,
  shortMonthName,
} from '../dayWords';

/** The days that a view shows around a day. */
export function periodAround(
  day: Day,
  view: CalendarView,
  weekStart: Weekday,
): DayRange {
  if (view === 'month') {
    return monthRange(monthOf(day));
  }
  return view === 'week' ? weekRange(day, weekStart) : { from: day, to: day };
}

/** The same place in a later period, or with a negative count an earlier one. */
export function periodsOn(day: Day, view: CalendarView, count: number): Day {
  return view === 'month'
    ? dayIn(addMonths(monthOf(day), count), dayOfMonth(day))
    : addDays(day, view === 'week' ? count * 7 : count);
}

/** How a month falls into rows of seven: `lead` blank places come before its 1st. */
export function monthShape(month: Month, weekStart: Weekday) {
  const lead = wrap(weekdayOf(dayIn(month, 1)) - weekStart, 7);
  const length = monthLength(month);
  return { lead, length, rows: Math.ceil((lead + length) / 7) };
}

/** The day at a point of a month's grid, given as fractions of its width and height. */
export function dayAtPoint(
  month: Month,
  weekStart: Weekday,
  across: number,
  down: number,
): Day | undefined {
  const { lead, length, rows } = monthShape(month, weekStart);
  const date = Math.floor(down * rows) * 7 + Math.floor(across * 7) - lead + 1;
  const isOnDay = across >= 0 && across < 1 && date >= 1 && date <= length;
  return isOnDay ? dayIn(month, date) : undefined;
}

const LONGEST_TITLE = 'September 2027'.length;

/** "March 2027", "8 – 14 March" or "Wed 10 Mar". `brief` fits a small phone's header. */
export function periodTitle(
  period: DayRange,
  view: CalendarView,
  brief: boolean,
): string {
  const { from } = period;
  if (view === 'day') {
    return shortDay(from);
  }
  const title =
    view === 'week' ? rangeTitle(period) : monthTitle(monthOf(from));
  return brief || title.length > LONGEST_TITLE
    ? title.replace(monthName(from), shortMonthName(from))
    : title;
}
