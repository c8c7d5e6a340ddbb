import { base64, utf8 } from '@scure/base';
import { deflate } from 'pako';
import type { DayRange, Weekday } from '../../types/days';
import type { Result } from '../../types/result';
import type { Rota, RotaShift } from '../../types/rota';
import { addDays } from '../days';
import { LOOKBACK_DAYS } from '../shifts/stints';
import { filledInUntil } from '../people/known';
import { isWork } from '../shifts/duty';
import { shiftsIn } from '../shifts/rota';
import { runsInto, SHIFT_LIMIT, type SharedShift } from './format';
import { readRotaCode } from './read';

/** All that leaves the device about a rota. The code and the picture are both made from it. */
export interface SharedRota extends DayRange {
  name?: string;
  shifts: SharedShift[];
}

interface SharingChoices extends DayRange {
  name: string;
  showTimes: boolean;
}

function sharedShift(shift: RotaShift, showTimes: boolean): SharedShift {
  const { date, type, start, end, midnights } = shift;
  if (!isWork(shift)) {
    return { date, type };
  }
  return {
    date,
    type,
    ...(showTimes && start && end ? { start, end } : {}),
    ...(midnights ? { midnights } : {}),
  };
}

/** Includes earlier shifts that run into the range, or its first morning would look free. */
export function sharedRota(rota: Rota, choices: SharingChoices): SharedRota {
  const { from, to, showTimes } = choices;
  const name = choices.name.trim();
  const shifts = shiftsIn(rota, { from: addDays(from, -LOOKBACK_DAYS), to })
    .filter(shift => shift.date >= from || runsInto(shift, from))
    .map(shift => sharedShift(shift, showTimes));
  return { ...(name ? { name } : {}), from, to, shifts };
}

/** The weeks of a range that come after the last shift entered, and so may only be unfilled. */
export function blankWeeks(
  rota: Rota,
  { from, to }: DayRange,
  weekStart: Weekday,
): DayRange | undefined {
  const filled = filledInUntil(rota, weekStart);
  if (!filled || filled < from) {
    return { from, to };
  }
  return filled < to ? { from: addDays(filled, 1), to } : undefined;
}

/** Why these weeks cannot go in one code, if they cannot. */
export function whyTooFull({ shifts }: SharedRota): string | undefined {
  return shifts.length > SHIFT_LIMIT
    ? `These weeks hold ${shifts.length} shifts, and a code carries up to ${SHIFT_LIMIT}. Share fewer weeks.`
    : undefined;
}

/** Reads its own work back, so that it never gives a code that the app would refuse. */
export function writeRotaCode(
  shared: SharedRota,
  sender: string,
  now: number,
): Result<string> {
  const sentAt = `${new Date(now).toISOString().slice(0, 19)}Z`;
  const json = JSON.stringify({ sender, sentAt, ...shared });
  const text = `RP1:${base64.encode(deflate(utf8.decode(json), { level: 9 }))};`;
  const reading = readRotaCode(text);
  return reading.ok ? { ok: true, value: text } : reading;
}
