import type { Day, DayRange, Month, Weekday } from '../../types/days';
import type { Page, Shelf, Stamped } from '../../types/records/kind';
import type { KnownRange, Pattern, Person } from '../../types/records/rota';
import type { Rota } from '../../types/rota';
import {
  addDays,
  eachMonth,
  isWithin,
  laterOf,
  monthOf,
  monthRange,
  weekRange,
  yearOf,
} from '../days';
import { liveOnPage, liveOnShelf } from '../records/tables';
import { rememberBy } from '../remember';
import { shiftsOn } from '../shifts/rota';

/** How far a pattern with no end date reaches. It sorts after every real day. */
export const OPEN_ENDED: Day = '9999-12-31';

function latest(days: readonly Day[]): Day | undefined {
  return days.length > 0 ? days.reduce(laterOf) : undefined;
}

/** The keys of a shelf's pages are years or months, so they sort by date. */
function lastPageKey(shelf: Shelf<Stamped> = {}): string | undefined {
  return Object.keys(shelf)
    .sort()
    .reverse()
    .find(key => liveOnPage(shelf[key]).length > 0);
}

function patternSpans(rota: Rota): DayRange[] {
  return liveOnShelf(rota.patterns).map(pattern => ({
    from: pattern.startDate,
    to: pattern.endDate ?? OPEN_ENDED,
  }));
}

/** A range is filed under the year in which it starts, and lasts 366 days at most. */
export function rangesReaching(rota: Rota, year: number): KnownRange[] {
  return liveOnPage(rota.known?.[year - 1]).concat(
    liveOnPage(rota.known?.[year]),
  );
}

const spansByMonth = rememberBy((_: Rota) => new Map<Month, DayRange[]>());

function knownSpansIn(rota: Rota, month: Month): DayRange[] {
  const months = spansByMonth(rota);
  let spans = months.get(month);
  if (!spans) {
    const { from, to } = monthRange(month);
    spans = patternSpans(rota)
      .concat(rangesReaching(rota, yearOf(month)))
      .filter(span => span.from <= to && span.to >= from);
    months.set(month, spans);
  }
  return spans;
}

/** Whether a blank day means "free". On the user's own rota it always does. */
export function isKnown(rota: Rota, day: Day): boolean {
  return (
    rota.personId === null ||
    knownSpansIn(rota, monthOf(day)).some(span => isWithin(day, span))
  );
}

/** The last known day of a person's rota, `OPEN_ENDED`, or undefined when none is known. */
export const knownUntil = rememberBy((rota: Rota): Day | undefined => {
  const year = lastPageKey(rota.known);
  const ranges = year ? rangesReaching(rota, Number(year)) : [];
  return latest([...patternSpans(rota), ...ranges].map(span => span.to));
});

function lastDayWorked(rota: Rota, pattern: Pattern): Day[] {
  if (!pattern.duties.some(duty => duty.mask.includes(true))) {
    return [];
  }
  if (!pattern.endDate) {
    return [OPEN_ENDED];
  }
  let day = pattern.endDate;
  while (day >= pattern.startDate && shiftsOn(rota, day).length === 0) {
    day = addDays(day, -1);
  }
  return day >= pattern.startDate ? [day] : [];
}

const lastShiftDay = rememberBy((rota: Rota) => {
  const month = lastPageKey(rota.shifts);
  const stored = month ? liveOnPage(rota.shifts?.[month]) : [];
  return latest([
    ...stored.map(shift => shift.date),
    ...liveOnShelf(rota.patterns).flatMap(each => lastDayWorked(rota, each)),
  ]);
});

/** The end of the week of a rota's last shift, `OPEN_ENDED`, or undefined when it has none. */
export function filledInUntil(rota: Rota, weekStart: Weekday): Day | undefined {
  const last = lastShiftDay(rota);
  return last && last !== OPEN_ENDED ? weekRange(last, weekStart).to : last;
}

const lastWrite = rememberBy((page: Page<Stamped>) =>
  Object.values(page).reduce((at, record) => Math.max(at, record.updatedAt), 0),
);

/**
 * When a person's rota was last imported or edited. Only its last month and
 * the year ahead are read: a change to old history does not make it fresher.
 */
export function lastUpdatedAt(
  person: Person,
  rota: Rota,
  today: Day,
): number | undefined {
  const months = [
    ...eachMonth({ from: addDays(today, -31), to: addDays(today, 366) }),
    lastPageKey(rota.shifts) ?? monthOf(today),
  ];
  const pages = [
    ...Object.values(rota.patterns ?? {}),
    ...months.flatMap(month => [rota.shifts?.[month], rota.gaps?.[month]]),
  ];
  const writes = pages.map(page => (page ? lastWrite(page) : 0));
  return Math.max(person.importedAt ?? 0, ...writes) || undefined;
}
