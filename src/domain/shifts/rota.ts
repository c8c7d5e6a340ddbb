import type { Day, DayRange, Month } from '../../types/days';
import type { Records } from '../../types/records';
import type { Draft } from '../../types/records/kind';
import { rotaShelf, type Pattern, type RotaId } from '../../types/records/rota';
import type { Rota, RotaShift } from '../../types/rota';
import {
  daysBetween,
  eachDay,
  earlierOf,
  laterOf,
  monthOf,
  monthRange,
} from '../days';
import { liveOnPage, liveOnShelf } from '../records/tables';
import { rememberBy } from '../remember';

export function rotaIn(records: Records, personId: RotaId): Rota {
  const shelf = rotaShelf(personId);
  return {
    personId,
    shifts: records.shifts[shelf],
    patterns: records.patterns[shelf],
    gaps: records.patternGaps[shelf],
    known: records.knownRanges[shelf],
  };
}

/** The id of a pattern's shift, and of the gap that takes it away. */
export function patternShiftId(dutyKey: string, date: Day): string {
  return `${dutyKey}_${date}`;
}

/** What a pattern gives in a range, before any gaps. */
export function patternShifts(
  pattern: Draft<Pattern>,
  range: DayRange,
): RotaShift[] {
  const from = laterOf(range.from, pattern.startDate);
  const to = earlierOf(range.to, pattern.endDate ?? range.to);
  const firstStep = pattern.startOffset + daysBetween(pattern.startDate, from);
  return eachDay({ from, to }).flatMap((date, index) =>
    pattern.duties
      .filter(duty => duty.mask[(firstStep + index) % pattern.cycleDays])
      .map(duty => ({
        ...duty.templateShift,
        id: patternShiftId(duty.key, date),
        personId: pattern.personId,
        date,
        patternId: pattern.id,
        dutyKey: duty.key,
      })),
  );
}

/** Untimed entries, such as leave, come after the day's timed shifts. */
function byStart(a: RotaShift, b: RotaShift): number {
  return `${a.start ?? '~'}${a.id}` < `${b.start ?? '~'}${b.id}` ? -1 : 1;
}

function layOutMonth(rota: Rota, month: Month): Map<Day, RotaShift[]> {
  const gaps = new Set(liveOnPage(rota.gaps?.[month]).map(gap => gap.id));
  const repeating = liveOnShelf(rota.patterns)
    .flatMap(pattern => patternShifts(pattern, monthRange(month)))
    .filter(shift => !gaps.has(shift.id));
  const days = new Map<Day, RotaShift[]>();
  for (const shift of [...liveOnPage(rota.shifts?.[month]), ...repeating]) {
    const others = days.get(shift.date);
    days.set(shift.date, others ? [...others, shift].sort(byStart) : [shift]);
  }
  return days;
}

const monthsLaidOut = rememberBy(
  (_: Rota) => new Map<Month, Map<Day, RotaShift[]>>(),
);

const NO_SHIFTS: readonly RotaShift[] = [];

/** The shifts that start on a day, earliest first. One `Rota` always gives the same array. */
export function shiftsOn(rota: Rota, day: Day): readonly RotaShift[] {
  const months = monthsLaidOut(rota);
  const month = monthOf(day);
  let days = months.get(month);
  if (!days) {
    days = layOutMonth(rota, month);
    months.set(month, days);
  }
  return days.get(day) ?? NO_SHIFTS;
}

export function shiftsIn(rota: Rota, range: DayRange): RotaShift[] {
  return eachDay(range).flatMap(day => shiftsOn(rota, day));
}
