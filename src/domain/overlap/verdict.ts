import type { Day, DayRange } from '../../types/days';
import type {
  DayTogether,
  Lane,
  Participant,
  Verdict,
} from '../../types/overlap';
import { isKnown } from '../people/known';
import { endsInMorning, stintsOn, withLookbacks } from '../shifts/stints';

export function isFreeAllDay({ known, stints }: Lane): boolean {
  return known && stints.length === 0;
}

function verdictOn(lanes: readonly Lane[]): Verdict {
  if (lanes.some(lane => !lane.known)) {
    return 'notShared';
  }
  if (lanes.every(isFreeAllDay)) {
    return 'free';
  }
  return lanes.every(lane => lane.stints.every(endsInMorning))
    ? 'off'
    : 'working';
}

export function daysTogether(
  party: readonly Participant[],
  range: DayRange,
): DayTogether[] {
  return withLookbacks(range).map(({ day, lookback }) => {
    const lanes = party.map(({ person, rota }) => ({
      person,
      known: isKnown(rota, day),
      stints: stintsOn(rota, lookback),
    }));
    return { day, verdict: verdictOn(lanes), lanes };
  });
}

export function dayTogether(
  party: readonly Participant[],
  day: Day,
): DayTogether {
  return daysTogether(party, { from: day, to: day })[0]!;
}

/**
 * The days whose verdict is "free". It leaves a day at the first person who
 * rules it out, so a long search seldom has to read everyone's rota.
 */
export function freeDaysIn(
  party: readonly Participant[],
  range: DayRange,
): Day[] {
  return withLookbacks(range)
    .filter(({ day, lookback }) =>
      party.every(
        ({ rota }) =>
          stintsOn(rota, lookback).length === 0 && isKnown(rota, day),
      ),
    )
    .map(({ day }) => day);
}
