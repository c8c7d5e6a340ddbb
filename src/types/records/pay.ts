import * as v from 'valibot';
import { dayField, recordFields, wholeField } from './fields';
import { defineKind, placeById, type Stamped } from './kind';

export const PAY_FREQUENCIES = [
  'weekly',
  'fortnightly',
  'fourWeekly',
  'twiceMonthly',
  'monthly',
] as const;
export const WEEKEND_RULES = ['none', 'before', 'after'] as const;
export const REGIONS = ['englandWales', 'scotland', 'ni'] as const;

export const payScheduleSchema = v.object({
  ...recordFields,
  frequency: v.picklist(PAY_FREQUENCIES),
  /** A payday before any move. For monthly pay only its day of the month counts. */
  anchorDate: dayField,
  secondDay: v.optional(v.pipe(wholeField, v.minValue(1), v.maxValue(31))),
  weekendRule: v.picklist(WEEKEND_RULES),
  region: v.optional(v.picklist(REGIONS)),
  /** Monthly pay on the last such weekday, in place of the anchor's day of the month. */
  lastWeekday: v.optional(v.picklist([0, 1, 2, 3, 4, 5, 6])),
  /** Paydays that the user moved, each known by its unmoved date. */
  handMoves: v.optional(v.array(v.object({ usual: dayField, date: dayField }))),
});

export type PayFrequency = (typeof PAY_FREQUENCIES)[number];
export type Region = (typeof REGIONS)[number];
export type PaySchedule = v.InferOutput<typeof payScheduleSchema>;

/** A schedule without its record's id and stamps: all that the rules read. */
export type PayRule = Omit<PaySchedule, keyof Stamped>;

export const payKinds = {
  paySchedule: defineKind<PaySchedule>({
    schema: payScheduleSchema,
    collection: 'paySchedule',
    backedUp: true,
    placeOf: placeById,
  }),
};
