import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { isWork } from '../../domain/shifts/duty';
import { dutyHours, dutyTitle } from '../../domain/shifts/dutyWords';
import type { ShiftInView } from '../../domain/today/outlook';
import {
  finishInWords,
  shiftAloud,
  stageInWords,
} from '../../domain/today/outlookWords';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import type { ClockStyle } from '../../types/conventions';
import type { Day } from '../../types/days';
import ShiftTile from '../common/ShiftTile';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export interface OutlookProps {
  entry: ShiftInView;
  today: Day;
  clock: ClockStyle;
  onOpen(day: Day): void;
}

/** The shift that matters most, large, in the header. */
function LeadingShift({ entry, today, clock, onOpen }: OutlookProps) {
  const palette = useTheme();
  const { hasTwoColumns, isNarrow, isWide } = useLayout();
  const { shift } = entry;
  const roomy = isWide || (clock === 24 && !isNarrow);
  const stage = [stageInWords(entry, today), finishInWords(entry, today)];
  // The stage says which day it ends, which keeps the large times short.
  const bareHours = dutyHours({ ...shift, midnights: 0 }, clock);
  return (
    <Touchable
      aria-label={shiftAloud(entry, today, clock)}
      onPress={() => onOpen(shift.date)}
      style={styles.line}
    >
      <ShiftTile type={shift.type} size={isNarrow ? SIZE.touch : 56} />
      <View style={styles.words}>
        {entry.stage !== 'allDay' && (
          <Text variant="detailStrong" color={palette.tabOn}>
            {stage.filter(Boolean).join(' · ')}
          </Text>
        )}
        <Text tone="onHeaderQuiet">{dutyTitle(shift)}</Text>
        <Text variant={roomy ? 'figure' : 'title'} tone="onHeader">
          {isWork(shift) ? bareHours : 'Day off'}
        </Text>
        {!!shift.location && (
          <View style={styles.where}>
            <MapPin size={SIZE.iconSmall} color={palette.onHeaderQuiet} />
            <Text
              variant="detail"
              tone="onHeaderQuiet"
              numberOfLines={2}
              style={styles.words}
            >
              {shift.location}
            </Text>
          </View>
        )}
      </View>
      {!hasTwoColumns && (
        <ChevronRight size={SIZE.icon} color={palette.onHeaderQuiet} />
      )}
    </Touchable>
  );
}

export default memo(LeadingShift);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.xxs,
  },
  words: { flex: 1 },
  where: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
