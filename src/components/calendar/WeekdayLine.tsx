import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { GROWTH } from '../../constants/typography';
import { shortWeekdayName } from '../../domain/dayWords';
import type { Weekday } from '../../types/days';
import Text from '../common/Text';

interface Props {
  weekStart: Weekday;
}

/** Hidden from screen readers, since each cell says its own weekday. */
function WeekdayLine({ weekStart }: Props) {
  return (
    <View aria-hidden style={styles.line}>
      {Array.from({ length: 7 }, (_, column) => (
        <Text
          key={column}
          variant="label"
          tone="quiet"
          centred
          maxFontSizeMultiplier={GROWTH.tight}
          style={styles.column}
        >
          {shortWeekdayName(((weekStart + column) % 7) as Weekday)}
        </Text>
      ))}
    </View>
  );
}

export default memo(WeekdayLine);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingVertical: SPACE.xs },
  column: { flex: 1 },
});
