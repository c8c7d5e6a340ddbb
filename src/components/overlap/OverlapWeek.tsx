import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { daysTogether } from '../../domain/overlap/verdict';
import type { Day, DayRange } from '../../types/days';
import type { Comparison } from '../../types/overlap';
import Card from '../common/Card';
import TimeAxis from './TimeAxis';
import WeekHours from './WeekHours';
import WeekRow, { TRACK_INSETS } from './WeekRow';

interface Props {
  comparison: Comparison;
  week: DayRange;
  selectedDay?: Day;
  onPressDay(day: Day): void;
}

function OverlapWeek({ comparison, week, selectedDay, onPressDay }: Props) {
  const { party, today, clock } = comparison;
  const days = daysTogether(party, week);
  return (
    <View style={styles.cards}>
      <Card divided style={styles.timeline}>
        <View style={styles.axis}>
          <TimeAxis clock={clock} />
        </View>
        {days.map((together, place) => (
          <WeekRow
            key={place}
            together={together}
            isToday={together.day === today}
            selected={together.day === selectedDay}
            clock={clock}
            onPress={onPressDay}
          />
        ))}
      </Card>
      <WeekHours comparison={comparison} days={days} />
    </View>
  );
}

export default memo(OverlapWeek);

const styles = StyleSheet.create({
  cards: { gap: SPACE.md },
  timeline: { paddingHorizontal: SPACE.sm },
  axis: { ...TRACK_INSETS, paddingVertical: SPACE.xxs },
});
