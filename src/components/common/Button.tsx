import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { ActivityIndicator } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { shieldLatestTap } from '../../hooks/tapShield';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import Text from './Text';
import Touchable from './Touchable';

const INKS = {
  primary: 'onPrimary',
  outline: 'link',
  danger: 'danger',
  ghost: 'link',
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof INKS;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Each of several quick taps counts, as on Undo. */
  repeats?: boolean;
}

function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  busy,
  disabled,
  compact,
  repeats,
}: Props) {
  const styles = useStyles();
  const ink = useTheme()[INKS[variant]];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => {
        if (!repeats) {
          shieldLatestTap();
        }
        onPress();
      }}
      style={[styles.frame, styles[variant], compact && styles.compact]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Icon && <Icon size={SIZE.icon} color={ink} />
      )}
      <Text variant="row" tone={INKS[variant]} centred style={styles.words}>
        {label}
      </Text>
    </Touchable>
  );
}

export default memo(Button);

const useStyles = themedStyles(palette => ({
  frame: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: SIZE.touch, borderRadius: RADIUS.field },
  primary: { backgroundColor: palette.primary },
  outline: { borderWidth: 1, borderColor: palette.link },
  danger: { borderWidth: 1, borderColor: palette.danger },
  ghost: { paddingHorizontal: SPACE.sm },
  words: { flexShrink: 1 },
}));
