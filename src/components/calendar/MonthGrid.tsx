import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACE } from '../../constants/layout';
import { monthShape } from '../../domain/calendar/periods';
import { eachDay, monthRange } from '../../domain/days';
import { monthTitle, weekdayName } from '../../domain/dayWords';
import type { Day, Month, Weekday } from '../../types/days';
import Card from '../common/Card';
import { useCellStyles } from './cellStyles';
import MonthCell, { type DayCell } from './MonthCell';
import WeekdayLine from './WeekdayLine';

interface Props {
  month: Month;
  weekStart: Weekday;
  today: Day;
  /** `index` is 0 for the 1st. */
  cellFor(day: Day, index: number): DayCell;
  /** Without it the month is only a picture. */
  onPressDay?(day: Day): void;
  /** A day to ring, besides any cell that says it is selected. */
  selectedDay?: Day;
  cellRole?: 'button' | 'checkbox';
  /** The least height of a row. */
  rowHeight: number;
  /** Shares its parent's spare height among the rows. */
  grow?: boolean;
  /** Wraps the area of the days, which `dayAtPoint` maps. */
  around?(days: ReactElement): ReactNode;
}

function MonthGrid({
  month,
  weekStart,
  today,
  cellFor,
  onPressDay,
  selectedDay,
  cellRole = 'button',
  rowHeight,
  grow,
  around,
}: Props) {
  const cellStyles = useCellStyles();
  const { lead, rows } = monthShape(month, weekStart);
  const title = monthTitle(month);
  const days = (
    <View style={[styles.grown, { minHeight: rows * rowHeight }]}>
      {eachDay(monthRange(month)).map((day, index) => {
        const { words, content, marks, look, selected } = cellFor(day, index);
        const weekday = ((weekStart + lead + index) % 7) as Weekday;
        // Keyed by date, a cell moves to its place in the next month with its figure already drawn.
        return (
          <MonthCell
            key={index}
            day={day}
            date={index + 1}
            spokenDate={`${weekdayName(weekday)} ${index + 1} ${title}`}
            words={words}
            content={content}
            marks={marks}
            look={look}
            selected={selected || day === selectedDay}
            isToday={day === today}
            role={cellRole}
            place={PLACES[rows]![lead + index]!}
            styles={cellStyles}
            onPress={onPressDay}
          />
        );
      })}
    </View>
  );
  return (
    <Card style={[styles.sheet, grow && styles.grown]}>
      <WeekdayLine weekStart={weekStart} />
      {around ? around(days) : days}
    </Card>
  );
}

export default memo(MonthGrid);

function placesIn(rows: number) {
  const places: Record<number, ViewStyle> = {};
  for (let place = 0; place < rows * 7; place++) {
    const [row, column] = [Math.floor(place / 7), place % 7];
    places[place] = {
      top: `${(row * 100) / rows}%`,
      bottom: `${((rows - 1 - row) * 100) / rows}%`,
      left: `${(column * 100) / 7}%`,
      right: `${((6 - column) * 100) / 7}%`,
    };
  }
  return StyleSheet.create(places);
}

/** Every cell's position, by the month's rows. No cell's size depends on what any holds. */
const PLACES = Object.fromEntries(
  [4, 5, 6].map(rows => [rows, placesIn(rows)]),
);

const styles = StyleSheet.create({
  sheet: { gap: 0, padding: SPACE.xs },
  grown: { flexGrow: 1 },
});
