import { memo, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import RotaMonth from '../../components/calendar/RotaMonth';
import { seated } from '../../domain/calendar/pages';
import { useAppSelector } from '../../hooks/store';
import {
  selectExpectedPage,
  selectMonthPages,
  selectPageComparison,
  selectPageDays,
  selectPageMarks,
} from '../../store/selectors/calendar';
import {
  selectToday,
  selectWeekStart,
} from '../../store/selectors/surroundings';
import type { MonthPage } from '../../types/calendar';
import type { Day } from '../../types/days';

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
      comparison={useAppSelector(state => selectPageComparison(state, page))}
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
 * The month on screen, where the calendar shows one. The page that a finger is
 * on is drawn out of sight, so that letting go only swaps two pages. It takes
 * over the cells of a page that is unlikely to be wanted again.
 */
function MonthPages({ selectedDay, onPressDay }: Props) {
  const likely = useAppSelector(selectMonthPages);
  const expected = useAppSelector(selectExpectedPage);
  const [seats, setSeats] = useState<MonthPage[]>([]);
  const [shown] = likely;

  const draw = useCallback(
    (page: MonthPage) =>
      setSeats(old => seated(old, [page], likely.concat(expected ?? []))),
    [likely, expected],
  );

  if (shown && !seats.includes(shown)) {
    draw(shown);
  }

  const undrawn = expected && !seats.includes(expected) ? expected : undefined;
  useEffect(() => {
    // The timer lets the control show that it is pressed first.
    const timer = undrawn && setTimeout(() => draw(undrawn), 0);
    return () => clearTimeout(timer);
  }, [undrawn, draw]);

  return seats.map((page, seat) => (
    <PageSeat
      key={seat}
      page={page}
      shown={page === shown}
      selectedDay={page === shown ? selectedDay : undefined}
      onPressDay={onPressDay}
    />
  ));
}

export default memo(MonthPages);

const styles = StyleSheet.create({
  shown: { flexGrow: 1 },
  waiting: { display: 'none' },
});
