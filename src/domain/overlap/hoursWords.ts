import type { ClockStyle } from '../../types/conventions';
import type { DayTogether, Span } from '../../types/overlap';
import { weekdayOf } from '../days';
import { shortWeekdayName } from '../dayWords';
import { listed } from '../words';
import { hoursAllAtWork, hoursAllFree } from './hours';
import { spanInWords } from './overlapWords';

function weekdayIn({ day }: DayTogether): string {
  return shortWeekdayName(weekdayOf(day));
}

/** The hours all free and all at work, with a line for each day that has any. */
export function hoursInWords(days: readonly DayTogether[], clock: ClockStyle) {
  const several = days.length > 1;
  const unsure = days.filter(day => !hoursAllFree(day));
  const nothing = unsure.length > 0 ? 'No hours known' : 'No hours';

  function linesOf(hoursOn: (day: DayTogether) => Span[] | undefined) {
    const lines = days.flatMap(day => {
      const hours = listed(
        (hoursOn(day) ?? []).map(span => spanInWords(span, clock)),
      );
      if (!hours) {
        return [];
      }
      return several
        ? `${weekdayIn(day)} ${hours}`
        : hours.replace(/^./, first => first.toUpperCase());
    });
    return lines.join('\n') || nothing;
  }

  const when = several ? listed(unsure.map(weekdayIn)) : 'this day';
  return {
    free: linesOf(hoursAllFree),
    atWork: linesOf(hoursAllAtWork),
    caveat:
      unsure.length > 0
        ? `Not everyone’s times are shared for ${when}.`
        : undefined,
  };
}
