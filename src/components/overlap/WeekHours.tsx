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
import { listed } from '../../domain/words';
import type { Comparison, DayTogether } from '../../types/overlap';
import Card from '../common/Card';
import Text, { TextGrowthContext } from '../common/Text';

interface Props {
  comparison: Comparison;
  days: readonly DayTogether[];
}

function spoken({ spans, otherwise }: HoursWording): string {
  return listed(spans) || otherwise;
}

function Hours({ spans, otherwise }: HoursWording) {
  const hasHours = spans.length > 0;
  return (
    <Text
      variant={hasHours ? 'detailStrong' : 'detail'}
      tone={hasHours ? 'text' : 'quiet'}
      style={styles.column}
    >
      {hasHours ? spans.join('\n') : otherwise}
    </Text>
  );
}

/** A table of the hours together, with a row for each day. */
function WeekHours({ comparison: { party, clock }, days }: Props) {
  const allFree = `${everyoneIn(party)} free`;
  const allAtWork = `${everyoneIn(party)} at work`;
  return (
    <TextGrowthContext value={GROWTH.large}>
      <Card divided>
        <View aria-hidden style={styles.row}>
          <View style={styles.weekday} />
          <Text variant="caps" tone="success" style={styles.column}>
            {allFree}
          </Text>
          <Text variant="caps" tone="accentText" style={styles.column}>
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
              aria-label={`${weekdayName(weekday)}. ${allFree}: ${spoken(free)}. ${allAtWork}: ${spoken(atWork)}.`}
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
