import type { Day, DayRange } from '../../types/days';
import type { Span, Stint } from '../../types/overlap';
import type { Rota } from '../../types/rota';
import { addDays, DAY_MINUTES, eachDay } from '../days';
import { clockSpan, isWork } from './duty';
import { shiftsOn } from './rota';

/** A day, after the two before it: no duty reaches further than that. */
type Lookback = readonly Day[];

export const LOOKBACK_DAYS = 2;

export function withLookbacks({
  from,
  to,
}: DayRange): { day: Day; lookback: Lookback }[] {
  const days = eachDay({ from: addDays(from, -LOOKBACK_DAYS), to });
  return days.slice(LOOKBACK_DAYS).map((day, index) => ({
    day,
    lookback: days.slice(index, index + LOOKBACK_DAYS + 1),
  }));
}

/** The work that falls on the lookback's last day, earliest first. */
export function stintsOn(rota: Rota, lookback: Lookback): Stint[] {
  const stints: Stint[] = [];
  lookback.forEach((date, index) => {
    const daysIn = LOOKBACK_DAYS - index;
    shiftsOn(rota, date).forEach(shift => {
      if (shift.midnights >= daysIn && isWork(shift)) {
        stints.push({ shift, daysIn });
      }
    });
  });
  return stints;
}

/** Undefined where the sender hid their times. */
export function spanOf({ shift, daysIn }: Stint): Span | undefined {
  const whole = clockSpan(shift);
  const midnight = daysIn * DAY_MINUTES;
  return (
    whole && {
      from: Math.max(whole.from - midnight, 0),
      to: Math.min(whole.to - midnight, DAY_MINUTES),
    }
  );
}

/** A day wholly inside a long duty. */
export function fillsDay(stint: Stint): boolean {
  const { shift, daysIn } = stint;
  return daysIn > 0 && (shift.midnights > daysIn || shift.end === '00:00');
}

/** With hidden times, a shift that ends on a later day is taken to be a night. */
export function endsInMorning(stint: Stint): boolean {
  const { end } = stint.shift;
  return stint.daysIn > 0 && !fillsDay(stint) && (!end || end <= '12:00');
}
