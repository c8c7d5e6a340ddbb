import * as v from 'valibot';
import {
  dayField,
  idField,
  instantField,
  recordFields,
  wholeField,
} from './fields';
import { defineKind, type Place } from './kind';
import { billSchema } from './money';

/** The due date that money is meant for. */
const goalSchema = v.object({
  period: idField,
  /** Should that period be skipped or edited away, the first due date from this day inherits. */
  passesOnFrom: dayField,
});

const savingFields = {
  ...recordFields,
  ...goalSchema.entries,
  billId: idField,
  currency: billSchema.entries.currency,
  amountMinor: wholeField,
  date: dayField,
  /** Unlike `updatedAt`, this outlasts an Undo or a restore. */
  enteredAt: instantField,
};

/** The saved amount as the user last set it. It includes all that was entered before it. */
const savingsPlanSchema = v.object({
  ...savingFields,
  /** The ticked paydays in it, which another device may yet tick again. */
  paydays: v.array(dayField),
});

const contributionSchema = v.object({
  ...savingFields,
  /** Put aside, held from before the app, or moved on to the renewal. */
  source: v.picklist(['saved', 'held', 'moved']),
  /** The step that was ticked. */
  payday: v.optional(v.object({ usual: dayField, date: dayField })),
  movedTo: v.optional(goalSchema),
});

export type Goal = v.InferOutput<typeof goalSchema>;
export type SavingsPlan = v.InferOutput<typeof savingsPlanSchema>;
export type Contribution = v.InferOutput<typeof contributionSchema>;

function placeOf(record: Pick<SavingsPlan, 'billId' | 'period'>): Place {
  return [record.billId, record.period.slice(0, 4)];
}

export const savingsKinds = {
  savingsPlans: defineKind<SavingsPlan>({
    schema: savingsPlanSchema,
    collection: 'savingsPlans',
    backedUp: true,
    placeOf,
  }),
  contributions: defineKind<Contribution>({
    schema: contributionSchema,
    collection: 'contributions',
    backedUp: true,
    placeOf,
  }),
};
