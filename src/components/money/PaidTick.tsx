import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import Touchable from '../common/Touchable';

const DOUBLE_TAP_MS = 450;

// Shared by every tick, since the second tap lands on whichever bill has slid
// into the first one's place.
let lastTap = { at: -Infinity, y: 0 };

function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  const tap = { at: Date.now(), y: nativeEvent.pageY };
  if (
    Math.abs(tap.at - lastTap.at) < DOUBLE_TAP_MS &&
    Math.abs(tap.y - lastTap.y) < SIZE.touch
  ) {
    return true;
  }
  lastTap = tap;
  return false;
}

interface Props {
  label: string;
  paid: boolean;
  onPress(): void;
}

function PaidTick({ label, paid, onPress }: Props) {
  const styles = useStyles();
  const palette = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={event => {
        if (!isSecondTap(event)) {
          onPress();
        }
      }}
      style={styles.target}
    >
      <View style={[styles.ring, paid && styles.ticked]}>
        {paid && (
          <Check
            size={SIZE.iconSmall}
            strokeWidth={3}
            color={palette.success}
          />
        )}
      </View>
    </Touchable>
  );
}

export default memo(PaidTick);

const useStyles = themedStyles(palette => ({
  target: {
    width: SIZE.touch,
    height: SIZE.touch,
    marginRight: -SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.outline,
    borderRadius: RADIUS.round,
  },
  ticked: { borderColor: palette.success },
}));
