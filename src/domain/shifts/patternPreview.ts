import type { Day } from '../../types/days';
import { LONGEST_CYCLE, type Duty } from '../../types/records/rota';
import type { Rota } from '../../types/rota';
import { addDays, daysBetween, isWithin } from '../days';
import { overlapNote, overlapsAmong } from './clashes';
import { distinctDuties } from './duty';
import { patternsAlongside } from './patternEdits';
import { dutiesOnStep, templatesOf, type PatternForm } from './patternForm';
import { hasGap, isDayOff, shiftsOn } from './rota';
import { partsOfSeries } from './series';

interface Intent {
  /** The pattern that the form edits. */
  patternId?: string;
  /** A new pattern ends the others. */
  replacing?: boolean;
}

function cycleOn(form: PatternForm, day: Day): Duty[] {
  const step = form.startOffset + daysBetween(form.startDate, day);
  return isWithin(day, { from: form.startDate, to: form.endDate ?? day })
    ? templatesOf(dutiesOnStep(form, step % form.cycleDays))
    : [];
}

/** The rota as it would be with the form saved as the whole pattern. */
export function previewPattern(
  rota: Rota,
  form: PatternForm,
  { patternId, replacing }: Intent,
) {
  const edited = partsOfSeries(rota, patternId);
  const ended = replacing ? patternsAlongside(rota, form) : [];

  function givenOn(day: Day): Duty[] {
    const isHeld =
      isDayOff(rota, day) || edited.some(part => hasGap(rota, part, day));
    return isHeld ? [] : cycleOn(form, day);
  }

  function dutiesOn(day: Day): Duty[] {
    const gone = day < form.startDate ? edited : [...edited, ...ended];
    const staying = shiftsOn(rota, day).filter(
      shift => !gone.some(({ id }) => id === shift.patternId),
    );
    return distinctDuties([...givenOn(day), ...staying]);
  }

  /** Names the first shift that the pattern overlaps in the eight weeks from a day. */
  function overlapFrom(from: Day): string | undefined {
    for (let ahead = 0; ahead < LONGEST_CYCLE; ahead++) {
      const day = addDays(from, ahead);
      const [first] = givenOn(day).flatMap(duty =>
        overlapsAmong(dutiesOn, duty, day),
      );
      if (first) {
        return overlapNote([first]);
      }
    }
    return undefined;
  }

  return { dutiesOn, overlapFrom };
}
