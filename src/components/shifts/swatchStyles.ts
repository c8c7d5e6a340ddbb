import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';

/** A palette shares the screen with a month, so its text grows less than other text. */
export const PALETTE_GROWTH = 1.35;

const tile = {
  flexGrow: 1,
  minHeight: SIZE.control,
  borderRadius: RADIUS.field,
};

export const useSwatchStyles = themedStyles(palette => ({
  halo: {
    padding: 1.5,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  lit: { borderColor: palette.accentText },
  face: {
    ...tile,
    padding: SPACE.sm,
    paddingRight: SPACE.xs,
    boxShadow: `0 0 0 1px ${palette.hairline}`,
  },
  tool: {
    ...tile,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
}));
