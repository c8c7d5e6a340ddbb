import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { GROWTH } from '../../constants/typography';
import {
  daySentence,
  everyoneIn,
  VERDICT_NAMES,
} from '../../domain/overlap/overlapWords';
import { isFreeAllDay } from '../../domain/overlap/verdict';
import { useTheme } from '../../hooks/useTheme';
import type { ClockStyle } from '../../types/conventions';
import type { Day } from '../../types/days';
import type { DayTogether } from '../../types/overlap';
import Avatar from '../common/Avatar';
import DateTile, { DATE_TILE_WIDTH } from '../common/DateTile';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import LaneTrack from './LaneTrack';
import { useVerdictGrounds, VERDICT_ICONS } from './verdictLooks';

const AVATAR_SIZE = 18;
const BORDER = 1;
const EDGE = BORDER + SPACE.xxs;
/** In a larger party, those who are free all day get no lane. */
const LANES_ALWAYS_DRAWN = 4;

/** Where the tracks begin and end, for the axis above them. */
export const TRACK_INSETS = {
  paddingLeft: EDGE + DATE_TILE_WIDTH + SPACE.xs + AVATAR_SIZE + SPACE.xs,
  paddingRight: EDGE,
};

interface Props {
  together: DayTogether;
  isToday: boolean;
  selected: boolean;
  clock: ClockStyle;
  onPress(day: Day): void;
}

function WeekRow({ together, isToday, selected, clock, onPress }: Props) {
  const grounds = useVerdictGrounds();
  const palette = useTheme();
  const { day, verdict, lanes } = together;
  const isFree = verdict === 'free';
  const isMarked = isFree || verdict === 'off';
  const ink = isFree ? TONES.free.ink : palette.success;
  const Icon = isMarked && VERDICT_ICONS[verdict];
  const drawsAll = !isMarked && lanes.length <= LANES_ALWAYS_DRAWN;
  return (
    <Touchable
      aria-label={daySentence(together, clock)}
      onPress={() => onPress(day)}
      style={[styles.day, isMarked && grounds[verdict]]}
    >
      <DateTile
        day={day}
        isToday={isToday}
        selected={selected}
        color={isFree ? ink : undefined}
      />
      <View style={styles.lanes}>
        {Icon && (
          <View style={styles.lane}>
            <Icon size={AVATAR_SIZE} color={ink} />
            <Text
              variant="detailStrong"
              color={ink}
              maxFontSizeMultiplier={GROWTH.large}
              style={styles.verdict}
            >
              {isFree ? `${everyoneIn(lanes)} free all day` : VERDICT_NAMES.off}
            </Text>
          </View>
        )}
        {lanes
          .filter(lane => drawsAll || !isFreeAllDay(lane))
          .map(lane => (
            <View key={lane.person?.id ?? ''} style={styles.lane}>
              <Avatar person={lane.person} size={AVATAR_SIZE} />
              <LaneTrack lane={lane} clock={clock} />
            </View>
          ))}
      </View>
    </Touchable>
  );
}

export default memo(WeekRow);

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    gap: SPACE.xs,
    marginVertical: SPACE.xxs,
    padding: SPACE.xxs,
    borderWidth: BORDER,
    borderColor: 'transparent',
    borderRadius: RADIUS.button,
  },
  lanes: { flex: 1, justifyContent: 'center', gap: SPACE.xxs },
  lane: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  verdict: { flexShrink: 1 },
});
