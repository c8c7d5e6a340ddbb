import { inPlainCharacters } from './plainCharacters';

const HOURS = '(?:h|hrs?|hours?)';
const MINUTES = '(?:m|mins?|minutes?)';

function parts(text: string, shape: string) {
  return new RegExp(`^${shape}$`, 'i').exec(
    inPlainCharacters(text).replace(/\s+/g, ' '),
  );
}

/** Reads "8" or "8 days", given a pattern for the unit's spellings. */
function readCount(text: string, unit: string): number | undefined {
  const found = parts(text, `(\\d+) ?${unit}?`);
  return found ? Number(found[1]) : undefined;
}

export const readDays = (text: string) => readCount(text, '(?:d|days?)');

export const readWeeks = (text: string) => readCount(text, '(?:w|wks?|weeks?)');

/** Also reads "1:45", "1h45" and "1.5 hours". "1.45" could mean two things, so it is not read. */
export function readMinutes(text: string): number | undefined {
  const halved = parts(text, `(\\d+)[.,]5 ?${HOURS}`);
  if (halved) {
    return Number(halved[1]) * 60 + 30;
  }
  const found =
    parts(text, '(\\d+):([0-5]\\d)') ??
    parts(text, `(\\d+) ?${HOURS}(?: ?([0-5]?\\d) ?${MINUTES}?)?`);
  return found
    ? Number(found[1]) * 60 + Number(found[2] ?? 0)
    : readCount(text, MINUTES);
}
