import * as v from 'valibot';
import {
  dayField,
  idField,
  instantField,
  nameField,
  recordFields,
  timeField,
  wholeField,
} from './fields';
import { defineKind, placeById } from './kind';

export const SHIFT_TYPES = [
  'early',
  'day',
  'late',
  'night',
  'off',
  'custom',
] as const;
export const LONGEST_CYCLE = 56;
export const LOCATION_LIMIT = 80;

/** Whose rota: a person's id, or null for the user's own. */
export type RotaId = string | null;

export function rotaShelf(personId: RotaId): string {
  return personId ?? 'me';
}

/** What a shift is, apart from whose it is and when. */
export const dutySchema = v.object({
  dutyName: nameField('Enter a duty name'),
  type: v.picklist(SHIFT_TYPES),
  /** Absent for `off`, and where a sender hid their times. */
  start: v.optional(timeField),
  end: v.optional(timeField),
  /** The later days that it runs into. A finish at 00:00 does not touch its day. */
  midnights: v.picklist([0, 1, 2]),
  location: v.optional(
    v.pipe(
      v.string(),
      v.trim(),
      v.maxLength(LOCATION_LIMIT, `Use ${LOCATION_LIMIT} characters or fewer`),
    ),
  ),
});

/** `personId` and `date` never change: a shift moves by being deleted and added. */
const shiftSchema = v.object({
  ...recordFields,
  ...dutySchema.entries,
  personId: v.nullable(idField),
  date: dayField,
  /** Came from a rota code, and has not been edited since. */
  imported: v.optional(v.literal(true)),
});

export const patternSchema = v.object({
  ...recordFields,
  personId: v.nullable(idField),
  /** A pattern changed from some day on is several records. The later ones name the first. */
  seriesId: v.optional(idField),
  cycleDays: v.pipe(wholeField, v.minValue(1), v.maxValue(LONGEST_CYCLE)),
  startDate: dayField,
  /** Which day of the cycle `startDate` is, counted from 0. */
  startOffset: wholeField,
  endDate: v.optional(dayField),
  duties: v.array(
    v.object({
      /** Stays with the duty through edits, and is the same in every part of a series. */
      key: idField,
      mask: v.array(v.boolean()),
      templateShift: dutySchema,
    }),
  ),
});

/**
 * A day that was changed by hand, on which a series gives nothing however it
 * is edited later. A swap is a gap and a shift.
 */
const patternGapSchema = v.object({
  ...recordFields,
  personId: v.nullable(idField),
  date: dayField,
  seriesId: idField,
});

export const personSchema = v.object({
  ...recordFields,
  name: nameField('Enter a name'),
  /** An index into the people's colours. */
  colour: wholeField,
  addedAt: instantField,
  /** The `sender` of their rota codes. */
  sourceCode: v.optional(v.string()),
  importedAt: v.optional(instantField),
});

/** Days of a person's rota that are known: a code's range, or a week entered by hand. */
const knownRangeSchema = v.object({
  ...recordFields,
  personId: idField,
  from: dayField,
  to: dayField,
  /** When the code was made. Absent for a week entered by hand. */
  sentAt: v.optional(instantField),
});

export type ShiftType = (typeof SHIFT_TYPES)[number];
export type Duty = v.InferOutput<typeof dutySchema>;
export type Shift = v.InferOutput<typeof shiftSchema>;
export type Pattern = v.InferOutput<typeof patternSchema>;
export type PatternGap = v.InferOutput<typeof patternGapSchema>;
export type Person = v.InferOutput<typeof personSchema>;
export type KnownRange = v.InferOutput<typeof knownRangeSchema>;

function placeByMonth(record: { personId: RotaId; date: string }) {
  return [rotaShelf(record.personId), record.date.slice(0, 7)] as const;
}

export const rotaKinds = {
  shifts: defineKind<Shift>({
    schema: shiftSchema,
    collection: 'shifts',
    backedUp: true,
    placeOf: placeByMonth,
  }),
  patterns: defineKind<Pattern>({
    schema: patternSchema,
    collection: 'patterns',
    backedUp: true,
    placeOf: pattern => [rotaShelf(pattern.personId), pattern.id.slice(0, 1)],
  }),
  patternGaps: defineKind<PatternGap>({
    schema: patternGapSchema,
    collection: 'patternGaps',
    backedUp: true,
    placeOf: placeByMonth,
  }),
  people: defineKind<Person>({
    schema: personSchema,
    collection: 'people',
    backedUp: true,
    placeOf: placeById,
  }),
  knownRanges: defineKind<KnownRange>({
    schema: knownRangeSchema,
    collection: 'knownRanges',
    backedUp: true,
    placeOf: range => [range.personId, range.from.slice(0, 4)],
  }),
};
