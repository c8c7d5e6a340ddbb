import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../constants/layout';
import { GROWTH } from '../constants/typography';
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
  /** The same for one shift a day, whose letter may fit beside its finish. */
  snugRowHeight: number;
  /** How far its text follows the device's text size. */
  growth: number;
}

/** `small` keeps the phone's cells on a tablet, for a month in a narrow column. */
export function useCellFormat(small = false): CellFormat {
  const clock = useAppSelector(selectClock);
  const large = useLayout().isTablet && !small;
  const { width, fontScale } = useWindowDimensions();
  // The smallest phone's cell is already as narrow as "10:30p".
  const isCramped = width < BREAKPOINTS.regular;
  const isTextLarger = fontScale > 1 && !isCramped;
  return useMemo(() => {
    // On a tablet the 12-hour times can take two lines.
    const tabletRow = clock === 12 ? 106 : 90;
    const rowHeight = (large ? tabletRow : 84) + (isTextLarger ? 14 : 0);
    const isSnug = clock === 24 && !large && !isCramped && !isTextLarger;
    return {
      clock,
      large,
      rowHeight,
      snugRowHeight: isSnug ? 76 : rowHeight,
      growth: isCramped ? 1 : GROWTH.tight,
    };
  }, [clock, isCramped, isTextLarger, large]);
}
