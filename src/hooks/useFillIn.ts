import { useMemo, useState } from 'react';
import { distinctDuties } from '../domain/shifts/duty';
import {
  draftOf,
  lastReplaced,
  type Brush,
  type Stroke,
} from '../domain/shifts/fillIn';
import { recentDuties } from '../domain/shifts/recentDuties';
import type { Day, Month } from '../types/days';
import type { Duty } from '../types/records/rota';
import type { Rota } from '../types/rota';

/** Fill in's palette, and the strokes that have not been saved yet. */
export function useFillIn(rota: Rota, opensAt: Month) {
  const [duties, setDuties] = useState(() => recentDuties(rota, opensAt));
  const [brush, setBrush] = useState<Brush | undefined>(duties[0]);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [underFinger, setUnderFinger] = useState<Stroke>();
  const draft = useMemo(
    () => draftOf(rota, underFinger ? [...strokes, underFinger] : strokes),
    [rota, strokes, underFinger],
  );

  function lay(stroke?: Stroke) {
    setStrokes(earlier => (stroke ? [...earlier, stroke] : earlier));
  }

  return {
    duties,
    brush,
    draft,
    replaced: useMemo(() => lastReplaced(rota, strokes), [rota, strokes]),
    canUndo: strokes.length > 0,
    setBrush,
    addDuty(duty: Duty, dates: Day[]) {
      setDuties(distinctDuties([duty, ...duties]));
      setBrush(duty);
      lay(dates.length ? { brush: duty, dates } : undefined);
    },
    hover: (dates: Day[]) => setUnderFinger(brush && { brush, dates }),
    lift: () => setUnderFinger(undefined),
    paint: (dates: Day[]) => lay(brush && { brush, dates }),
    undo: () => setStrokes(earlier => earlier.slice(0, -1)),
    keepBoth: () =>
      setStrokes(earlier => [
        ...earlier.slice(0, -1),
        ...earlier.slice(-1).map(last => ({ ...last, keepsOthers: true })),
      ]),
  };
}
