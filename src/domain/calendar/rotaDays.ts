import type { RotaDay } from '../../types/calendar';
import type { DayRange } from '../../types/days';
import type { Rota } from '../../types/rota';
import { isKnown } from '../people/known';
import { shiftsOn } from '../shifts/rota';
import { stintsOn, withLookbacks } from '../shifts/stints';

export function rotaDays(rota: Rota, range: DayRange): RotaDay[] {
  return withLookbacks(range).map(({ day, lookback }) => ({
    day,
    shifts: shiftsOn(rota, day),
    running: stintsOn(rota, lookback).filter(stint => stint.daysIn > 0),
    known: isKnown(rota, day),
  }));
}
