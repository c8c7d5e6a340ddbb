import type { ClockStyle } from '../../types/conventions';
import type {
  DayTogether,
  Lane,
  Span,
  Stint,
  Verdict,
} from '../../types/overlap';
import { DAY_MINUTES, timeFromMinutes } from '../days';
import { clockTime, longDayWithYear } from '../dayWords';
import { briefHours, dutyTitle } from '../shifts/dutyWords';
import { listed } from '../words';
import { fillsDay } from '../shifts/stints';

export const VERDICT_NAMES: Record<Exclude<Verdict, 'working'>, string> = {
  free: 'Free together',
  off: 'Off together',
  notShared: 'Not shared',
};

export function laneName({ person }: Lane): string {
  return person?.name ?? 'You';
}

/** "Both" or "Everyone", to go before "free" or "at work". */
export function everyoneIn(party: readonly unknown[]): string {
  return party.length === 2 ? 'Both' : 'Everyone';
}

/** "08:00–15:00", "until 07:00", "from 18:00" or "all day". */
export function spanInWords({ from, to }: Span, clock: ClockStyle): string {
  const start = clockTime(timeFromMinutes(from), clock);
  const end = clockTime(timeFromMinutes(to), clock);
  if (from === 0) {
    return to === DAY_MINUTES ? 'all day' : `until ${end}`;
  }
  return to === DAY_MINUTES ? `from ${start}` : `${start}–${end}`;
}

/** "19:30 to 08:00" on a shift's own day, and "until 08:00" on the next. */
export function stintHours(stint: Stint, clock: ClockStyle): string {
  const { start, end } = stint.shift;
  if (fillsDay(stint)) {
    return 'all day';
  }
  if (!start || !end) {
    return stint.daysIn > 0 ? 'finish not shared' : 'times not shared';
  }
  return stint.daysIn > 0
    ? `until ${clockTime(end, clock)}`
    : `${clockTime(start, clock)} to ${clockTime(end, clock)}`;
}

/** What a stint's bar may say, longest first. A time by itself is always a start. */
export function stintLabels(stint: Stint, clock: ClockStyle): string[] {
  const { shift, daysIn } = stint;
  const { dutyName, start, end } = shift;
  if (!start || !end) {
    return [];
  }
  const [hours, edge] =
    daysIn > 0
      ? [stintHours(stint, clock), `to ${clockTime(end, clock)}`]
      : [briefHours(shift, clock), clockTime(start, clock)];
  return [`${dutyName} ${hours}`, hours, edge];
}

/** A day's verdict, then who works when. */
export function dayInWords(
  { verdict, lanes }: DayTogether,
  clock: ClockStyle,
): string {
  const parts: string[] = [];
  if (verdict === 'notShared') {
    parts.push(`${VERDICT_NAMES.notShared} by ${listed(unshared(lanes))}`);
  } else if (verdict !== 'working') {
    parts.push(VERDICT_NAMES[verdict]);
  }
  lanes.forEach(lane =>
    lane.stints.forEach(stint => {
      const duty = dutyTitle(stint.shift, ', ');
      parts.push(`${laneName(lane)}: ${duty}`, stintHours(stint, clock));
    }),
  );
  return parts.join(', ');
}

/** What a screen reader says of a day. */
export function daySentence(together: DayTogether, clock: ClockStyle): string {
  return `${longDayWithYear(together.day)}, ${dayInWords(together, clock)}`;
}

function unshared(lanes: readonly Lane[]): string[] {
  return lanes.filter(lane => !lane.known).map(laneName);
}

function finishInWords(lane: Lane, clock: ClockStyle): string {
  // `sort` puts a hidden finish last, and it may well be the latest.
  const end = lane.stints
    .map(stint => stint.shift.end)
    .sort()
    .pop();
  const when = end ? `at ${clockTime(end, clock)}` : 'that morning';
  return lane.person
    ? `${lane.person.name} finishes ${when}`
    : `You finish ${when}`;
}

/** Why a marked day has its mark: "Partner finishes at 08:00." */
export function verdictReason(
  { verdict, lanes }: DayTogether,
  clock: ClockStyle,
): string {
  if (verdict === 'notShared') {
    return `This day is not known for ${listed(unshared(lanes))}, so it is not counted as free.`;
  }
  const finishes = lanes
    .filter(lane => lane.stints.length > 0)
    .map(lane => finishInWords(lane, clock));
  return finishes.length > 0
    ? `${listed(finishes)}.`
    : 'Nobody works any part of this day.';
}
