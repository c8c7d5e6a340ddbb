import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import NextFreeRow from '../../components/overlap/NextFreeRow';
import FurtherShift from '../../components/today/FurtherShift';
import LeadingShift from '../../components/today/LeadingShift';
import { longDay } from '../../domain/dayWords';
import { useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import { useShowInCalendar } from '../../hooks/useShowInCalendar';
import { selectNextFreeRows } from '../../store/selectors/overlap';
import { selectClock, selectToday } from '../../store/selectors/surroundings';
import { selectHasOwnShifts, selectOutlook } from '../../store/selectors/today';
import type { Day } from '../../types/days';
import type { TabbedProps } from '../../types/navigation';

function TodayScreen({ navigation }: TabbedProps<'Today'>) {
  const show = useShowInCalendar();
  const { isNarrow } = useLayout();
  const today = useAppSelector(selectToday);
  const clock = useAppSelector(selectClock);
  const [leading, ...further] = useAppSelector(selectOutlook);
  const freeRows = useAppSelector(selectNextFreeRows);
  const started = useAppSelector(selectHasOwnShifts);

  const addShift = () => navigation.navigate('ShiftEditor', { personId: null });
  const onOpen = (date: Day) => show({ date, openDay: true, personId: null });

  // The header does not scroll, so it holds two shifts at most.
  const inHeader = further.length === 1 && !isNarrow;
  const shared = { today, clock, onOpen };
  const furtherRows = further.map(entry => (
    <FurtherShift
      key={entry.shift.id}
      entry={entry}
      onHeader={inHeader}
      {...shared}
    />
  ));
  const header = (
    <Header eyebrow={longDay(today)} title="Today">
      {leading && <LeadingShift entry={leading} {...shared} />}
      {!leading && started && (
        <Text tone="onHeaderQuiet">No shifts coming up</Text>
      )}
      {inHeader && furtherRows}
    </Header>
  );

  if (!started) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CalendarHeart}
          title="No shifts or bills yet"
          message="Add your next shift or a bill, and see what is due before payday."
        >
          <Button label="Add shift" onPress={addShift} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {!inHeader && further.length > 0 && <Card divided>{furtherRows}</Card>}
      {freeRows.length > 0 && (
        <Card divided>
          {freeRows.map(row => (
            <NextFreeRow key={row.person.id} row={row} />
          ))}
        </Card>
      )}
      <Columns>
        <Button
          variant="outline"
          icon={Plus}
          label="Add shift"
          onPress={addShift}
        />
      </Columns>
    </Screen>
  );
}

export default memo(TodayScreen);
