import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { FONTS } from '../../constants/typography';
import { themedStyles } from '../../hooks/useTheme';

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
  hours: { fontFamily: FONTS.regular, letterSpacing: -0.2 },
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
