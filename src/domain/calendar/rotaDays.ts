import type { RotaDay } from '../../types/calendar';
import type { DayRange } from '../../types/days';
import type { Stint } from '../../types/overlap';
import type { Rota } from '../../types/rota';
import { addDays, eachDay } from '../days';
import { LOOKBACK_DAYS } from '../overlap/stints';
import { isKnown } from '../people/known';
import { isWork } from '../shifts/duty';
import { shiftsOn } from '../shifts/rota';

/** What is left of a day's work once midnight has passed. */
function pastMidnight({ running, shifts }: RotaDay): Stint[] {
  const left: Stint[] = [];
  running.forEach(({ shift, daysIn }) => {
    if (shift.midnights > daysIn) {
      left.push({ shift, daysIn: daysIn + 1 });
    }
  });
  shifts.forEach(shift => {
    if (shift.midnights > 0 && isWork(shift)) {
      left.push({ shift, daysIn: 1 });
    }
  });
  return left;
}

export function rotaDays(rota: Rota, { from, to }: DayRange): RotaDay[] {
  let previous: RotaDay | undefined;
  return eachDay({ from: addDays(from, -LOOKBACK_DAYS), to })
    .map(day => {
      previous = {
        day,
        shifts: shiftsOn(rota, day),
        running: previous ? pastMidnight(previous) : [],
        known: isKnown(rota, day),
      };
      return previous;
    })
    .slice(LOOKBACK_DAYS);
}
