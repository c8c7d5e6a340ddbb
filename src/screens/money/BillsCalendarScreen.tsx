import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BillsDaySheet from '../../components/bills/BillsDaySheet';
import BillsMonth from '../../components/bills/BillsMonth';
import DueList from '../../components/bills/DueList';
import SwipeArea from '../../components/calendar/SwipeArea';
import ArrowStepper from '../../components/common/ArrowStepper';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Spread from '../../components/common/Spread';
import Text from '../../components/common/Text';
import Figure from '../../components/money/Figure';
import { SPACE } from '../../constants/layout';
import { currencyOf, stateOf } from '../../domain/bills/standing';
import { leftToPayInWords } from '../../domain/bills/totalWords';
import { addMonths, monthOf } from '../../domain/days';
import { monthName, monthTitle } from '../../domain/dayWords';
import { totalInWords } from '../../domain/money/amounts';
import { counted } from '../../domain/words';
import { useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import { selectMonthDues, selectStanding } from '../../store/selectors/money';
import {
  selectCurrency,
  selectToday,
} from '../../store/selectors/surroundings';
import type { Day } from '../../types/days';
import type { BillMarks } from '../../types/money';
import type { TabbedProps } from '../../types/navigation';

const SIDE_BY_SIDE = [3, 2];

function BillsCalendarScreen({ navigation }: TabbedProps<'BillsCalendar'>) {
  const { isTablet, isWide } = useLayout();
  const today = useAppSelector(selectToday);
  const home = useAppSelector(selectCurrency);
  const currency = currencyOf(useAppSelector(selectStanding), home);
  const [month, setMonth] = useState(monthOf(today));
  const [openDay, setOpenDay] = useState<Day>();
  const dues = useAppSelector(state => selectMonthDues(state, month));
  const total = totalInWords(dues, currency);
  const turn = (count: number) => setMonth(shown => addMonths(shown, count));
  const those = (state: keyof BillMarks) =>
    dues.filter(due => stateOf(due, today) === state);

  const header = (
    <Header title="Bills calendar" onBack={() => navigation.popTo('Money')}>
      <View style={styles.summary}>
        <Text tone="onHeaderQuiet">Bills in {monthName(month)}</Text>
        <Spread>
          <Figure sum={total} meaning={`in ${monthTitle(month)}`} />
          <Text tone="onHeaderQuiet" style={styles.wrapping}>
            {leftToPayInWords(dues, currency)}
          </Text>
        </Spread>
      </View>
    </Header>
  );
  const grid = (
    <View style={styles.stack}>
      <ArrowStepper
        noun="month"
        title={monthTitle(month)}
        detail={dues[0] && counted(dues.length, 'bill')}
        onPrevious={() => turn(-1)}
        onNext={() => turn(1)}
      />
      <SwipeArea onTurn={turn}>
        <BillsMonth month={month} onPressDay={setOpenDay} />
      </SwipeArea>
      {month !== monthOf(today) && (
        <Button
          compact
          variant="ghost"
          label="Back to today"
          onPress={() => setMonth(monthOf(today))}
        />
      )}
    </View>
  );
  const lists = (
    <View key={month} style={styles.stack}>
      <DueList title="Overdue" dues={those('overdue')} />
      <DueList
        title="Unpaid"
        dues={those('due')}
        empty={dues.length === 0 ? 'Tap a day to add a bill.' : undefined}
      />
      <DueList title="Paid" dues={those('paid')} />
    </View>
  );

  return (
    <Screen header={header} wide={isTablet}>
      {isWide ? (
        <Columns weights={SIDE_BY_SIDE}>
          {grid}
          {lists}
        </Columns>
      ) : (
        <>
          {grid}
          {lists}
        </>
      )}
      {openDay && (
        <BillsDaySheet day={openDay} onClose={() => setOpenDay(undefined)} />
      )}
    </Screen>
  );
}

export default memo(BillsCalendarScreen);

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs, paddingHorizontal: SPACE.xxs },
  wrapping: { flexShrink: 1 },
  stack: { gap: SPACE.md },
});
