import type { ClockStyle } from '../../types/conventions';
import type { DayTogether, Span } from '../../types/overlap';
import { capitalised, listed } from '../words';
import { hoursAllAtWork, hoursAllFree } from './hours';
import { spanInWords } from './overlapWords';
import { isFreeAllDay } from './verdict';

export interface HoursWording {
  /** A line for each span. */
  lines: string[];
  /** The spans as one phrase, or else "None" or "Not known". */
  phrase: string;
}

/** The hours of a day when everyone is free, and when everyone is at work. */
export function hoursInWords(together: DayTogether, clock: ClockStyle) {
  function worded(spans: Span[], isCertain: boolean): HoursWording {
    const hours = spans.map(span => spanInWords(span, clock));
    return {
      lines: hours.map(capitalised),
      phrase: capitalised(listed(hours)) || (isCertain ? 'None' : 'Not known'),
    };
  }

  const free = hoursAllFree(together);
  const isSomeoneOff = together.lanes.some(isFreeAllDay);
  return {
    free: worded(free ?? [], !!free),
    atWork: worded(hoursAllAtWork(together), !!free || isSomeoneOff),
  };
}
