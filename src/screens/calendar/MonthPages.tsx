import { memo, useCallback, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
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

/** The pause before each page that no finger has asked for, which leaves the thread free for taps. */
const REST_MS = 200;
/** Each page out of sight adds a little to every other tap. */
const DRAWN_AT_REST = 2;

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
  stage,
  ...rest
}: Props & { page: MonthPage; stage: keyof typeof styles }) {
  return (
    <View
      aria-hidden={stage !== 'shown'}
      collapsable={false}
      style={styles[stage]}
    >
      <PageGrid {...rest} />
    </View>
  );
});

/**
 * The month on screen, where the calendar shows one. The page that a finger is
 * on is drawn out of sight, as are the likeliest others while the user reads,
 * so that a tap only swaps two pages. Each takes over the cells of a page that
 * is unlikely to be wanted again.
 */
function MonthPages({ selectedDay, onPressDay }: Props) {
  const likely = useAppSelector(selectMonthPages);
  const expected = useAppSelector(selectExpectedPage);
  const [seats, setSeats] = useState<MonthPage[]>([]);
  const [shown] = likely;

  const draw = useCallback(
    (page: MonthPage) =>
      setSeats(old => seated(old, page, likely.concat(expected ?? []))),
    [likely, expected],
  );

  if (shown && !seats.includes(shown)) {
    draw(shown);
  }

  const undrawn = [expected, ...likely.slice(1, 1 + DRAWN_AT_REST)].find(
    page => page && !seats.includes(page),
  );
  useEffect(() => {
    // Even with no pause, the timer lets the control show that it is pressed first.
    const pause = undrawn === expected ? 0 : REST_MS;
    const timer = undrawn && setTimeout(() => draw(undrawn), pause);
    return () => clearTimeout(timer);
  }, [undrawn, expected, draw]);

  function stageOf(page: MonthPage) {
    const unseen = page === expected ? 'expected' : 'waiting';
    return page === shown ? 'shown' : unseen;
  }

  return seats.map((page, seat) => (
    <PageSeat
      key={seat}
      page={page}
      stage={stageOf(page)}
      selectedDay={page === shown ? selectedDay : undefined}
      onPressDay={onPressDay}
    />
  ));
}

export default memo(MonthPages);

const styles = StyleSheet.create({
  shown: { flexGrow: 1 },
  waiting: { display: 'none' },
  // Unlike a waiting page's, its views are built and measured.
  expected: {
    position: 'absolute',
    width: '100%',
    height: 0,
    overflow: 'hidden',
    opacity: 0,
    // This keeps a browser's Tab key out.
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
});
