import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { weekdayOf } from '../../domain/days';
import {
  dayAndMonth,
  rangeTitle,
  shortWeekdayName,
} from '../../domain/dayWords';
import { nextFreeTogether } from '../../domain/overlap/nextFree';
import { searchNote } from '../../domain/overlap/searchWords';
import type { Day } from '../../types/days';
import type { Comparison } from '../../types/overlap';
import Card from '../common/Card';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const HEADING = 'Next free together';

interface Props {
  comparison: Comparison;
  onPressDay(day: Day): void;
}

function NextFreeCard({ comparison, onPressDay }: Props) {
  const { days, weekend } = nextFreeTogether(comparison);
  const note = searchNote(comparison);
  const finds = days.map(day => ({
    day,
    name: shortWeekdayName(weekdayOf(day)),
    dates: dayAndMonth(day),
    tone: TONES.free,
  }));
  if (weekend) {
    finds.push({
      day: weekend.from,
      name: 'Weekend',
      dates: rangeTitle(weekend),
      tone: TONES.freeStrong,
    });
  }
  return (
    <Card style={styles.snug}>
      <Text role="heading" variant="caps" tone="quiet">
        {HEADING}
      </Text>
      {finds.length > 0 && (
        <View role="group" aria-label={HEADING} style={styles.finds}>
          {finds.map(({ day, name, dates, tone }) => (
            <Touchable
              key={dates}
              onPress={() => onPressDay(day)}
              style={[
                styles.find,
                finds.length > 1 && styles.spread,
                { backgroundColor: tone.fill },
              ]}
            >
              <Text variant="label" color={tone.ink} centred>
                {`${name}\n`}
                <Text variant="detailStrong" color={tone.ink}>
                  {dates}
                </Text>
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      {!!note && (
        <Text variant="detail" tone="quiet">
          {note}
        </Text>
      )}
    </Card>
  );
}

export default memo(NextFreeCard);

const styles = StyleSheet.create({
  snug: { gap: SPACE.xs, paddingVertical: SPACE.md },
  finds: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  find: {
    minWidth: SIZE.control,
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field,
  },
  spread: { flexGrow: 1 },
});
