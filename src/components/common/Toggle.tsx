import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';

interface Props {
  on: boolean;
}

/** The picture of a switch. The row or button around it takes the press. */
function Toggle({ on }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.groove, on && styles.on]}>
      <View style={styles.knob} />
    </View>
  );
}

export default memo(Toggle);

const useStyles = themedStyles(palette => ({
  groove: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: palette.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: palette.primary },
  knob: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.round,
    backgroundColor: palette.onPrimary,
  },
}));
