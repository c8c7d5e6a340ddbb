import { memo } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { VERDICT_NAMES } from '../../domain/overlap/overlapWords';
import { themedStyles } from '../../hooks/useTheme';
import { hatching } from '../calendar/cellStyles';
import MonthKey from '../calendar/MonthKey';
import { useVerdictGrounds } from './verdictLooks';

const MARKS = ['free', 'off', 'notShared'] as const;

function OverlapKey() {
  const styles = useStyles();
  const grounds = useVerdictGrounds();
  return (
    <MonthKey
      entries={MARKS.map(mark => ({
        words: VERDICT_NAMES[mark],
        mark: (
          <View
            style={[
              styles.swatch,
              mark === 'notShared' ? styles.hatched : grounds[mark],
            ]}
          />
        ),
      }))}
    />
  );
}

export default memo(OverlapKey);

const useStyles = themedStyles(palette => ({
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
