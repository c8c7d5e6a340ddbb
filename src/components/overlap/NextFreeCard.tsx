import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { SIZE, SPACE } from '../../constants/layout';
import { rangeTitle, shortDay } from '../../domain/dayWords';
import { nextFreeTogether } from '../../domain/overlap/nextFree';
import { searchNote } from '../../domain/overlap/searchWords';
import type { Day } from '../../types/days';
import type { Comparison } from '../../types/overlap';
import Card from '../common/Card';
import Pill from '../common/Pill';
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
    label: shortDay(day, comparison.today),
    tone: TONES.free,
  }));
  if (weekend) {
    finds.push({
      day: weekend.from,
      label: `Weekend ${rangeTitle(weekend)}`,
      tone: TONES.freeStrong,
    });
  }
  return (
    <Card style={styles.snug}>
      <Text role="heading" variant="caps" tone="quiet">
        {HEADING}
      </Text>
      <View role="group" aria-label={HEADING} style={styles.finds}>
        {finds.map(({ day, label, tone }) => (
          <Touchable
            key={label}
            onPress={() => onPressDay(day)}
            style={styles.find}
          >
            <Pill label={label} tone={tone} />
          </Touchable>
        ))}
      </View>
      {!!note && (
        <Text variant="detail" tone="quiet" style={styles.why}>
          {note}
        </Text>
      )}
    </Card>
  );
}

export default memo(NextFreeCard);

const styles = StyleSheet.create({
  snug: { gap: 0, paddingTop: SPACE.md, paddingBottom: SPACE.xxs },
  finds: {
    minHeight: SPACE.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
  },
  find: { minHeight: SIZE.touch, justifyContent: 'center' },
  why: { paddingBottom: SPACE.md },
});
