import type { DayTogether, Lane, Span } from '../../types/overlap';
import { DAY_MINUTES } from '../days';
import { spanOf } from '../shifts/stints';

/** The parts of the day that none of the spans cover. */
function outside(spans: readonly Span[]): Span[] {
  const rest: Span[] = [];
  let from = 0;
  for (const span of [...spans].sort((a, b) => a.from - b.from)) {
    rest.push({ from, to: span.from });
    from = Math.max(from, span.to);
  }
  rest.push({ from, to: DAY_MINUTES });
  return rest.filter(span => span.from < span.to);
}

function workedSpans(lane: Lane): Span[] {
  return lane.stints.flatMap(stint => spanOf(stint) ?? []);
}

/** Undefined where a day or a shift's times are not shared: any hour might be worked. */
export function hoursAllFree({ lanes }: DayTogether): Span[] | undefined {
  const certain = lanes.every(lane => lane.known && lane.stints.every(spanOf));
  return certain ? outside(lanes.flatMap(workedSpans)) : undefined;
}

export function hoursAllAtWork({ lanes }: DayTogether): Span[] {
  return outside(lanes.flatMap(lane => outside(workedSpans(lane))));
}
