import { memo, useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import SwipeArea from '../../components/calendar/SwipeArea';
import Screen from '../../components/common/Screen';
import AdSpace from '../../components/premium/AdSpace';
import { SPACE } from '../../constants/layout';
import { useAppDispatch } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import { expectTurn, turnPeriod } from '../../store/thunks/calendar';
import CalendarBody from './CalendarBody';
import CalendarCaption from './CalendarCaption';
import CalendarFooter from './CalendarFooter';
import CalendarHeader from './CalendarHeader';
import CalendarTools from './CalendarTools';
import DayPane from './DayPane';
import DaySheet from './DaySheet';

/** Each part reads the store itself, so a tap redraws only the parts that it changes. */
function CalendarScreen() {
  const dispatch = useAppDispatch();
  const { isTablet, isWide } = useLayout();
  const turn = useCallback(
    (count: number) => dispatch(turnPeriod(count)),
    [dispatch],
  );
  const beginTurn = useCallback(
    (count: number) => dispatch(expectTurn(count)),
    [dispatch],
  );
  return (
    <Screen
      scroll={false}
      header={<CalendarHeader onBeginTurn={beginTurn} onTurn={turn} />}
    >
      <View style={[styles.panes, isWide && styles.sideBySide]}>
        <ScrollView
          contentContainerStyle={[styles.page, isTablet && styles.roomy]}
        >
          <CalendarTools />
          <CalendarCaption />
          <SwipeArea onBegin={beginTurn} onTurn={turn}>
            <CalendarBody />
          </SwipeArea>
          {!isWide && <CalendarFooter />}
          <AdSpace place="calendar" />
        </ScrollView>
        {isTablet ? <DayPane /> : <DaySheet />}
      </View>
    </Screen>
  );
}

export default memo(CalendarScreen);

const styles = StyleSheet.create({
  panes: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  page: {
    flexGrow: 1,
    gap: SPACE.md,
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xl,
  },
  roomy: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
});
