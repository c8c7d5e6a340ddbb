import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../constants/layout';

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    /** Large text leaves as little room as a small phone does. */
    isNarrow: width / fontScale < BREAKPOINTS.regular,
    isTablet: width >= BREAKPOINTS.tablet,
    /** Two panes fit side by side. */
    isWide: width >= BREAKPOINTS.wide,
  };
}
