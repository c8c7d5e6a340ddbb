import type { ClockStyle } from '../../types/conventions';
import type { Duty, ShiftType } from '../../types/records/rota';
import { clockTime } from '../dayWords';
import { daysToFinish, isWork } from './duty';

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
