import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { GROWTH } from '../../constants/typography';
import { dayOfMonth, weekdayOf } from '../../domain/days';
import { shortWeekdayName } from '../../domain/dayWords';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import type { Day } from '../../types/days';
import Text, { TextGrowthContext } from './Text';

export const DATE_TILE_WIDTH = 40;

interface Props {
  day: Day;
  isToday: boolean;
  selected: boolean;
  /** The ink of a coloured row. */
  color?: string;
}

/** The weekday and date that start a row of a week. */
function DateTile({ day, isToday, selected, color }: Props) {
  const styles = useStyles();
  const palette = useTheme();
  const ink = isToday ? palette.onAccent : color;
  return (
    <View
      style={[styles.tile, selected && styles.ringed, isToday && styles.today]}
    >
      <TextGrowthContext value={GROWTH.tight}>
        <Text variant="label" tone="quiet" color={ink}>
          {shortWeekdayName(weekdayOf(day))}
        </Text>
        <Text variant="row" color={ink}>
          {dayOfMonth(day)}
        </Text>
      </TextGrowthContext>
    </View>
  );
}

export default memo(DateTile);

const useStyles = themedStyles(palette => ({
  tile: {
    width: DATE_TILE_WIDTH,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  ringed: { borderWidth: 2, borderColor: palette.accent },
  today: { backgroundColor: palette.accent },
}));
