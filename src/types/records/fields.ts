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

const TIME_SHAPE = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Ids become parts of storage keys and cloud paths, so they hold no slash. */
const ID_SHAPE = /^[\w-]{1,120}$/;

function missingOr(missing: string, wrong: string) {
  return ({ input }: v.CustomIssue) =>
    typeof input === 'string' ? wrong : missing;
}

// Start-up runs these on every record, so each is one step, which costs less than a pipe.

export const dayField = v.custom<string>(
  input => typeof input === 'string' && isRealDay(input),
  missingOr('Choose a date', 'That date does not exist'),
);

export const timeField = v.custom<string>(
  input => typeof input === 'string' && TIME_SHAPE.test(input),
  missingOr('Choose a time', 'That time does not exist'),
);

export const wholeField = v.custom<number>(
  input => Number.isSafeInteger(input) && (input as number) >= 0,
);

/** Milliseconds since 1970, UTC. */
export const instantField = wholeField;

export const idField = v.custom<string>(
  input => typeof input === 'string' && ID_SHAPE.test(input),
);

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
