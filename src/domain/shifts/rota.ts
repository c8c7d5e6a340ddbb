import type { Day, DayRange, Month } from '../../types/days';
import type { Records } from '../../types/records';
import type { Draft } from '../../types/records/kind';
import {
  rotaShelf,
  type Pattern,
  type PatternGap,
  type RotaId,
} from '../../types/records/rota';
import type { Rota, RotaShift } from '../../types/rota';
import {
  daysBetween,
  eachDay,
  earlierOf,
  laterOf,
  monthOf,
  monthRange,
} from '../days';
import { isLive, liveOnPage, liveOnShelf } from '../records/tables';
import { rememberBy } from '../remember';
import { isSameDuty, isWork } from './duty';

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

export function seriesOf(pattern: Draft<Pattern>): string {
  return pattern.seriesId ?? pattern.id;
}

/** The record that takes a day out of a pattern. Two devices make the same one. */
export function gapIn(pattern: Draft<Pattern>, date: Day): Draft<PatternGap> {
  const seriesId = seriesOf(pattern);
  const { personId } = pattern;
  return { id: `${seriesId}_${date}`, personId, date, seriesId };
}

function partCovered(pattern: Draft<Pattern>, range: DayRange): DayRange {
  return {
    from: laterOf(range.from, pattern.startDate),
    to: earlierOf(range.to, pattern.endDate ?? range.to),
  };
}

/** What a pattern gives in a range, before any gaps. */
export function patternShifts(
  pattern: Draft<Pattern>,
  range: DayRange,
): RotaShift[] {
  const { from, to } = partCovered(pattern, range);
  const firstStep = pattern.startOffset + daysBetween(pattern.startDate, from);
  return eachDay({ from, to }).flatMap((date, index) =>
    pattern.duties
      .filter(duty => duty.mask[(firstStep + index) % pattern.cycleDays])
      .map(duty => ({
        ...duty.templateShift,
        id: `${seriesOf(pattern)}_${duty.key}_${date}`,
        personId: pattern.personId,
        date,
        patternId: pattern.id,
        dutyKey: duty.key,
      })),
  );
}

/** The gaps that would keep these days out of the patterns that rest on them. */
export function restDayGaps(rota: Rota, range: DayRange): Draft<PatternGap>[] {
  return liveOnShelf(rota.patterns).flatMap(pattern => {
    const worked = patternShifts(pattern, range).map(shift => shift.date);
    return eachDay(partCovered(pattern, range))
      .filter(day => !worked.includes(day))
      .map(day => gapIn(pattern, day));
  });
}

/** Whether the day was changed by hand, and so taken out of the pattern. */
export function hasGap(rota: Rota, pattern: Draft<Pattern>, day: Day): boolean {
  const gap = rota.gaps?.[monthOf(day)]?.[gapIn(pattern, day).id];
  return !!gap && isLive(gap);
}

/** What a pattern gives in a range, less its gaps. */
export function standingShifts(
  rota: Rota,
  pattern: Draft<Pattern>,
  range: DayRange,
): RotaShift[] {
  return patternShifts(pattern, range).filter(
    ({ date }) => !hasGap(rota, pattern, date),
  );
}

/** A pattern adds nothing to a day that already has the same shift. */
function isRepeatOf(others: RotaShift[], shift: RotaShift): boolean {
  return !!shift.patternId && others.some(other => isSameDuty(other, shift));
}

/** Untimed entries, such as leave, come after the day's timed shifts. */
function byStart(a: RotaShift, b: RotaShift): number {
  return `${a.start ?? '~'}${a.id}` < `${b.start ?? '~'}${b.id}` ? -1 : 1;
}

function layOutMonth(rota: Rota, month: Month): Map<Day, RotaShift[]> {
  const repeating = liveOnShelf(rota.patterns).flatMap(pattern =>
    standingShifts(rota, pattern, monthRange(month)),
  );
  const days = new Map<Day, RotaShift[]>();
  const stored: readonly RotaShift[] = liveOnPage(rota.shifts?.[month]);
  for (const shift of [...stored, ...repeating]) {
    const others = days.get(shift.date);
    if (!others) {
      days.set(shift.date, [shift]);
    } else if (!isRepeatOf(others, shift)) {
      days.set(shift.date, [...others, shift].sort(byStart));
    }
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

/** Time off was entered on the day, and no work. */
export function isDayOff(rota: Rota, day: Day): boolean {
  const shifts = shiftsOn(rota, day);
  return shifts.some(shift => !shift.patternId) && !shifts.some(isWork);
}
