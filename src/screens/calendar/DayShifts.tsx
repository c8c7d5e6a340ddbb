import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import DayEntryList from '../../components/calendar/DayEntryList';
import OverlapNote from '../../components/overlap/OverlapNote';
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

/** Everyone's shifts on the focused day, for its sheet, its pane and the day view. */
function DayShifts() {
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
    </>
  );
}

export default memo(DayShifts);
