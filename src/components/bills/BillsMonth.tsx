import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { GROWTH, TYPE } from '../../constants/typography';
import { dayOfBillsInWords } from '../../domain/bills/totalWords';
import { dayMarks } from '../../domain/calendar/marks';
import { currencySymbol } from '../../domain/money/currencies';
import { useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import {
  selectDuesByDay,
  selectMonthBillMarks,
} from '../../store/selectors/money';
import { selectMonthPaydays } from '../../store/selectors/pay';
import {
  selectCurrency,
  selectToday,
  selectWeekStart,
} from '../../store/selectors/surroundings';
import type { Day, Month } from '../../types/days';
import Marks from '../calendar/Marks';
import type { DayCell } from '../calendar/MonthCell';
import MonthGrid from '../calendar/MonthGrid';
import BillsKey from './BillsKey';

const DUE_TONES = {
  due: TONES.violet,
  paid: TONES.green,
  overdue: TONES.overdue,
};

const PHONE_TYPE = { name: TYPE.cell, sum: TYPE.cellStrong };
const TABLET_TYPE = { name: TYPE.label, sum: TYPE.row };

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: GROWTH.tight };

interface Props {
  month: Month;
  onPressDay(day: Day): void;
}

/** A month of due dates and paydays, with its key. */
function BillsMonth({ month, onPressDay }: Props) {
  const { isTablet } = useLayout();
  const type = isTablet ? TABLET_TYPE : PHONE_TYPE;
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const currency = useAppSelector(selectCurrency);
  const dues = useAppSelector(state => selectDuesByDay(state, month));
  const paydays = useAppSelector(state => selectMonthPaydays(state, month));
  const bills = useAppSelector(state => selectMonthBillMarks(state, month));
  const marks = dayMarks(paydays, bills, currency);

  function cellFor(day: Day): DayCell {
    const mark = marks.get(day);
    if (!mark) {
      return {};
    }
    const cell = { words: mark.words, marks: <Marks mark={mark} inCell /> };
    if (!mark.bill) {
      return cell;
    }
    const { ink, fill } = DUE_TONES[mark.bill];
    const { name, sum, spoken } = dayOfBillsInWords(dues.get(day)!, currency);
    return {
      ...cell,
      words: `${mark.words}, ${spoken}`,
      content: (
        <View
          style={[
            styles.block,
            isTablet && styles.roomy,
            { backgroundColor: fill },
          ]}
        >
          <Text {...ONE_LINE} style={[type.name, { color: ink }]}>
            {name}
          </Text>
          <Text {...ONE_LINE} style={[type.sum, { color: ink }]}>
            {sum}
          </Text>
        </View>
      ),
    };
  }

  return (
    <>
      <MonthGrid
        month={month}
        weekStart={weekStart}
        today={today}
        rowHeight={isTablet ? 72 : 60}
        cellFor={cellFor}
        onPressDay={onPressDay}
      />
      <BillsKey
        coin={paydays.length > 0 ? currencySymbol(currency) : undefined}
      />
    </>
  );
}

export default memo(BillsMonth);

const styles = StyleSheet.create({
  block: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: SPACE.xxs + 1,
    borderRadius: RADIUS.cell,
  },
  roomy: { paddingLeft: SPACE.sm },
});
