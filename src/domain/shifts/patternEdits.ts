import type { Day } from '../../types/days';
import type { Change } from '../../types/records';
import type { Draft } from '../../types/records/kind';
import type { Pattern, PatternGap, Shift } from '../../types/records/rota';
import type { Rota } from '../../types/rota';
import { addDays, dayIn, earlierOf, laterOf, monthOf } from '../days';
import { drop, freshId, put } from '../records/changes';
import { liveOnPage, liveOnShelf } from '../records/tables';
import { dutyOf, isIdenticalDuty, isWork } from './duty';
import { dutiesInUse, type PatternForm } from './patternForm';
import { gapIn, hasGap, isDayOff, patternShifts } from './rota';
import {
  endParts,
  partsOfSeries,
  redrawParts,
  runsOnOrAfter,
  sequelOf,
  startingOn,
} from './series';

/** One part's cycle, over the dates of its whole series. */
export function formOfPattern(
  rota: Rota,
  patternId?: string,
): PatternForm | undefined {
  const parts = partsOfSeries(rota, patternId);
  const part = parts.find(({ id }) => id === patternId);
  if (!part) {
    return undefined;
  }
  const whole = startingOn(part, parts[0]!.startDate);
  const { cycleDays, startDate, startOffset, duties } = whole;
  const { endDate } = parts[parts.length - 1]!;
  return { cycleDays, startDate, startOffset, endDate, duties };
}

type Identity = Pick<Pattern, 'id' | 'personId' | 'seriesId'>;

function partOf(form: PatternForm, identity: Identity): Draft<Pattern> {
  const { cycleDays, startDate, startOffset, endDate } = form;
  const { id, personId, seriesId } = identity;
  return {
    id,
    personId,
    cycleDays,
    startDate,
    startOffset: startOffset % cycleDays,
    duties: dutiesInUse(form),
    ...(endDate ? { endDate } : {}),
    ...(seriesId ? { seriesId } : {}),
  };
}

/** The working patterns that would run on some of a new one's dates. */
export function patternsAlongside(
  rota: Rota,
  { startDate, endDate }: PatternForm,
): Pattern[] {
  return liveOnShelf(rota.patterns).filter(
    pattern =>
      runsOnOrAfter(pattern, startDate) &&
      (!endDate || pattern.startDate <= endDate) &&
      pattern.duties.some(duty => isWork(duty.templateShift)),
  );
}

function shiftsStoredDuring(rota: Rota, part: Draft<Pattern>): Shift[] {
  const firstMonth = monthOf(part.startDate);
  return Object.entries(rota.shifts ?? {})
    .filter(
      ([month]) => month >= firstMonth && runsOnOrAfter(part, dayIn(month, 1)),
    )
    .flatMap(([, page]) => liveOnPage(page))
    .filter(({ date }) => date >= part.startDate && runsOnOrAfter(part, date));
}

/** A new pattern takes these over, so that they follow its later edits. */
function isRepeatedBy(part: Draft<Pattern>, shift: Shift): boolean {
  return patternShifts(part, { from: shift.date, to: shift.date }).some(given =>
    isIdenticalDuty(given, shift),
  );
}

/** Leave that was booked before a pattern reached its dates stays free. */
function gapsForLeave(rota: Rota, part: Draft<Pattern>): Draft<PatternGap>[] {
  const dates = shiftsStoredDuring(rota, part)
    .filter(shift => !isWork(shift) && !isRepeatedBy(part, shift))
    .map(shift => shift.date);
  return [...new Set(dates)]
    .filter(date => !hasGap(rota, part, date) && isDayOff(rota, date))
    .map(date => gapIn(part, date));
}

/** With `replacing`, the rota's other patterns end on the day before this one starts. */
export function addPattern(
  rota: Rota,
  form: PatternForm,
  replacing = false,
): Change[] {
  const others = replacing ? patternsAlongside(rota, form) : [];
  const part = partOf(form, { id: freshId(), personId: rota.personId });
  const gaps = gapsForLeave(rota, part);
  return [
    ...endParts(others, form.startDate),
    put('patterns', part),
    ...shiftsStoredDuring(rota, part)
      .filter(shift => isRepeatedBy(part, shift))
      .filter(shift => !gaps.some(gap => gap.date === shift.date))
      .map(shift => drop('shifts', shift)),
    ...gaps.map(gap => put('patternGaps', gap)),
  ];
}

/** Whether anything but the end date differs, so that past days could change. */
export function changesCycle(before: PatternForm, after: PatternForm): boolean {
  const shape = (form: PatternForm) =>
    JSON.stringify([
      form.startDate,
      form.startOffset % form.cycleDays,
      dutiesInUse(form).map(duty => [duty.mask, dutyOf(duty.templateShift)]),
    ]);
  return shape(before) !== shape(after);
}

function moveEnd(parts: Pattern[], endDate?: Day): Change[] {
  const last = parts[parts.length - 1]!;
  if (endDate && runsOnOrAfter(last, endDate)) {
    return endParts(parts, addDays(endDate, 1));
  }
  return endDate === last.endDate
    ? []
    : [put('patterns', partOf({ ...last, endDate }, last))];
}

function redrawFrom(
  parts: Pattern[],
  whole: Draft<Pattern>,
  from: Day,
): Change[] {
  const { startDate, endDate } = whole;
  const start = laterOf(from, startDate);
  const cut = endDate ? earlierOf(start, addDays(endDate, 1)) : start;
  return [
    ...endParts(parts, cut),
    ...(runsOnOrAfter(whole, start)
      ? [put('patterns', sequelOf(whole, start))]
      : []),
  ];
}

/** Gives a series the form's cycle, from a day on or throughout. */
export function editPattern(
  rota: Rota,
  patternId: string,
  form: PatternForm,
  from?: Day,
): Change[] {
  const parts = partsOfSeries(rota, patternId);
  const before = formOfPattern(rota, patternId);
  if (!before) {
    return addPattern(rota, form);
  }
  const whole = partOf(form, parts[0]!);
  const leaveKeptFrom = (day: Day) =>
    gapsForLeave(rota, startingOn(whole, laterOf(day, form.startDate))).map(
      gap => put('patternGaps', gap),
    );
  if (changesCycle(before, form)) {
    return [
      ...(from
        ? redrawFrom(parts, whole, from)
        : redrawParts(parts, before.duties, whole)),
      ...leaveKeptFrom(from ?? form.startDate),
    ];
  }
  return [
    ...moveEnd(parts, form.endDate),
    ...(before.endDate ? leaveKeptFrom(addDays(before.endDate, 1)) : []),
  ];
}
