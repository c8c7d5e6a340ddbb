import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../constants/layout';

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isShort = width > height && height < BREAKPOINTS.short;
  return {
    /** Large text leaves as little room as a small phone does. */
    isNarrow: width / fontScale < BREAKPOINTS.regular,
    /** A phone on its side. */
    isShort,
    isTablet: width >= BREAKPOINTS.tablet && !isShort,
    /** Two panes fit side by side. */
    isWide: width >= BREAKPOINTS.wide && !isShort,
  };
}
