import * as v from 'valibot';
import type { Day } from '../../types/days';
import { patternSchema, type Duty } from '../../types/records/rota';
import {
  addDays,
  addMonths,
  dayIn,
  dayOfMonth,
  daysBetween,
  monthOf,
  weekdayOf,
  wrap,
} from '../days';
import { freshId } from '../records/changes';
import { fillsNextDay } from './duty';
import { dayOfDutiesInWords } from './dutyWords';
import { presetDuties, PRESETS, type Preset } from './presets';

const patternFields = v.pick(patternSchema, [
  'cycleDays',
  'startDate',
  'startOffset',
  'endDate',
  'duties',
]);

/** A pattern as it is being drawn. Its masks and its offset may run past the cycle's end until it is saved. */
export type PatternForm = v.InferOutput<typeof patternFields>;
export type PatternDuty = PatternForm['duties'][number];

/** The duties that fall on some day, with masks as long as the cycle. */
export function dutiesInUse({ duties, cycleDays }: PatternForm): PatternDuty[] {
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

export function templatesOf(duties: readonly PatternDuty[]): Duty[] {
  return duties.map(duty => duty.templateShift);
}

export function unplacedDuty(templateShift: Duty): PatternDuty {
  return { key: freshId(), mask: [], templateShift };
}

/** A duty typed in the shift editor starts out repeating weekly. */
export function blankPattern(startDate: Day, typed?: Duty): PatternForm {
  const duties = typed ? [{ ...unplacedDuty(typed), mask: [true] }] : [];
  return { cycleDays: 7, startDate, startOffset: 0, duties };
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

/** A cycle of whole weeks keeps its weekdays, so Mon–Fri can start on any day. */
export function withStartDate(form: PatternForm, startDate: Day): PatternForm {
  const preset = presetOf(form);
  const keepsWeekdays = preset ? preset.weekly : form.cycleDays % 7 === 0;
  const step = form.startOffset + daysBetween(form.startDate, startDate);
  const startOffset = keepsWeekdays
    ? Math.floor(form.startOffset / 7) * 7 + wrap(step, 7)
    : form.startOffset;
  return { ...form, startDate, startOffset };
}

/** The last day of the year that begins on `day`. */
export function yearEndFrom(day: Day): Day {
  const eve = addDays(day, -1);
  const wanted = dayOfMonth(day) === 1 ? 31 : dayOfMonth(eve);
  return dayIn(addMonths(monthOf(eve), 12), wanted);
}

export function withPreset(
  form: PatternForm,
  preset: Preset,
  own: readonly Duty[],
): PatternForm {
  const templates = presetDuties(preset, own);
  const duties = masksOf(preset).map(([letter, mask]) => ({
    ...unplacedDuty(templates[letter]!),
    mask,
  }));
  const startOffset = preset.weekly
    ? wrap(weekdayOf(form.startDate) - 1, 7)
    : 0;
  return { ...form, cycleDays: preset.cycle.length, startOffset, duties };
}

/** Typing 21 passes through 2, so nothing is cut to fit yet. */
export function withCycleDays(
  form: PatternForm,
  cycleDays: number,
): PatternForm {
  return { ...form, cycleDays };
}

export function dutiesOnStep(form: PatternForm, step: number): PatternDuty[] {
  return form.duties.filter(duty => duty.mask[step]);
}

/** What starts on a day of the cycle, or else the long duty that takes all of it. */
export function stepOf(form: PatternForm, step: number) {
  const startingOn = (at: number) =>
    templatesOf(dutiesOnStep(form, wrap(at, form.cycleDays)));
  const starting = startingOn(step);
  const continuing = starting.length
    ? undefined
    : startingOn(step - 1).find(fillsNextDay);
  const words = continuing
    ? `${continuing.dutyName} continues`
    : dayOfDutiesInWords(starting);
  return { starting, continuing, words };
}

/** Makes these the only duties on one day of the cycle. */
export function withStep(
  form: PatternForm,
  step: number,
  wanted: readonly PatternDuty[],
): PatternForm {
  const keys = wanted.map(duty => duty.key);
  const duties = form.duties.map(duty => ({
    ...duty,
    mask: Array.from(
      { length: Math.max(duty.mask.length, form.cycleDays) },
      (_, at) => (at === step ? keys.includes(duty.key) : !!duty.mask[at]),
    ),
  }));
  return { ...form, duties };
}
