import { memo, useCallback } from 'react';
import RotaMonth from '../../components/calendar/RotaMonth';
import RotaWeekDay from '../../components/calendar/RotaWeekDay';
import Card from '../../components/common/Card';
import OverlapDay from '../../components/overlap/OverlapDay';
import OverlapKey from '../../components/overlap/OverlapKey';
import OverlapMonth from '../../components/overlap/OverlapMonth';
import OverlapWeek from '../../components/overlap/OverlapWeek';
import { monthOf } from '../../domain/days';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import {
  selectFocusedDay,
  selectPeriod,
  selectShownComparison,
  selectShownDays,
  selectShownMarks,
  selectView,
} from '../../store/selectors/calendar';
import {
  selectClock,
  selectToday,
  selectWeekStart,
} from '../../store/selectors/surroundings';
import { dayFocused, dayOpened } from '../../store/slices/calendar';
import type { Day, DayRange } from '../../types/days';
import DayActions from './DayActions';
import DayDetail from './DayDetail';

interface PeriodProps {
  view: 'month' | 'week';
  period: DayRange;
  selected?: Day;
  onPressDay(day: Day): void;
}

function OneRota({ view, period, selected, onPressDay }: PeriodProps) {
  const days = useAppSelector(selectShownDays);
  const marks = useAppSelector(selectShownMarks);
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const clock = useAppSelector(selectClock);
  return view === 'month' ? (
    <RotaMonth
      month={monthOf(period.from)}
      weekStart={weekStart}
      today={today}
      days={days}
      marks={marks}
      selectedDay={selected}
      onPressDay={onPressDay}
    />
  ) : (
    <Card divided>
      {days.map((rotaDay, place) => (
        <RotaWeekDay
          key={place}
          rotaDay={rotaDay}
          mark={marks.get(rotaDay.day)}
          clock={clock}
          isToday={rotaDay.day === today}
          selected={rotaDay.day === selected}
          onPress={onPressDay}
        />
      ))}
    </Card>
  );
}

function CalendarBody() {
  const dispatch = useAppDispatch();
  const { isTablet } = useLayout();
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
  if (view === 'day') {
    return (
      <>
        {comparison && <OverlapDay comparison={comparison} day={period.from} />}
        <DayDetail />
        <DayActions />
      </>
    );
  }
  if (!comparison) {
    return (
      <OneRota
        view={view}
        period={period}
        selected={selected}
        onPressDay={onPressDay}
      />
    );
  }
  return view === 'week' ? (
    <OverlapWeek
      comparison={comparison}
      week={period}
      onPressDay={onPressDay}
    />
  ) : (
    <>
      <OverlapMonth
        comparison={comparison}
        month={monthOf(period.from)}
        selected={selected}
        onPressDay={onPressDay}
      />
      <OverlapKey />
    </>
  );
}

export default memo(CalendarBody);
