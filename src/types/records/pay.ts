import * as v from 'valibot';
import { dayField, recordFields, wholeField } from './fields';
import { defineKind, placeById } from './kind';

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
  anchorDate: dayField,
  secondDay: v.optional(v.pipe(wholeField, v.minValue(1), v.maxValue(31))),
  weekendRule: v.picklist(WEEKEND_RULES),
  region: v.optional(v.picklist(REGIONS)),
});

export type Region = (typeof REGIONS)[number];
export type PaySchedule = v.InferOutput<typeof payScheduleSchema>;

export const payKinds = {
  paySchedule: defineKind<PaySchedule>({
    schema: payScheduleSchema,
    collection: 'paySchedule',
    backedUp: true,
    placeOf: placeById,
  }),
};
