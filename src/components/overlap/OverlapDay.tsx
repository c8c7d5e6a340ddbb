import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { SIZE, SPACE } from '../../constants/layout';
import { hoursAllFree } from '../../domain/overlap/hours';
import {
  daySentence,
  everyoneIn,
  laneName,
  spanInWords,
} from '../../domain/overlap/overlapWords';
import { dayTogether } from '../../domain/overlap/verdict';
import type { Day } from '../../types/days';
import type { Comparison } from '../../types/overlap';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Text from '../common/Text';
import DayHours from './DayHours';
import LaneTrack from './LaneTrack';
import OverlapNote from './OverlapNote';
import TimeAxis from './TimeAxis';
import TimeTrack from './TimeTrack';
import { VERDICT_ICONS } from './verdictLooks';

interface Props {
  comparison: Comparison;
  day: Day;
}

function OverlapDay({ comparison, day }: Props) {
  const { party, clock } = comparison;
  const together = dayTogether(party, day);
  const freeBars = hoursAllFree(together)?.map(span => ({
    span,
    tone: TONES.free,
    labels: [spanInWords(span, clock)],
  }));
  return (
    <View style={styles.stacked}>
      <OverlapNote comparison={comparison} day={day} />
      <Card>
        <View
          accessible
          role="img"
          aria-label={daySentence(together, clock)}
          style={styles.stacked}
        >
          <TimeAxis clock={clock} />
          {together.lanes.map(lane => (
            <View key={lane.person?.id ?? ''}>
              <View style={styles.whose}>
                <Avatar person={lane.person} size={SIZE.icon} />
                <Text variant="detailStrong" style={styles.words}>
                  {laneName(lane)}
                </Text>
              </View>
              <LaneTrack lane={lane} clock={clock} />
            </View>
          ))}
          {freeBars && (
            <View>
              <View style={styles.whose}>
                <IconTile
                  round
                  icon={VERDICT_ICONS.free}
                  tone={TONES.free}
                  size={SIZE.icon}
                />
                <Text variant="detailStrong">{everyoneIn(party)} free</Text>
              </View>
              <TimeTrack bars={freeBars} />
            </View>
          )}
        </View>
      </Card>
      {together.verdict !== 'free' && (
        <DayHours together={together} clock={clock} />
      )}
    </View>
  );
}

export default memo(OverlapDay);

const styles = StyleSheet.create({
  stacked: { gap: SPACE.md },
  whose: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  words: { flexShrink: 1 },
});
