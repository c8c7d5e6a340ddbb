import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import NextAlarmStrip from '../../components/alarms/NextAlarmStrip';
import NoticesBell from '../../components/bills/NoticesBell';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import EmptyState from '../../components/common/EmptyState';
import Halves from '../../components/common/Halves';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import DueCard from '../../components/money/DueCard';
import NextFreeRow from '../../components/overlap/NextFreeRow';
import AdSpace from '../../components/premium/AdSpace';
import PutAsideRow from '../../components/savings/PutAsideRow';
import FurtherShift from '../../components/today/FurtherShift';
import LeadingShift from '../../components/today/LeadingShift';
import { SPACE } from '../../constants/layout';
import { longDay } from '../../domain/dayWords';
import { useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import { useShowInCalendar } from '../../hooks/useShowInCalendar';
import { selectHasBills } from '../../store/selectors/money';
import { selectHasOwnShifts } from '../../store/selectors/rotas';
import { selectNextFreeRows } from '../../store/selectors/overlap';
import { selectNextPayday } from '../../store/selectors/pay';
import { selectStepsDue } from '../../store/selectors/savings';
import { selectClock, selectToday } from '../../store/selectors/surroundings';
import { selectOutlook } from '../../store/selectors/today';
import type { Day } from '../../types/days';
import type { TabbedProps } from '../../types/navigation';

function TodayScreen({ navigation }: TabbedProps<'Today'>) {
  const show = useShowInCalendar();
  const { isNarrow, isShort } = useLayout();
  const today = useAppSelector(selectToday);
  const clock = useAppSelector(selectClock);
  const [leading, ...further] = useAppSelector(selectOutlook);
  const freeRows = useAppSelector(selectNextFreeRows);
  const stepsDue = useAppSelector(selectStepsDue);
  const payday = useAppSelector(selectNextPayday);
  const started = useAppSelector(
    state => selectHasOwnShifts(state) || selectHasBills(state),
  );

  const addShift = () => navigation.navigate('ShiftEditor', { personId: null });
  const addBill = () => navigation.navigate('BillEditor');
  const onOpen = (date: Day) => show({ date, openDay: true, personId: null });

  // The header holds two shifts at most, so that the total stays in view.
  const inHeader = isNarrow || isShort ? 0 : 1;
  const shared = { today, clock, onOpen };
  const furtherRows = further.map((entry, place) => (
    <FurtherShift
      key={entry.shift.id}
      entry={entry}
      onHeader={place < inHeader}
      {...shared}
    />
  ));
  const rows = [
    ...furtherRows.slice(inHeader),
    ...freeRows.map(row => <NextFreeRow key={row.person.id} row={row} />),
    ...stepsDue.map(row => <PutAsideRow key={row.due.id} row={row} />),
  ];
  const header = (
    <Header eyebrow={longDay(today)} title="Today" actions={<NoticesBell />}>
      {leading && (
        <Halves
          aside={
            <View style={styles.strips}>
              {furtherRows.slice(0, inHeader)}
              <NextAlarmStrip />
            </View>
          }
        >
          <LeadingShift entry={leading} {...shared} />
        </Halves>
      )}
      {!leading && started && (
        <Text tone="onHeaderQuiet">No shifts coming up</Text>
      )}
    </Header>
  );

  if (!started) {
    const when = payday ? ` on ${longDay(payday.date)}` : '';
    return (
      <Screen wide header={header}>
        <EmptyState
          icon={CalendarHeart}
          title="No shifts or bills yet"
          message={`Add your next shift or a bill, and see what is due before payday${when}.`}
        >
          <Button label="Add shift" onPress={addShift} />
          <Button variant="outline" label="Add bill" onPress={addBill} />
        </EmptyState>
      </Screen>
    );
  }
  const comingUp = (
    <>
      {rows.length > 0 && <Card divided>{rows}</Card>}
      <Columns>
        <Button
          variant="outline"
          icon={Plus}
          label="Add shift"
          onPress={addShift}
        />
        <Button
          variant="outline"
          icon={Plus}
          label="Add bill"
          onPress={addBill}
        />
      </Columns>
      <AdSpace place="today" />
    </>
  );
  return (
    <Screen header={header} aside={comingUp}>
      <DueCard />
    </Screen>
  );
}

export default memo(TodayScreen);

const styles = StyleSheet.create({
  strips: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACE.md },
});
