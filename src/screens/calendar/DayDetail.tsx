import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import DayAlarms from '../../components/alarms/DayAlarms';
import DayBills from '../../components/bills/DayBills';
import DayEntryList from '../../components/calendar/DayEntryList';
import OverlapNote from '../../components/overlap/OverlapNote';
import PaydayCard from '../../components/pay/PaydayCard';
import { rotaName } from '../../domain/shifts/dutyWords';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectDayEntries,
  selectFocusedDay,
  selectShownComparison,
  selectShownPerson,
  selectView,
} from '../../store/selectors/calendar';
import { closeDay } from '../../store/thunks/calendar';
import type { RotaShift } from '../../types/rota';

/** Everything on the focused day: the body of its sheet, its pane and the day view. */
function DayDetail() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const day = useAppSelector(selectFocusedDay);
  const isDayView = useAppSelector(selectView) === 'day';
  const comparison = useAppSelector(selectShownComparison);
  const shown = useAppSelector(selectShownPerson) ?? null;
  const entries = useAppSelector(selectDayEntries);

  const edit = ({ personId, date, id }: RotaShift) => {
    dispatch(closeDay());
    navigation.navigate('ShiftEditor', { personId, date, shiftId: id });
  };

  return (
    <>
      {comparison && !isDayView && (
        <OverlapNote comparison={comparison} day={day} />
      )}
      {isDayView && !comparison ? (
        <>
          <DayEntryList
            title={rotaName(shown ?? undefined)}
            entries={entries.filter(({ person }) => person === shown)}
            onPressShift={edit}
          />
          <DayEntryList
            title="Everyone else"
            entries={entries.filter(({ person }) => person !== shown)}
            onPressShift={edit}
          />
        </>
      ) : (
        <DayEntryList title="Shifts" entries={entries} onPressShift={edit} />
      )}
      <DayAlarms day={day} onLeave={() => dispatch(closeDay())} />
      <DayBills day={day} onLeave={() => dispatch(closeDay())} />
      <PaydayCard day={day} />
    </>
  );
}

export default memo(DayDetail);
