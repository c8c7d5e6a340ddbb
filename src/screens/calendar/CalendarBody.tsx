import { memo, useCallback } from 'react';
import OverlapDay from '../../components/overlap/OverlapDay';
import OverlapKey from '../../components/overlap/OverlapKey';
import OverlapWeek from '../../components/overlap/OverlapWeek';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import {
  selectFocusedDay,
  selectPeriod,
  selectShownComparison,
  selectView,
} from '../../store/selectors/calendar';
import { dayFocused, dayOpened } from '../../store/slices/calendar';
import type { Day } from '../../types/days';
import DayActions from './DayActions';
import DayExtras from './DayExtras';
import DayShifts from './DayShifts';
import MonthPages from './MonthPages';
import RotaWeek from './RotaWeek';

function CalendarBody() {
  const dispatch = useAppDispatch();
  const { isTablet, isWide } = useLayout();
  const view = useAppSelector(selectView);
  const period = useAppSelector(selectPeriod);
  const comparison = useAppSelector(selectShownComparison);
  // A tablet always shows the focused day, where a phone opens a sheet.
  const selected = useAppSelector(state =>
    isTablet ? selectFocusedDay(state) : undefined,
  );
  const onPressDay = useCallback(
    (day: Day) => dispatch(isTablet ? dayFocused(day) : dayOpened(day)),
    [dispatch, isTablet],
  );
  return (
    <>
      <MonthPages selectedDay={selected} onPressDay={onPressDay} />
      {view === 'month' && comparison && <OverlapKey />}
      {view === 'week' && comparison && (
        <OverlapWeek
          comparison={comparison}
          week={period}
          selectedDay={selected}
          onPressDay={onPressDay}
        />
      )}
      {view === 'week' && !comparison && (
        <RotaWeek selectedDay={selected} onPressDay={onPressDay} />
      )}
      {view === 'day' && (
        <>
          {comparison && (
            <OverlapDay comparison={comparison} day={period.from} />
          )}
          <DayShifts />
          {!isWide && <DayExtras />}
          {!isWide && <DayActions />}
        </>
      )}
    </>
  );
}

export default memo(CalendarBody);
