import { memo } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { VERDICT_NAMES } from '../../domain/overlap/overlapWords';
import { themedStyles } from '../../hooks/useTheme';
import { hatching } from '../calendar/cellStyles';
import Text from '../common/Text';
import { useVerdictGrounds } from './verdictLooks';

const MARKS = ['free', 'off', 'notShared'] as const;

/** Hidden from screen readers, since each day says its own mark. */
function OverlapKey() {
  const styles = useStyles();
  const grounds = useVerdictGrounds();
  return (
    <View aria-hidden style={styles.key}>
      {MARKS.map(mark => (
        <View key={mark} style={styles.entry}>
          <View
            style={[
              styles.swatch,
              mark === 'notShared' ? styles.hatched : grounds[mark],
            ]}
          />
          <Text variant="label" tone="quiet">
            {VERDICT_NAMES[mark]}
          </Text>
        </View>
      ))}
    </View>
  );
}

export default memo(OverlapKey);

const useStyles = themedStyles(palette => ({
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACE.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  hatched: hatching(palette),
  swatch: {
    width: SIZE.iconSmall,
    height: SIZE.iconSmall,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: SPACE.xs,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
