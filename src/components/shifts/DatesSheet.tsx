import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE } from '../../constants/layout';
import { SHIFT_LETTERS } from '../../constants/shiftLooks';
import { dayOfMonth } from '../../domain/days';
import { longDayWithYear } from '../../domain/dayWords';
import { dutyTitle } from '../../domain/shifts/dutyWords';
import { shiftsOn } from '../../domain/shifts/rota';
import { counted } from '../../domain/words';
import { themedStyles } from '../../hooks/useTheme';
import type { Day, Month, Weekday } from '../../types/days';
import type { Rota } from '../../types/rota';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import SmallMonth from './SmallMonth';

/** Room for six weeks, so that the arrows stay put from month to month. */
const TALLEST_MONTH = 364;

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

  function renderDay(day: Day) {
    const chosen = dates.includes(day);
    const held = shiftsOn(rota, day);
    const names = held.map(shift => dutyTitle(shift, ', '));
    const toggled = chosen
      ? dates.filter(date => date !== day)
      : [...dates, day].sort();
    return (
      <Touchable
        role="checkbox"
        aria-checked={chosen}
        aria-label={[longDayWithYear(day), ...names].join(', ')}
        onPress={() => onChange(toggled)}
        style={[
          styles.day,
          day === today && styles.today,
          chosen && styles.chosen,
        ]}
      >
        <Text variant="row" tone={chosen ? 'onPrimary' : 'text'}>
          {dayOfMonth(day)}
        </Text>
        {held.length > 0 && (
          <Text
            variant="cell"
            tone={chosen ? 'onPrimary' : 'quiet'}
            numberOfLines={1}
          >
            {held.map(shift => SHIFT_LETTERS[shift.type]).join(' ')}
          </Text>
        )}
      </Touchable>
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
          renderDay={renderDay}
        />
      </View>
    </Sheet>
  );
}

export default memo(DatesSheet);

const useStyles = themedStyles(palette => ({
  steady: { minHeight: TALLEST_MONTH },
  day: {
    minHeight: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  today: { borderWidth: 1, borderColor: palette.accentText },
  chosen: { backgroundColor: palette.primary },
}));
