import * as v from 'valibot';

export const NAME_LIMIT = 40;

const DAY_SHAPE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** Stricter than valibot's `isoDate`, which accepts 30 February. */
function isRealDay(text: string): boolean {
  if (!DAY_SHAPE.test(text)) {
    return false;
  }
  const dayOfMonth = Number(text.slice(8));
  return dayOfMonth <= 28 || new Date(text).getUTCDate() === dayOfMonth;
}

export const dayField = v.pipe(
  v.string('Choose a date'),
  v.check(isRealDay, 'That date does not exist'),
);

export const timeField = v.pipe(
  v.string('Choose a time'),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'That time does not exist'),
);

export const wholeField = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Milliseconds since 1970, UTC. */
export const instantField = wholeField;

/** Ids become parts of storage keys and cloud paths, so they hold no slash. */
export const idField = v.pipe(v.string(), v.regex(/^[\w-]{1,120}$/));

export function nameField(missing: string) {
  return v.pipe(
    v.string(missing),
    v.trim(),
    v.nonEmpty(missing),
    v.maxLength(NAME_LIMIT, `Use ${NAME_LIMIT} characters or fewer`),
  );
}

/** What every record has. A deleted record is kept, so that sync cannot bring it back. */
export const recordFields = {
  id: idField,
  updatedAt: instantField,
  deletedAt: v.optional(instantField),
};
