import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { RADIUS, SIZE } from '../../constants/layout';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import Touchable from './Touchable';

const INKS = { plain: 'text', header: 'onHeader', tinted: 'link' } as const;

interface Props {
  icon: LucideIcon;
  /** What it does, such as "Next month". */
  label: string;
  onPress(): void;
  onPressIn?(): void;
  variant?: keyof typeof INKS;
  color?: string;
  disabled?: boolean;
}

function IconButton({
  icon: Icon,
  label,
  onPress,
  onPressIn,
  variant = 'plain',
  color,
  disabled,
}: Props) {
  const styles = useStyles();
  const palette = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={onPressIn}
      style={[styles.square, variant !== 'plain' && styles[variant]]}
    >
      <Icon size={SIZE.icon} color={color ?? palette[INKS[variant]]} />
    </Touchable>
  );
}

export default memo(IconButton);

const useStyles = themedStyles(palette => ({
  square: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  header: { backgroundColor: palette.headerGlass },
  tinted: { backgroundColor: palette.tint },
}));
