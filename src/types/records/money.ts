import * as v from 'valibot';
import {
  dayField,
  idField,
  instantField,
  nameField,
  recordFields,
  wholeField,
} from './fields';
import { defineKind, onDevice, placeById } from './kind';

const sumFields = {
  amountMinor: v.pipe(wholeField, v.minValue(1)),
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
};

export const accountSchema = v.object({
  ...recordFields,
  name: nameField('Enter the account’s name'),
  kind: v.picklist(['bank', 'credit']),
  addedAt: instantField,
});

/** What a bill costs and when, for one stretch of its life. */
const termsSchema = v.object({
  ...sumFields,
  frequency: v.picklist([
    'once',
    'weekly',
    'fortnightly',
    'fourWeekly',
    'monthly',
    'quarterly',
    'yearly',
  ]),
  firstDue: dayField,
  lastDue: v.optional(dayField),
  /** Set by an edit: dates before it belong to earlier terms. */
  appliesFrom: v.optional(dayField),
  /** Where `firstDue` fell before the dates were moved, so that periods keep their names. */
  movedFrom: v.optional(dayField),
  /** Dates before it were paid before the bill was entered, and need no records. */
  paidBefore: v.optional(dayField),
});

export const billSchema = v.object({
  ...recordFields,
  ...termsSchema.entries,
  name: nameField('Enter the bill’s name'),
  accountId: v.nullable(idField),
  logoKey: idField,
  /** Yearly bills only. */
  helpSave: v.optional(v.boolean()),
  /** Monthly bills only. */
  splitMonthly: v.optional(v.boolean()),
  autoPaid: v.optional(v.boolean()),
  /** When `autoPaid` was switched on. Earlier due dates are left alone. */
  autoPaidFrom: v.optional(dayField),
  /** The day on which the user last saved or deleted it. */
  changedOn: v.optional(dayField),
  /** The later day for which the user planned the last change of terms. */
  plannedFrom: v.optional(dayField),
  /** Oldest first. Each has a `lastDue`. */
  earlierTerms: v.optional(v.array(termsSchema)),
  /** Deleted by the user, who chose to keep what was paid. */
  historyOnly: v.optional(v.boolean()),
});

/** A due date that has been changed, with its date and sum as they then stood. */
const occurrenceSchema = v.object({
  ...recordFields,
  ...sumFields,
  billId: idField,
  /** Starts with a year. */
  period: idField,
  dueDate: dayField,
  status: v.picklist(['unpaid', 'paid', 'skipped']),
  paidAt: v.optional(instantField),
  /** Its sum stands even while it is unpaid, whatever the terms say. */
  ownAmount: v.optional(v.boolean()),
  /** Unticked by the user, so never paid automatically. */
  keptUnpaid: v.optional(v.boolean()),
  /** On an automatic payment: the `updatedAt` of the bill that it was made from. */
  autoPaidUnder: v.optional(instantField),
});

/** The automatic payments made on this device since its notices were last opened. */
const unreadNoticesSchema = v.object({
  ...recordFields,
  notices: v.array(v.pick(occurrenceSchema, ['billId', 'period'])),
});

export type Account = v.InferOutput<typeof accountSchema>;
export type Terms = v.InferOutput<typeof termsSchema>;
export type BillFrequency = Terms['frequency'];
export type Bill = v.InferOutput<typeof billSchema>;
export type BillOccurrence = v.InferOutput<typeof occurrenceSchema>;
export type UnreadNotices = v.InferOutput<typeof unreadNoticesSchema>;

export const moneyKinds = {
  accounts: defineKind<Account>({
    schema: accountSchema,
    collection: 'accounts',
    backedUp: true,
    placeOf: placeById,
  }),
  bills: defineKind<Bill>({
    schema: billSchema,
    collection: 'bills',
    backedUp: true,
    placeOf: placeById,
  }),
  occurrences: defineKind<BillOccurrence>({
    schema: occurrenceSchema,
    collection: 'occurrences',
    backedUp: true,
    placeOf: ({ billId, period }) => [billId, period.slice(0, 4)],
  }),
  unreadNotices: defineKind<UnreadNotices>({
    ...onDevice,
    schema: unreadNoticesSchema,
  }),
};
