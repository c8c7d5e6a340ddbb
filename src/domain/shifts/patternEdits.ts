import type { Day } from '../../types/days';
import type { Change } from '../../types/records';
import type { Draft } from '../../types/records/kind';
import type { Pattern, Shift } from '../../types/records/rota';
import type { Rota } from '../../types/rota';
import { addDays, earlierOf, laterOf, monthOf } from '../days';
import { drop, freshId, put } from '../records/changes';
import { liveOnPage, liveOnShelf } from '../records/tables';
import { dutyOf, isIdenticalDuty, isWork } from './duty';
import { dutiesInUse, type PatternForm } from './patternForm';
import { patternShifts } from './rota';
import {
  endParts,
  partsOfSeries,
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
    startOffset,
    duties: dutiesInUse(form),
    ...(endDate ? { endDate } : {}),
    ...(seriesId ? { seriesId } : {}),
  };
}

/** The working patterns that would run alongside a new one from this day to its end. */
export function patternsRunningFrom(
  rota: Rota,
  day: Day,
  endDate?: Day,
): Pattern[] {
  return liveOnShelf(rota.patterns).filter(
    pattern =>
      runsOnOrAfter(pattern, day) &&
      (!endDate || pattern.startDate <= endDate) &&
      pattern.duties.some(duty => isWork(duty.templateShift)),
  );
}

/** A new pattern takes these over, so that they follow its later edits. */
function shiftsRepeatedBy(rota: Rota, part: Draft<Pattern>): Shift[] {
  return Object.entries(rota.shifts ?? {})
    .filter(([month]) => month >= monthOf(part.startDate))
    .flatMap(([, page]) => liveOnPage(page))
    .filter(shift =>
      patternShifts(part, { from: shift.date, to: shift.date }).some(given =>
        isIdenticalDuty(given, shift),
      ),
    );
}

/** With `replacing`, the rota's other patterns end on the day before this one starts. */
export function addPattern(
  rota: Rota,
  form: PatternForm,
  replacing = false,
): Change[] {
  const { startDate, endDate } = form;
  const others = replacing ? patternsRunningFrom(rota, startDate, endDate) : [];
  const part = partOf(form, { id: freshId(), personId: rota.personId });
  return [
    ...endParts(others, startDate),
    put('patterns', part),
    ...shiftsRepeatedBy(rota, part).map(shift => drop('shifts', shift)),
  ];
}

/** Whether anything but the end date differs, so that past days could change. */
export function changesCycle(before: PatternForm, after: PatternForm): boolean {
  const shape = (form: PatternForm) =>
    JSON.stringify([
      form.startDate,
      form.startOffset,
      dutiesInUse(form).map(duty => [duty.mask, dutyOf(duty.templateShift)]),
    ]);
  return shape(before) !== shape(after);
}

function moveEnd(rota: Rota, parts: Pattern[], endDate?: Day): Change[] {
  const last = parts[parts.length - 1]!;
  if (endDate && runsOnOrAfter(last, endDate)) {
    return endParts(parts, addDays(endDate, 1));
  }
  return endDate === last.endDate
    ? []
    : [put('patterns', partOf({ ...last, endDate }, last))];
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
  const [first, ...rest] = parts;
  if (!before || !first) {
    return addPattern(rota, form);
  }
  if (!changesCycle(before, form)) {
    return moveEnd(rota, parts, form.endDate);
  }
  const whole = partOf(form, first);
  if (!from) {
    return [...endParts(rest), put('patterns', whole)];
  }
  const start = laterOf(from, form.startDate);
  const cut = form.endDate ? earlierOf(start, addDays(form.endDate, 1)) : start;
  return [
    ...endParts(parts, cut),
    ...(runsOnOrAfter(whole, start)
      ? [put('patterns', sequelOf(whole, start))]
      : []),
  ];
}
