import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../constants/layout';
import { GROWTH } from '../constants/typography';

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isShort = width > height && height < BREAKPOINTS.short;
  return {
    /** Large text leaves as little room as a small phone does. */
    isNarrow: width / fontScale < BREAKPOINTS.regular,
    /** A phone on its side. */
    isShort,
    isTablet: width >= BREAKPOINTS.tablet && !isShort,
    /** Two columns of cards fit, each as wide as a phone's. */
    hasTwoColumns: width / fontScale >= BREAKPOINTS.tablet,
    /** A month fits beside a column of cards. */
    isWide: width >= BREAKPOINTS.wide && !isShort,
    /** A title shares its line with buttons. On a small phone, more would break its words. */
    titleGrowth: width < BREAKPOINTS.regular ? GROWTH.tight : GROWTH.large,
  };
}
