import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { Platform } from 'react-native';
import type { Tone } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import Text from './Text';
import Touchable from './Touchable';

/** Browsers call a button that is on "pressed"; phones call it "selected". */
export const BUTTON_IS_ON =
  Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

interface Props {
  label: string;
  onPress(): void;
  onPressIn?(): void;
  selected?: boolean;
  icon?: LucideIcon;
  role?: 'button' | 'radio';
  selectedTone?: Tone;
  /** An accessible name, where the label alone is unclear. */
  name?: string;
}

function Chip({
  label,
  onPress,
  onPressIn,
  selected,
  icon: Icon,
  role = 'button',
  selectedTone,
  name,
}: Props) {
  const styles = useStyles();
  const palette = useTheme();
  const chosen = selectedTone ?? {
    ink: palette.onPrimary,
    fill: palette.primary,
  };
  const restingInk = role === 'button' ? palette.link : palette.quiet;
  const ink = selected ? chosen.ink : restingInk;
  const state =
    role === 'button'
      ? { [BUTTON_IS_ON]: selected }
      : { 'aria-checked': !!selected };
  return (
    <Touchable
      {...state}
      role={role}
      aria-label={name}
      onPress={() => onPress()}
      onPressIn={onPressIn}
      style={[
        styles.frame,
        selected && { backgroundColor: chosen.fill, borderColor: chosen.fill },
      ]}
    >
      {Icon && <Icon size={SIZE.iconSmall} color={ink} />}
      <Text variant="detailStrong" color={ink} style={styles.words}>
        {label}
      </Text>
    </Touchable>
  );
}

export default memo(Chip);

const useStyles = themedStyles(palette => ({
  frame: {
    minWidth: SIZE.touch,
    maxWidth: '100%',
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: RADIUS.field,
    backgroundColor: palette.card,
  },
  words: { flexShrink: 1 },
}));
