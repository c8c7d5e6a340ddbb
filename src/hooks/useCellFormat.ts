import { useMemo } from 'react';
import { selectClock } from '../store/selectors/surroundings';
import type { ClockStyle } from '../types/conventions';
import { useAppSelector } from './store';
import { useLayout } from './useLayout';

/** How a month cell sets out a shift on this screen. */
export interface CellFormat {
  clock: ClockStyle;
  large: boolean;
  /** The least height of a row that shows all of it. */
  rowHeight: number;
}

/** `small` keeps the phone's cells on a tablet, for a month in a narrow column. */
export function useCellFormat(small = false): CellFormat {
  const clock = useAppSelector(selectClock);
  const { isNarrow, isTablet } = useLayout();
  const large = isTablet && !small;
  return useMemo(() => {
    // Where the finish takes the cell's width, the type's letter needs a line of its own.
    const phoneRow = isNarrow || clock === 12 ? 88 : 74;
    const tabletRow = clock === 12 ? 106 : 90;
    return { clock, large, rowHeight: large ? tabletRow : phoneRow };
  }, [clock, isNarrow, large]);
}
