import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE } from '../../constants/layout';
import { SHIFT_LETTERS } from '../../constants/shiftLooks';
import { dayOfDutiesInWords } from '../../domain/shifts/dutyWords';
import { shiftsOn } from '../../domain/shifts/rota';
import { counted } from '../../domain/words';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import type { Day, Month, Weekday } from '../../types/days';
import type { Rota } from '../../types/rota';
import { CELL_TEXT_GROWTH } from '../calendar/cellStyles';
import type { DayCell } from '../calendar/MonthCell';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import SmallMonth from './SmallMonth';

/** Room for six weeks, so that the arrows stay put from month to month. */
const TALLEST_MONTH = 346;

interface Props {
  rota: Rota;
  dates: readonly Day[];
  opensAt: Month;
  today: Day;
  weekStart: Weekday;
  onChange(dates: Day[]): void;
  onClose(): void;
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
  const styles = useStyles();

  const palette = useTheme();

  function cellFor(day: Day): DayCell {
    const selected = dates.includes(day);
    const held = shiftsOn(rota, day);
    const content = selected ? (
      <View style={styles.ticked}>
        <Check size={SIZE.iconSmall} color={palette.onPrimary} />
      </View>
    ) : (
      <Text
        variant="cell"
        tone="quiet"
        centred
        numberOfLines={1}
        maxFontSizeMultiplier={CELL_TEXT_GROWTH}
      >
        {held.map(shift => SHIFT_LETTERS[shift.type]).join(' ')}
      </Text>
    );
    return { selected, content, words: held[0] && dayOfDutiesInWords(held) };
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

const useStyles = themedStyles(palette => ({
  steady: { minHeight: TALLEST_MONTH },
  ticked: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomLeftRadius: RADIUS.cell,
    borderBottomRightRadius: RADIUS.cell,
    backgroundColor: palette.primary,
  },
}));
