import type { ClockStyle } from '../../types/conventions';
import type { Day } from '../../types/days';
import type { Duty, ShiftType } from '../../types/records/rota';
import type { Scope } from '../../types/rota';
import { addDays, DAY_MINUTES } from '../days';
import { clockTime, dayAndMonth, shortDay } from '../dayWords';
import { counted, listed } from '../words';
import { clockMinutes, daysToFinish, isWork } from './duty';

export const TYPE_NAMES: Record<ShiftType, string> = {
  early: 'Early',
  day: 'Day',
  late: 'Late',
  night: 'Night',
  off: 'Off',
  custom: 'Custom',
};

/** "ICU · Night", or "Night" alone where that is also its name. */
export function dutyTitle(duty: Duty, joiner = ' · '): string {
  const typeName = TYPE_NAMES[duty.type];
  return duty.dutyName === typeName
    ? typeName
    : `${duty.dutyName}${joiner}${typeName}`;
}

const LATER_DAYS = ['', ' next day', ' two days later', ' three days later'];

/** A finish at the first midnight needs no words, unless it makes a 24-hour duty. */
function finishDayWords(duty: Duty): string {
  const isPlain = duty.midnights === 0 && duty.start !== duty.end;
  return isPlain ? '' : LATER_DAYS[daysToFinish(duty)]!;
}

/** "19:30 – 08:00 next day" */
export function dutyHours(
  duty: Duty,
  clock: ClockStyle,
  joiner = ' – ',
): string {
  if (!duty.start || !duty.end) {
    return isWork(duty) ? 'Times not shared' : 'All day';
  }
  const start = clockTime(duty.start, clock);
  return `${start}${joiner}${clockTime(duty.end, clock)}${finishDayWords(duty)}`;
}

/** "ICU, Night, 19:30 to 08:00 next day", for a screen reader. */
export function dutySentence(duty: Duty, clock: ClockStyle): string {
  return `${dutyTitle(duty, ', ')}, ${dutyHours(duty, clock, ' to ')}`;
}

/** "19:30–08:00" or "7:30pm–8am", and "08:00, 48 h" for a duty of a day or more. */
export function briefHours(duty: Duty, clock: ClockStyle): string {
  const minutes = clockMinutes(duty);
  const hours =
    duty.start && minutes >= DAY_MINUTES
      ? `${clockTime(duty.start, clock)}, ${+(minutes / 60).toFixed(1)} h`
      : dutyHours({ ...duty, midnights: 0 }, clock, '–');
  return clock === 12 ? hours.replace(/:00/g, '') : hours;
}

/** "12 hours 30 minutes" */
export function lengthInWords(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return [
    hours > 0 && counted(hours, 'hour'),
    minutes % 60 > 0 && counted(minutes % 60, 'minute'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "3 shifts", or "3 days off" where none of them is work. */
export function countedDuties(duties: readonly Duty[]): string {
  return duties.some(isWork)
    ? counted(duties.length, 'shift')
    : `${counted(duties.length, 'day')} off`;
}

/** "My rota", or "Partner’s rota". */
export function rotaName(person?: { name: string }): string {
  return person ? `${person.name}’s rota` : 'My rota';
}

export function scopeInWords(scope: Scope, date: Day): string {
  return {
    day: `Only ${shortDay(date)}`,
    later: `From ${shortDay(date)} onwards`,
    all: 'Earlier days too',
  }[scope];
}

/** "Ward A, Early and ICU, Night", or "No shift". */
export function dayOfDutiesInWords(duties: readonly Duty[]): string {
  return listed(duties.map(duty => dutyTitle(duty, ', '))) || 'No shift';
}

/** "3 Apr and 13 Apr – 17 Apr", from dates in order. */
export function datesInWords(dates: readonly Day[], today: Day): string {
  const firsts = dates.filter(date => !dates.includes(addDays(date, -1)));
  const lasts = dates.filter(date => !dates.includes(addDays(date, 1)));
  return listed(
    firsts.map((first, run) =>
      [...new Set([first, lasts[run]!])]
        .map(date => dayAndMonth(date, today))
        .join(' – '),
    ),
  );
}
