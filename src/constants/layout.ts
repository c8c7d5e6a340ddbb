export const SPACE = { xxs: 2, xs: 4, sm: 6, md: 10, lg: 14, xl: 20, xxl: 28 };

export const RADIUS = {
  cell: 8,
  field: 12,
  button: 14,
  card: 16,
  sheet: 28,
  round: 999,
};

export const SIZE = {
  touch: 44,
  control: 52,
  icon: 20,
  iconSmall: 16,
  /** With its raised button, and without the home bar. */
  tabBar: 70,
  /** The widest that a column of cards or fields grows. */
  content: 640,
  sheet: 520,
};

/** The window widths, and for `short` the height, at which the layout changes. */
export const BREAKPOINTS = { regular: 360, tablet: 700, wide: 960, short: 500 };

export const PRESSED_OPACITY = 0.6;
