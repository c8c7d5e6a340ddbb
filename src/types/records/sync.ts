import * as v from 'valibot';
import { idField, instantField, recordFields, wholeField } from './fields';
import { defineKind, onDevice } from './kind';

/** Binds the device's records, outbox and cursors to one account. */
const linkSchema = v.object({
  ...recordFields,
  uid: v.string(),
  deviceId: idField,
  signedIn: v.boolean(),
  /** The server's clock less the device's. */
  clockOffset: v.pipe(v.number(), v.safeInteger()),
  /** When that was measured, by the server's clock. */
  checkedAt: instantField,
  /** The last restore made while signed in. */
  restore: v.optional(v.object({ at: instantField, checkedAt: instantField })),
});

/** Points to a record that the cloud lacks. `updatedAt` is when it was queued. */
const queuedSchema = v.object({
  ...recordFields,
  kind: v.string(),
  shelf: v.string(),
  page: v.string(),
  /** The stamp that the record must stay above when the clock is corrected. */
  basedOn: instantField,
  /** The link's `checkedAt` at the time. */
  checkedAt: instantField,
  automatic: v.optional(v.literal(true)),
});

/** How far a collection has been read, in the server's microseconds. Its id is the kind. */
const cursorSchema = v.object({
  ...recordFields,
  readTo: wholeField,
  /** The times of later batches that the device already holds, earliest first. */
  batches: v.array(wholeField),
});

export type SyncLink = v.InferOutput<typeof linkSchema>;
export type Queued = v.InferOutput<typeof queuedSchema>;
type Cursor = v.InferOutput<typeof cursorSchema>;

export const syncKinds = {
  syncLink: defineKind<SyncLink>({ ...onDevice, schema: linkSchema }),
  syncCursors: defineKind<Cursor>({ ...onDevice, schema: cursorSchema }),
  outbox: defineKind<Queued>({
    ...onDevice,
    schema: queuedSchema,
    placeOf: ({ kind, shelf, page }) => [`${kind}.${shelf}`, page],
  }),
};
