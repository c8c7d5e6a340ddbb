import type { TextStyle } from 'react-native';

/**
 * Android finds a font by its file name and iOS by its PostScript name, so the
 * two are the same. A weight is chosen by family, never by `fontWeight`.
 */
export const FONTS = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
};

export const TYPE = {
  figure: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24 },
  row: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  caps: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  cell: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
  cellStrong: { fontFamily: FONTS.extraBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

/** How far text follows the device's text size. What starts large, or has no room, grows less. */
export const GROWTH = { full: 2, large: 1.4, tight: 1.15 };

/** A single character that fills a share of a badge, such as an initial. */
export function badgeType(badgeSize: number, share: number): TextStyle {
  return {
    fontFamily: FONTS.extraBold,
    fontSize: Math.round(badgeSize * share),
    lineHeight: badgeSize,
  };
}
