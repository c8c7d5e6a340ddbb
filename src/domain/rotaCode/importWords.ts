import type { ClockStyle } from '../../types/conventions';
import type { Day, DayRange } from '../../types/days';
import type { Duty } from '../../types/records/rota';
import { daysBetween, dayOfMonth, weekdayOf } from '../days';
import { shortDay, shortWeekdayName } from '../dayWords';
import { isWork } from '../shifts/duty';
import { dutyHours, dutyTitle, TYPE_NAMES } from '../shifts/dutyWords';
import { counted, listed } from '../words';
import type { Replacement } from './replacement';

const FORTNIGHT = 14;
const DAYS_NAMED = 4;
/** All that tells the length of a shift with hidden times. */
const NIGHTS = ['', ', overnight', ', over two nights'];

export interface DayWording {
  title: string;
  detail: string;
}

/** "Tue 9", with the month where the range is long enough to need it. */
function dayLabel(day: Day, { from, to }: DayRange): string {
  return daysBetween(from, to) < FORTNIGHT
    ? `${shortWeekdayName(weekdayOf(day))} ${dayOfMonth(day)}`
    : shortDay(day);
}

function typesOf(duties: readonly Duty[]): string {
  return (
    duties.map(({ type }) => TYPE_NAMES[type]).join(' + ') || TYPE_NAMES.off
  );
}

function hoursOf(duties: readonly Duty[], clock: ClockStyle): string {
  return duties
    .filter(isWork)
    .map(
      duty =>
        dutyHours(duty, clock) + (duty.start ? '' : NIGHTS[duty.midnights]),
    )
    .join(' + ');
}

function namesOf(duties: readonly Duty[]): string {
  const names = duties.map(
    duty => dutyTitle(duty) + (duty.location ? ` at ${duty.location}` : ''),
  );
  return names.join(' + ') || 'Blank';
}

/** "Tue 9: Early" over "06:00 – 14:00", for a day that had not been shared before. */
export function arrivalInWords(
  { date, after }: Replacement,
  range: DayRange,
  clock: ClockStyle,
): DayWording {
  return {
    title: `${dayLabel(date, range)}: ${typesOf(after)}`,
    detail: hoursOf(after, clock),
  };
}

/** "Tue 9: Late → Off". Where the type stays, the line under it says what does not. */
export function differenceInWords(
  { date, before, after }: Replacement,
  range: DayRange,
  clock: ClockStyle,
): DayWording {
  const changeIn = (words: (duties: readonly Duty[]) => string) =>
    words(before) === words(after) ? '' : `${words(before)} → ${words(after)}`;
  const hours = (duties: readonly Duty[]) => hoursOf(duties, clock);
  const newType = changeIn(typesOf);
  return {
    title: `${dayLabel(date, range)}: ${newType || typesOf(after)}`,
    detail: newType ? hours(after) : changeIn(hours) || changeIn(namesOf),
  };
}

/** "Tue 9 and Wed 10", or "12 days". */
export function daysInWords(days: readonly Day[], range: DayRange): string {
  return days.length > DAYS_NAMED
    ? counted(days.length, 'day')
    : listed(days.map(day => dayLabel(day, range)));
}
