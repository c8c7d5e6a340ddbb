import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { shieldLatestTap } from '../../hooks/tapShield';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import Touchable from '../common/Touchable';

interface Props {
  label: string;
  ticked: boolean;
  onPress(): void;
}

function RoundTick({ label, ticked, onPress }: Props) {
  const styles = useStyles();
  const palette = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => {
        // A second tap would land on whichever row slides into this one's place.
        shieldLatestTap();
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.ring, ticked && styles.ticked]}>
        {ticked && (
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

export default memo(RoundTick);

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
