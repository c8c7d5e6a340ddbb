import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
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
  const large = useLayout().isTablet && !small;
  const isTextLarger = useWindowDimensions().fontScale > 1;
  return useMemo(() => {
    // On a tablet the 12-hour times can take two lines.
    const tabletRow = clock === 12 ? 106 : 90;
    const rowHeight = (large ? tabletRow : 84) + (isTextLarger ? 14 : 0);
    return { clock, large, rowHeight };
  }, [clock, isTextLarger, large]);
}
