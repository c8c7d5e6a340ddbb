import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHIFT_TONES } from '../../constants/colors';
import { RADIUS, SIZE } from '../../constants/layout';
import { SHIFT_LETTERS } from '../../constants/shiftLooks';
import { GROWTH } from '../../constants/typography';
import { dayOfDutiesInWords } from '../../domain/shifts/dutyWords';
import { shiftsOn } from '../../domain/shifts/rota';
import { counted } from '../../domain/words';
import { useTheme } from '../../hooks/useTheme';
import type { Day, Month, Weekday } from '../../types/days';
import type { Rota } from '../../types/rota';
import type { DayCell } from '../calendar/MonthCell';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import SmallMonth from './SmallMonth';

/** Room for six weeks, so that the arrows stay put from month to month. */
const TALLEST_MONTH = 342;

interface Props {
  rota: Rota;
  dates: readonly Day[];
  opensAt: Month;
  today: Day;
  weekStart: Weekday;
  onChange(dates: Day[]): void;
  onClose(): void;
}

function tile(backgroundColor: string, face: ReactNode) {
  return <View style={[styles.tile, { backgroundColor }]}>{face}</View>;
}

function DatesSheet({
  rota,
  dates,
  opensAt,
  today,
  weekStart,
  onChange,
  onClose,
}: Props) {
  const palette = useTheme();

  function cellFor(day: Day): DayCell {
    const held = shiftsOn(rota, day);
    const words = held[0] && dayOfDutiesInWords(held);
    if (dates.includes(day)) {
      const tick = <Check size={SIZE.iconSmall} color={palette.onAccent} />;
      return { selected: true, words, content: tile(palette.accent, tick) };
    }
    if (!held[0]) {
      return {};
    }
    const { ink, fill } = SHIFT_TONES[held[0].type];
    const letters = (
      <Text
        variant="cellStrong"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={GROWTH.tight}
      >
        {held.map(shift => SHIFT_LETTERS[shift.type]).join(' ')}
      </Text>
    );
    return { words, content: tile(fill, letters) };
  }

  function flip(day: Day) {
    onChange(
      dates.includes(day)
        ? dates.filter(date => date !== day)
        : [...dates, day].sort(),
    );
  }

  return (
    <Sheet
      title="Assign to dates"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Text aria-live="polite" tone="quiet">
        {dates.length
          ? `${counted(dates.length, 'date')} selected`
          : 'Tap every date that has this shift.'}
      </Text>
      <View style={styles.steady}>
        <SmallMonth
          opensAt={opensAt}
          weekStart={weekStart}
          today={today}
          rowHeight={SIZE.touch}
          cellRole="checkbox"
          cellFor={cellFor}
          onPressDay={flip}
        />
      </View>
    </Sheet>
  );
}

export default memo(DatesSheet);

const styles = StyleSheet.create({
  steady: { minHeight: TALLEST_MONTH },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 1,
    borderRadius: RADIUS.cell,
  },
});
