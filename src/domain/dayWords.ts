import type { ClockStyle } from '../types/conventions';
import type { Day, DayRange, Month, Time, Weekday } from '../types/days';
import {
  dayOfMonth,
  daysBetween,
  monthNumberOf,
  monthOf,
  weekdayOf,
  yearOf,
} from './days';

const WEEKDAYS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export function weekdayName(weekday: Weekday): string {
  return WEEKDAYS[weekday];
}

export function shortWeekdayName(weekday: Weekday): string {
  return WEEKDAYS[weekday].slice(0, 3);
}

export function monthName(dayOrMonth: Day | Month): string {
  return MONTHS[monthNumberOf(dayOrMonth) - 1]!;
}

export function shortMonthName(dayOrMonth: Day | Month): string {
  return monthName(dayOrMonth).slice(0, 3);
}

/** "March 2027" */
export function monthTitle(month: Month): string {
  return `${monthName(month)} ${yearOf(month)}`;
}

/** "15 Mar", with the year where `today` is given and is in another. */
export function dayAndMonth(day: Day, today: Day = day): string {
  const year = yearOf(day) === yearOf(today) ? '' : ` ${yearOf(day)}`;
  return `${dayOfMonth(day)} ${shortMonthName(day)}${year}`;
}

/** "Mon 15 Mar", with the year where `today` is given and is in another. */
export function shortDay(day: Day, today?: Day): string {
  return `${shortWeekdayName(weekdayOf(day))} ${dayAndMonth(day, today)}`;
}

/** "Mon 15 Mar 2027" */
export function shortDayWithYear(day: Day): string {
  return `${shortDay(day)} ${yearOf(day)}`;
}

const abbreviations = (names: readonly string[]) =>
  names.map(name => name.slice(0, 3)).join('|');

const SHORT_DAY = new RegExp(
  `\\b((${abbreviations(WEEKDAYS)}) )?\\d\\d? (${abbreviations(MONTHS)})\\b`,
  'g',
);

/** Joins each "Mon 15 Mar" in a text with spaces at which no line breaks. */
export function keepDaysWhole(text: string): string {
  return text.replace(SHORT_DAY, day => day.replaceAll(' ', '\u00a0'));
}

/** "Monday 15 March" */
export function longDay(day: Day): string {
  return `${weekdayName(weekdayOf(day))} ${dayOfMonth(day)} ${monthName(day)}`;
}

/** "Monday 15 March 2027" */
export function longDayWithYear(day: Day): string {
  return `${longDay(day)} ${yearOf(day)}`;
}

/** "8 – 14 March", or "29 Mar – 4 Apr". */
export function rangeTitle({ from, to }: DayRange): string {
  return monthOf(from) === monthOf(to)
    ? `${dayOfMonth(from)} – ${dayOfMonth(to)} ${monthName(to)}`
    : `${dayAndMonth(from)} – ${dayAndMonth(to)}`;
}

/** "today", "tomorrow", "in 12 days", "yesterday", "3 days ago". */
export function distanceInWords(day: Day, today: Day): string {
  const distance = daysBetween(today, day);
  return (
    ['yesterday', 'today', 'tomorrow'][distance + 1] ??
    (distance > 0 ? `in ${distance} days` : `${-distance} days ago`)
  );
}

/** "19:30", or "7:30pm". */
export function clockTime(time: Time, clock: ClockStyle): string {
  if (clock === 24) {
    return time;
  }
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}${hour < 12 ? 'am' : 'pm'}`;
}
