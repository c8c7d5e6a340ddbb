import * as v from 'valibot';
import { idField, NAME_LIMIT, recordFields } from './fields';
import { defineKind, placeById } from './kind';

/** Who the user's rota codes come from. `sender` is random, and is not the sign-in id. */
const sharerSchema = v.object({
  ...recordFields,
  sender: idField,
  name: v.optional(v.pipe(v.string(), v.maxLength(NAME_LIMIT))),
  /** The last choice, so that somebody who hides their times never has to remember to. */
  showTimes: v.optional(v.boolean()),
});

export type Sharer = v.InferOutput<typeof sharerSchema>;

export const sharingKinds = {
  sharer: defineKind<Sharer>({
    schema: sharerSchema,
    collection: 'sharer',
    backedUp: true,
    placeOf: placeById,
  }),
};
