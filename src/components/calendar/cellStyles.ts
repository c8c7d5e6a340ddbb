import { TONES, type Palette } from '../../constants/colors';
import { PRESSED_OPACITY, RADIUS } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { themedStyles } from '../../hooks/useTheme';

/** The height of the line that holds a cell's date and marks. */
export const DATE_LINE = 22;

/** The diagonal stripes of a day that is not shared. */
export function hatching(palette: Palette) {
  const color = `${palette.outline}55`;
  return {
    backgroundImage: `linear-gradient(135deg, ${color} 4%, transparent 4%, transparent 46%, ${color} 46%, ${color} 54%, transparent 54%, transparent 96%, ${color} 96%)`,
    backgroundSize: '9px 9px',
  };
}

/** Read once by the grid and handed down, so that no cell subscribes to the theme. */
export const useCellStyles = themedStyles(palette => {
  const frame = {
    position: 'absolute',
    margin: 1,
    borderRadius: RADIUS.cell,
    boxShadow: `inset 0 0 0 1px ${palette.hairline}`,
    userSelect: 'none',
  } as const;
  const date = {
    ...TYPE.detailStrong,
    width: DATE_LINE,
    lineHeight: DATE_LINE,
    textAlign: 'center',
    color: palette.text,
  } as const;
  const edge = {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.cell,
  } as const;
  return {
    plain: frame,
    hatched: { ...frame, ...hatching(palette) },
    free: { ...frame, boxShadow: [], backgroundColor: TONES.free.fill },
    dashed: { ...frame, boxShadow: [] },
    dashes: {
      ...edge,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.success,
    },
    ring: {
      ...edge,
      inset: -1,
      borderWidth: 2,
      borderColor: palette.accentText,
    },
    held: { opacity: PRESSED_OPACITY, backgroundColor: palette.tint },
    date,
    freeDate: { ...date, color: TONES.free.ink },
    todayDate: {
      ...date,
      overflow: 'hidden',
      borderRadius: DATE_LINE / 2,
      backgroundColor: palette.accent,
      color: palette.onAccent,
    },
  };
});

export type CellStyles = ReturnType<typeof useCellStyles>;
