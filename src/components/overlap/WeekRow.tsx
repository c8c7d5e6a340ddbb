import { memo } from 'react';
import { View } from 'react-native';
import { TONES } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { dayOfMonth, weekdayOf } from '../../domain/days';
import { shortWeekdayName } from '../../domain/dayWords';
import {
  daySentence,
  everyoneIn,
  VERDICT_NAMES,
} from '../../domain/overlap/overlapWords';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import type { ClockStyle } from '../../types/conventions';
import type { Day } from '../../types/days';
import type { DayTogether } from '../../types/overlap';
import Avatar from '../common/Avatar';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import LaneTrack from './LaneTrack';
import { TRACK_TEXT_SCALE } from './TimeTrack';
import { useVerdictGrounds, VERDICT_ICONS } from './verdictLooks';

const DATE_WIDTH = 34;
const AVATAR_SIZE = 18;
/** In a larger party, those who are free all day get no lane. */
const LANES_ALWAYS_DRAWN = 4;

/** Where the tracks begin and end, for the axis above them. */
export const TRACK_INSETS = {
  paddingLeft: 1 + SPACE.xs + DATE_WIDTH + SPACE.xs + AVATAR_SIZE + SPACE.xs,
  paddingRight: 1 + SPACE.xs,
};

interface Props {
  together: DayTogether;
  isToday: boolean;
  clock: ClockStyle;
  onPress(day: Day): void;
}

function WeekRow({ together, isToday, clock, onPress }: Props) {
  const styles = useStyles();
  const grounds = useVerdictGrounds();
  const palette = useTheme();
  const { day, verdict, lanes } = together;
  const onGreen = verdict === 'free' ? TONES.free.ink : undefined;
  const ink = onGreen ?? palette.success;
  const Icon =
    (verdict === 'free' || verdict === 'off') && VERDICT_ICONS[verdict];
  const drawsAll = verdict !== 'free' && lanes.length <= LANES_ALWAYS_DRAWN;
  return (
    <Touchable
      aria-label={daySentence(together, clock)}
      onPress={() => onPress(day)}
      style={[styles.day, grounds[verdict]]}
    >
      <View style={styles.date}>
        <Text
          variant="label"
          tone="quiet"
          color={onGreen}
          maxFontSizeMultiplier={TRACK_TEXT_SCALE}
        >
          {shortWeekdayName(weekdayOf(day))}
        </Text>
        <View style={isToday && styles.today}>
          <Text
            variant="row"
            color={isToday ? palette.onAccent : onGreen}
            maxFontSizeMultiplier={TRACK_TEXT_SCALE}
          >
            {dayOfMonth(day)}
          </Text>
        </View>
      </View>
      <View style={styles.lanes}>
        {Icon && (
          <View style={styles.lane}>
            <Icon size={AVATAR_SIZE} color={ink} />
            <Text variant="detailStrong" color={ink} style={styles.verdict}>
              {onGreen
                ? `${everyoneIn(lanes)} free all day`
                : VERDICT_NAMES.off}
            </Text>
          </View>
        )}
        {lanes
          .filter(lane => drawsAll || !lane.known || lane.stints.length > 0)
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

const useStyles = themedStyles(palette => ({
  day: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.xxs,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: RADIUS.field,
  },
  date: { width: DATE_WIDTH, alignItems: 'center' },
  today: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
  },
  lanes: { flex: 1, gap: SPACE.xxs },
  lane: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  verdict: { flexShrink: 1 },
}));
