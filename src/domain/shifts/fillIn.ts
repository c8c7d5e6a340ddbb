import type { Day, Weekday } from '../../types/days';
import type { Change } from '../../types/records';
import type { Duty } from '../../types/records/rota';
import type { Rota } from '../../types/rota';
import { overlapsAmong } from './clashes';
import { isSameDuty, missingFrom } from './duty';
import { countedDuties } from './dutyWords';
import { setDay, weeksMadeKnown } from './edits';
import { shiftsOn } from './rota';

/** What a tap puts on a day: a duty, or nothing. */
export type Brush = Duty | 'clear';

/** One tap or drag, which Undo takes back whole. */
export interface Stroke {
  brush: Brush;
  dates: readonly Day[];
  /** Goes beside what is on its days, instead of replacing it. */
  keepsOthers?: boolean;
}

/** What each changed day would hold. */
export type FillDraft = ReadonlyMap<Day, readonly Duty[]>;

function holds(duties: readonly Duty[], duty: Duty): boolean {
  return duties.some(held => isSameDuty(held, duty));
}

function painted(
  saved: readonly Duty[],
  current: readonly Duty[],
  { brush, dates, keepsOthers }: Stroke,
): readonly Duty[] {
  if (brush === 'clear') {
    return [];
  }
  if (!holds(current, brush)) {
    return keepsOthers ? [...current, brush] : [brush];
  }
  // A second tap takes back the first. Only Clear removes a saved shift outright.
  return dates.length === 1 && !holds(saved, brush) ? saved : current;
}

export function draftOf(rota: Rota, strokes: readonly Stroke[]): FillDraft {
  const draft = new Map<Day, readonly Duty[]>();
  for (const stroke of strokes) {
    for (const date of stroke.dates) {
      const saved = shiftsOn(rota, date);
      const next = painted(saved, draft.get(date) ?? saved, stroke);
      if (missingFrom(saved, next).length || missingFrom(next, saved).length) {
        draft.set(date, next);
      } else {
        draft.delete(date);
      }
    }
  }
  return draft;
}

/** The duties that the last stroke put another in place of. */
export function lastReplaced(rota: Rota, strokes: readonly Stroke[]): Duty[] {
  const last = strokes[strokes.length - 1];
  const brush = last?.brush ?? 'clear';
  if (!last || brush === 'clear' || last.keepsOthers) {
    return [];
  }
  const earlier = draftOf(rota, strokes.slice(0, -1));
  return last.dates
    .map(date => earlier.get(date) ?? shiftsOn(rota, date))
    .flatMap(duties => (holds(duties, brush) ? [] : duties));
}

/** The shifts that saving the draft would add and take away. */
function difference(rota: Rota, draft: FillDraft) {
  const days = [...draft].map(([date, drawn]) => ({
    drawn,
    saved: shiftsOn(rota, date),
  }));
  return {
    added: days.flatMap(({ saved, drawn }) => missingFrom(saved, drawn)),
    removed: days.flatMap(({ saved, drawn }) => missingFrom(drawn, saved)),
  };
}

/** What the draft's new shifts would overlap. */
export function draftOverlaps(rota: Rota, draft: FillDraft) {
  const dutiesOn = (day: Day) => draft.get(day) ?? shiftsOn(rota, day);
  return [...draft].flatMap(([date, duties]) =>
    missingFrom(shiftsOn(rota, date), duties).flatMap(duty =>
      overlapsAmong(dutiesOn, duty, date),
    ),
  );
}

export function draftChanges(
  rota: Rota,
  draft: FillDraft,
  weekStart: Weekday,
): Change[] {
  const days = [...draft];
  const filled = days.filter(([, duties]) => duties.length > 0);
  return [
    ...days.flatMap(([date, duties]) => setDay(rota, date, duties)),
    ...weeksMadeKnown(
      rota,
      filled.map(([date]) => date),
      weekStart,
    ),
  ];
}

/** "Save 10 shifts", or "Remove 2 shifts" where the draft only clears days. */
export function saveWording(rota: Rota, draft: FillDraft): string {
  const { added, removed } = difference(rota, draft);
  if (added.length > 0) {
    return `Save ${countedDuties(added)}`;
  }
  return removed.length > 0 ? `Remove ${countedDuties(removed)}` : 'Save';
}

/** "8 days off added, 2 shifts removed" */
export function savedWording(rota: Rota, draft: FillDraft): string {
  return Object.entries(difference(rota, draft))
    .filter(([, duties]) => duties.length > 0)
    .map(([verb, duties]) => `${countedDuties(duties)} ${verb}`)
    .join(', ');
}
