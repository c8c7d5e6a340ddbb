import { memo, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import RotaMonth from '../../components/calendar/RotaMonth';
import { seated } from '../../domain/calendar/pages';
import { useAppSelector } from '../../hooks/store';
import {
  selectMonthPages,
  selectPageDays,
  selectPageMarks,
} from '../../store/selectors/calendar';
import {
  selectToday,
  selectWeekStart,
} from '../../store/selectors/surroundings';
import type { MonthPage } from '../../types/calendar';
import type { Day } from '../../types/days';

/** Lets the tap's own frame go out first. */
const DRAW_AHEAD_DELAY_MS = 50;

interface Props {
  selectedDay?: Day;
  onPressDay(day: Day): void;
}

const PageGrid = memo(function Grid({
  page,
  ...rest
}: Props & { page: MonthPage }) {
  return (
    <RotaMonth
      {...rest}
      month={page.month}
      weekStart={useAppSelector(selectWeekStart)}
      today={useAppSelector(selectToday)}
      days={useAppSelector(state => selectPageDays(state, page))}
      marks={useAppSelector(state => selectPageMarks(state, page))}
    />
  );
});

const PageSeat = memo(function Seat({
  shown,
  ...rest
}: Props & { page: MonthPage; shown: boolean }) {
  return (
    <View style={shown ? styles.shown : styles.waiting}>
      <PageGrid {...rest} />
    </View>
  );
});

/**
 * One rota's month, where the calendar shows one. The likeliest next pages are
 * drawn out of sight between taps, so that most taps only swap two of them.
 */
function MonthPages({ selectedDay, onPressDay }: Props) {
  const wanted = useAppSelector(selectMonthPages);
  const [seats, setSeats] = useState<MonthPage[]>([]);

  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setSeats(old => seated(old, wanted, wanted))),
      DRAW_AHEAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [wanted]);

  return seated(seats, wanted.slice(0, 1), wanted).map((page, seat) => (
    <PageSeat
      key={seat}
      page={page}
      shown={page === wanted[0]}
      selectedDay={page === wanted[0] ? selectedDay : undefined}
      onPressDay={onPressDay}
    />
  ));
}

export default memo(MonthPages);

const styles = StyleSheet.create({
  shown: { flexGrow: 1 },
  waiting: { display: 'none' },
});
