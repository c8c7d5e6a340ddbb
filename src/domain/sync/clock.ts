import type { Entry, Records } from '../../types/records';
import type { SyncLink } from '../../types/records/sync';
import type { ClockReading } from '../../types/sync';
import { MINUTE_MS } from '../days';
import { restamped } from './documents';
import { inOutbox, unsentIn } from './outbox';

/** How far a reading can be out, besides the time that it took. */
const READING_ERROR_MS = 2000;

/** Less than the five minutes by which the rules let a stamp lead the server. */
const TRUSTED_FOR_MS = 4 * MINUTE_MS;

export function serverNow(link: SyncLink, deviceNow: number): number {
  return Math.max(0, deviceNow + link.clockOffset);
}

/** A time soon after a check cannot be far wrong. Any other waits for the next check. */
export function isTrusted(time: number, checkedAt: number): boolean {
  return time >= checkedAt && time <= checkedAt + TRUSTED_FOR_MS;
}

/** Keeps the offset in use unless the reading shows it to be wrong. */
export function measured(
  { server, askedAt, answeredAt }: ClockReading,
  offsetInUse: number,
): Pick<SyncLink, 'clockOffset' | 'checkedAt'> {
  const fits =
    server >= askedAt + offsetInUse - READING_ERROR_MS &&
    server <= answeredAt + offsetInUse + READING_ERROR_MS;
  const clockOffset = fits ? offsetInUse : server - answeredAt;
  return { clockOffset, checkedAt: answeredAt + clockOffset };
}

/**
 * When something really happened, given that it was between two checks. The
 * clock went wrong by `error` either before it or after it.
 */
export function trueTime(
  time: number,
  error: number,
  earliest: number,
  latest: number,
): number {
  const slack = 2 * READING_ERROR_MS;
  const likely =
    [time + error, time].find(
      guess => guess >= earliest - slack && guess <= latest + slack,
    ) ?? time;
  return Math.min(Math.max(likely, earliest), latest);
}

/** The link after a reading, and whatever was stamped wrongly since the one before. */
export function afterClockCheck(
  records: Records,
  link: SyncLink,
  reading: ClockReading,
): Entry[] {
  const next = { ...link, ...measured(reading, link.clockOffset) };
  const error = next.clockOffset - link.clockOffset;
  const corrected = (time: number) =>
    trueTime(time, error, link.checkedAt, next.checkedAt);

  if (link.restore?.checkedAt === link.checkedAt) {
    // Of two possible times the earlier is taken, since it deletes less.
    const { at } = link.restore;
    const latest = at >= link.checkedAt ? at : Infinity;
    next.restore = { ...link.restore, at: Math.min(corrected(at), latest) };
  }
  const mistimed = unsentIn(
    records,
    ({ queued }) =>
      queued.checkedAt === link.checkedAt &&
      corrected(queued.updatedAt) !== queued.updatedAt,
  );
  const corrections = mistimed.flatMap(({ entry, queued }) => {
    const updatedAt = corrected(queued.updatedAt);
    const stamp = Math.max(updatedAt, queued.basedOn + 1);
    return [
      inOutbox({ ...queued, updatedAt }),
      queued.automatic ? entry : restamped(entry, stamp),
    ];
  });
  return [{ kind: 'syncLink', record: next }, ...corrections];
}
