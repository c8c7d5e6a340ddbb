import type { ClockStyle } from '../../types/conventions';
import type { Time } from '../../types/days';
import type { Stint } from '../../types/overlap';
import type { Duty } from '../../types/records/rota';
import { clockTime } from '../dayWords';
import { fillsDay } from '../shifts/stints';
import { dutyTitle } from '../shifts/dutyWords';

/** "7am" or "10:30p": the 12-hour clock in the six characters that a phone's cell holds. */
export function briefTime(time: Time, clock: ClockStyle): string {
  const whole = clockTime(time, clock);
  if (clock === 24) {
    return whole;
  }
  return time.endsWith(':00') ? whole.replace(':00', '') : whole.slice(0, -1);
}

/** "ICU, Night, 19:30 to 08:00" */
export function spokenDuty(duty: Duty, clock: ClockStyle): string {
  const title = dutyTitle(duty, ', ');
  return duty.start && duty.end
    ? `${title}, ${clockTime(duty.start, clock)} to ${clockTime(duty.end, clock)}`
    : title;
}

/** How much of a day an earlier day's shift takes: "all day", "until 08:00". */
export function runningWords(stint: Stint, clock: ClockStyle): string {
  if (fillsDay(stint)) {
    return 'all day';
  }
  const { end } = stint.shift;
  return `until ${end ? clockTime(end, clock) : 'the morning'}`;
}
