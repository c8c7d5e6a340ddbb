import type { ClockStyle } from '../../types/conventions';
import type { DayTogether, Span } from '../../types/overlap';
import { hoursAllAtWork, hoursAllFree } from './hours';
import { spanInWords } from './overlapWords';
import { isFreeAllDay } from './verdict';

export interface HoursWording {
  spans: string[];
  /** What to say where there are no spans. */
  otherwise: 'None' | 'Not known';
}

/** The hours of a day when everyone is free, and when everyone is at work. */
export function hoursInWords(together: DayTogether, clock: ClockStyle) {
  const worded = (spans: Span[], isCertain: boolean): HoursWording => ({
    spans: spans.map(span => spanInWords(span, clock)),
    otherwise: isCertain ? 'None' : 'Not known',
  });
  const free = hoursAllFree(together);
  const isSomeoneOff = together.lanes.some(isFreeAllDay);
  return {
    free: worded(free ?? [], !!free),
    atWork: worded(hoursAllAtWork(together), !!free || isSomeoneOff),
  };
}
