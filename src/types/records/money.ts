import * as v from 'valibot';
import {
  dayField,
  idField,
  instantField,
  nameField,
  recordFields,
  wholeField,
} from './fields';
import { defineKind, placeById } from './kind';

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
  /** Oldest first. Each has a `lastDue`. */
  earlierTerms: v.optional(v.array(termsSchema)),
  /** Deleted by the user, who chose to keep what was paid. */
  historyOnly: v.optional(v.boolean()),
});

/** A due date that the user has changed, with its date and sum as they then stood. */
const occurrenceSchema = v.object({
  ...recordFields,
  ...sumFields,
  billId: idField,
  /** Starts with a year. */
  period: idField,
  dueDate: dayField,
  status: v.picklist(['unpaid', 'paid']),
  paidAt: v.optional(instantField),
});

export type Account = v.InferOutput<typeof accountSchema>;
export type Terms = v.InferOutput<typeof termsSchema>;
export type BillFrequency = Terms['frequency'];
export type Bill = v.InferOutput<typeof billSchema>;
export type BillOccurrence = v.InferOutput<typeof occurrenceSchema>;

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
};
