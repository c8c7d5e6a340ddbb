import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { GROWTH } from '../../constants/typography';
import { weekdayOf } from '../../domain/days';
import { shortWeekdayName, weekdayName } from '../../domain/dayWords';
import {
  hoursInWords,
  type HoursWording,
} from '../../domain/overlap/hoursWords';
import { everyoneIn } from '../../domain/overlap/overlapWords';
import { useTheme } from '../../hooks/useTheme';
import type { Comparison, DayTogether } from '../../types/overlap';
import Card from '../common/Card';
import Text, { TextGrowthContext } from '../common/Text';

interface Props {
  comparison: Comparison;
  days: readonly DayTogether[];
}

function Hours({ lines, phrase }: HoursWording) {
  return lines.length > 0 ? (
    <Text variant="detailStrong" style={styles.column}>
      {lines.join('\n')}
    </Text>
  ) : (
    <Text variant="detail" tone="quiet" style={styles.column}>
      {phrase}
    </Text>
  );
}

/** A table of the hours together, with a row for each day. */
function WeekHours({ comparison: { party, clock }, days }: Props) {
  const palette = useTheme();
  const allFree = `${everyoneIn(party)} free`;
  const allAtWork = `${everyoneIn(party)} at work`;
  return (
    <TextGrowthContext value={GROWTH.large}>
      <Card divided>
        <View aria-hidden style={styles.row}>
          <View style={styles.weekday} />
          <Text variant="caps" color={palette.success} style={styles.column}>
            {allFree}
          </Text>
          <Text variant="caps" color={palette.accentText} style={styles.column}>
            {allAtWork}
          </Text>
        </View>
        {days.map(together => {
          const weekday = weekdayOf(together.day);
          const { free, atWork } = hoursInWords(together, clock);
          return (
            <View
              key={weekday}
              accessible
              role="group"
              aria-label={`${weekdayName(weekday)}. ${allFree}: ${free.phrase}. ${allAtWork}: ${atWork.phrase}.`}
              style={styles.row}
            >
              <Text variant="detail" tone="quiet" style={styles.weekday}>
                {shortWeekdayName(weekday)}
              </Text>
              <Hours {...free} />
              <Hours {...atWork} />
            </View>
          );
        })}
      </Card>
    </TextGrowthContext>
  );
}

export default memo(WeekHours);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.sm },
  weekday: { width: SIZE.touch },
  column: { flex: 1 },
});
