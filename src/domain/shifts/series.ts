import type { Day } from '../../types/days';
import type { Change } from '../../types/records';
import type { Draft } from '../../types/records/kind';
import type { Duty, Pattern } from '../../types/records/rota';
import type { Rota, RotaShift } from '../../types/rota';
import { addDays, daysBetween, laterOf, wrap } from '../days';
import { drop, freshId, put } from '../records/changes';
import { liveOnShelf } from '../records/tables';
import { dutyOf, isIdenticalDuty, isSameDuty } from './duty';
import { seriesOf } from './rota';

// What the user calls one pattern is a series of records: each change to
// "this and later days" ends one part and starts the next.

type Part = Draft<Pattern>;

/** Every part of the series that this pattern is in, earliest first. */
export function partsOfSeries(rota: Rota, patternId?: string): Pattern[] {
  const patterns = liveOnShelf(rota.patterns);
  const named = patterns.find(pattern => pattern.id === patternId);
  return patterns
    .filter(pattern => named && seriesOf(pattern) === seriesOf(named))
    .sort((a, b) => daysBetween(b.startDate, a.startDate));
}

/** The same cycle, in step, from another day. */
export function startingOn(part: Part, startDate: Day): Part {
  const step = part.startOffset + daysBetween(part.startDate, startDate);
  return { ...part, startDate, startOffset: wrap(step, part.cycleDays) };
}

export function runsOnOrAfter(part: Part, day: Day): boolean {
  return part.endDate === undefined || part.endDate >= day;
}

/** Takes away what the parts give from a day on; with no day, all that they give. */
export function endParts(parts: readonly Part[], from?: Day): Change[] {
  return parts
    .filter(part => !from || runsOnOrAfter(part, from))
    .map(part =>
      from && part.startDate < from
        ? put('patterns', { ...part, endDate: addDays(from, -1) })
        : drop('patterns', part),
    );
}

/** A new part of the same series, carrying on from `from`. */
export function sequelOf(part: Part, from: Day): Part {
  return { ...startingOn(part, from), id: freshId(), seriesId: seriesOf(part) };
}

/** Carries over only what the user changed, so a rename keeps each part's own times. */
function revised(template: Duty, before: Duty, after: Duty): Duty {
  const keptTiming = isSameDuty(before, {
    ...after,
    dutyName: before.dutyName,
  });
  const latest = <Key extends 'dutyName' | 'location'>(key: Key) =>
    before[key] === after[key] ? template[key] : after[key];
  return dutyOf({
    ...(keptTiming ? template : after),
    dutyName: latest('dutyName'),
    location: latest('location'),
  });
}

/**
 * Gives every part the cycle and dates of `whole`. Its duties were `before`
 * until the user edited them.
 */
export function redrawParts(
  parts: readonly Part[],
  before: Part['duties'],
  whole: Part,
): Change[] {
  return parts.map((part, place) => {
    const start = place
      ? laterOf(part.startDate, whole.startDate)
      : whole.startDate;
    const next = parts[place + 1]?.startDate;
    const endDate =
      next && runsOnOrAfter(whole, next) ? addDays(next, -1) : whole.endDate;
    if (endDate && endDate < start) {
      return drop('patterns', part);
    }
    const duties = whole.duties.map(duty => {
      const [own, unedited] = [part.duties, before].map(
        list => list.find(({ key }) => key === duty.key)?.templateShift,
      );
      return own && unedited
        ? { ...duty, templateShift: revised(own, unedited, duty.templateShift) }
        : duty;
    });
    return put('patterns', {
      ...startingOn(whole, start),
      ...(place ? { id: part.id, seriesId: seriesOf(part) } : {}),
      ...(endDate ? { endDate } : {}),
      duties,
    });
  });
}

/** Changes the duty that gives this shift, from a day on or throughout. */
export function editPatternDuty(
  rota: Rota,
  shift: RotaShift,
  duty: Duty,
  from?: Day,
): Change[] {
  if (isIdenticalDuty(shift, duty)) {
    return [];
  }
  const edited = (part: Part) =>
    put('patterns', {
      ...part,
      duties: part.duties.map(held =>
        held.key === shift.dutyKey
          ? { ...held, templateShift: revised(held.templateShift, shift, duty) }
          : held,
      ),
    });
  return partsOfSeries(rota, shift.patternId)
    .filter(part => !from || runsOnOrAfter(part, from))
    .flatMap(part =>
      from && part.startDate < from
        ? [...endParts([part], from), edited(sequelOf(part, from))]
        : [edited(part)],
    );
}
