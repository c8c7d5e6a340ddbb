import * as v from 'valibot';
import type { Day } from '../../types/days';
import type { Change } from '../../types/records';
import type { Draft } from '../../types/records/kind';
import {
  patternSchema,
  type Duty,
  type Pattern,
} from '../../types/records/rota';
import type { Rota } from '../../types/rota';
import { addDays, earlierOf, laterOf, weekdayOf, wrap } from '../days';
import { freshId } from '../records/changes';
import { liveOnShelf } from '../records/tables';
import { dutyOf, isWork } from './duty';
import { presetDuties, PRESETS, type Preset } from './presets';
import {
  endParts,
  partsOfSeries,
  putPart,
  runsOnOrAfter,
  sequelOf,
  startingOn,
} from './series';

const patternFields = v.pick(patternSchema, [
  'cycleDays',
  'startDate',
  'startOffset',
  'endDate',
  'duties',
]);

/** A pattern as it is being drawn. Its masks keep any days past the cycle's end until it is saved. */
export type PatternForm = v.InferOutput<typeof patternFields>;
export type PatternDuty = PatternForm['duties'][number];

/** The duties that fall on some day, with masks as long as the cycle. */
function dutiesInUse({ duties, cycleDays }: PatternForm): PatternDuty[] {
  return duties
    .map(duty => ({
      ...duty,
      mask: Array.from({ length: cycleDays }, (_, step) => !!duty.mask[step]),
    }))
    .filter(duty => duty.mask.includes(true));
}

export const patternFormSchema = v.pipe(
  patternFields,
  v.forward(
    v.check(
      form => dutiesInUse(form).length > 0,
      'Choose a pattern above, or put a duty on at least one day',
    ),
    ['duties'],
  ),
  v.forward(
    v.check(
      ({ startDate, endDate }) => !endDate || endDate >= startDate,
      'The end date is before the start date',
    ),
    ['endDate'],
  ),
);

export function unplacedDuty(templateShift: Duty): PatternDuty {
  return { key: freshId(), mask: [], templateShift };
}

/** A duty typed in the shift editor starts out repeating weekly. */
export function blankPattern(startDate: Day, typed?: Duty): PatternForm {
  const duties = typed ? [{ ...unplacedDuty(typed), mask: [true] }] : [];
  return { cycleDays: 7, startDate, startOffset: 0, duties };
}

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

function masksOf({ cycle }: Preset): [letter: string, mask: boolean[]][] {
  const letters = new Set(cycle.replace(/\./g, ''));
  return [...letters].map(letter => [
    letter,
    [...cycle].map(each => each === letter),
  ]);
}

/** The preset that the form has the shape of, whatever its duties are called. */
export function presetOf(form: PatternForm): Preset | undefined {
  const shape = dutiesInUse(form).map(duty => duty.mask);
  return PRESETS.find(
    preset =>
      masksOf(preset)
        .map(([, mask]) => mask)
        .join('/') === shape.join('/'),
  );
}

/** Keeps Mon–Fri on Monday to Friday, whichever day it starts on. */
export function withStartDate(form: PatternForm, startDate: Day): PatternForm {
  const week = Math.floor(form.startOffset / 7);
  const startOffset = presetOf(form)?.weekly
    ? week * 7 + wrap(weekdayOf(startDate) - 1, 7)
    : form.startOffset;
  return { ...form, startDate, startOffset };
}

export function withPreset(
  form: PatternForm,
  preset: Preset,
  typed?: Duty,
): PatternForm {
  const templates = presetDuties(preset, typed);
  const duties = masksOf(preset).map(([letter, mask]) => ({
    ...unplacedDuty(templates[letter]!),
    mask,
  }));
  return withStartDate(
    { ...form, cycleDays: preset.cycle.length, startOffset: 0, duties },
    form.startDate,
  );
}

export function withCycleDays(
  form: PatternForm,
  cycleDays: number,
): PatternForm {
  const startOffset = Math.min(form.startOffset, cycleDays - 1);
  return { ...form, cycleDays, startOffset };
}

export function dutiesOnStep(form: PatternForm, step: number): PatternDuty[] {
  return form.duties.filter(duty => duty.mask[step]);
}

/** Makes these the only duties on one day of the cycle. */
export function withStep(
  form: PatternForm,
  step: number,
  keys: readonly string[],
): PatternForm {
  const duties = form.duties.map(duty => ({
    ...duty,
    mask: Array.from(
      { length: Math.max(duty.mask.length, form.cycleDays) },
      (_, at) => (at === step ? keys.includes(duty.key) : !!duty.mask[at]),
    ),
  }));
  return { ...form, duties };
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

/** The working patterns that would run alongside a new one from this day. */
export function patternsRunningFrom(rota: Rota, day: Day): Pattern[] {
  return liveOnShelf(rota.patterns).filter(
    pattern =>
      runsOnOrAfter(pattern, day) &&
      pattern.duties.some(duty => isWork(duty.templateShift)),
  );
}

/** With `replacing`, the rota's other patterns end on the day before this one starts. */
export function addPattern(
  rota: Rota,
  form: PatternForm,
  replacing = false,
): Change[] {
  const { startDate } = form;
  const others = replacing ? patternsRunningFrom(rota, startDate) : [];
  const part = partOf(form, { id: freshId(), personId: rota.personId });
  return [...endParts(others, startDate), ...putPart(rota, part)];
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
    : putPart(rota, partOf({ ...last, endDate }, last));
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
    return [...endParts(rest), ...putPart(rota, whole)];
  }
  const start = laterOf(from, form.startDate);
  const cut = form.endDate ? earlierOf(start, addDays(form.endDate, 1)) : start;
  return [
    ...endParts(parts, cut),
    ...(runsOnOrAfter(whole, start)
      ? putPart(rota, sequelOf(whole, start))
      : []),
  ];
}
