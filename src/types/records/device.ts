import * as v from 'valibot';
import { idField, recordFields } from './fields';
import { defineKind, onDevice } from './kind';

/** What the user chose in Settings. An absent field follows the device. */
const preferencesSchema = v.object({
  ...recordFields,
  weekStart: v.optional(v.picklist([0, 1, 2, 3, 4, 5, 6])),
  clock: v.optional(v.picklist([12, 24])),
  currency: v.optional(v.pipe(v.string(), v.regex(/^[A-Z]{3}$/))),
  appearance: v.optional(v.picklist(['light', 'dark'])),
});

/** Exists once setup has been finished or skipped on this device. */
const setupSchema = v.object(recordFields);

/** What the calendar shows, kept over a restart. */
const calendarChoiceSchema = v.object({
  ...recordFields,
  view: v.picklist(['month', 'week', 'day']),
  personId: v.nullable(idField),
  overlap: v.boolean(),
  /** The people whom Overlap compares with the user. */
  comparedIds: v.array(idField),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type CalendarChoice = v.InferOutput<typeof calendarChoiceSchema>;

export const deviceKinds = {
  preferences: defineKind<Preferences>({
    ...onDevice,
    schema: preferencesSchema,
    backedUp: true,
  }),
  setup: defineKind({ ...onDevice, schema: setupSchema }),
  calendarChoice: defineKind<CalendarChoice>({
    ...onDevice,
    schema: calendarChoiceSchema,
  }),
};
