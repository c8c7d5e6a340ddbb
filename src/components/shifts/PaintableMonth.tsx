import {
  memo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { SPACE } from '../../constants/layout';
import { dayAtPoint } from '../../domain/calendar/periods';
import { eachDay, earlierOf, laterOf } from '../../domain/days';
import type { Day, Month, Weekday } from '../../types/days';
import type { DayCell } from '../calendar/MonthCell';
import MonthGrid from '../calendar/MonthGrid';

/** How far a finger can slip and still be tapping. */
const SLIP: [number, number] = [-8, 8];

interface Props {
  month: Month;
  weekStart: Weekday;
  today: Day;
  rowHeight: number;
  cellFor(day: Day): DayCell;
  /** A drag has reached this run of days. */
  onHover(dates: Day[]): void;
  onLift(): void;
  /** A finished drag, or a tap, which is a run of one day. */
  onPaint(dates: Day[]): void;
}

function runOfDays(a: Day, b: Day): Day[] {
  return eachDay({ from: earlierOf(a, b), to: laterOf(a, b) });
}

function PaintableMonth({ onHover, onLift, onPaint, ...grid }: Props) {
  const size = useRef({ width: 1, height: 1 });
  const run = useRef<{ from?: Day; to?: Day }>({});
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  // Where the month has to scroll, only a drag that sets off sideways paints.
  const scrolls = needed > room + 1;

  function dayUnder({ x, y }: { x: number; y: number }) {
    const { width, height } = size.current;
    return dayAtPoint(grid.month, grid.weekStart, x / width, y / height);
  }

  function reach(point: { x: number; y: number }) {
    const to = dayUnder(point);
    if (to && to !== run.current.to) {
      const from = run.current.from ?? to;
      run.current = { from, to };
      onHover(runOfDays(from, to));
    }
  }

  const drag = usePanGesture({
    activeOffsetX: SLIP,
    activeOffsetY: scrolls ? [-needed, needed] : SLIP,
    onBegin: point => {
      run.current = { from: dayUnder(point) };
    },
    onActivate: reach,
    onUpdate: reach,
    onDeactivate: ({ canceled }) => {
      const ended = run.current;
      if (ended.from && ended.to && !canceled) {
        onPaint(runOfDays(ended.from, ended.to));
      }
      onLift();
      // A mouse that lifts on the day where it began also clicks it, just after this.
      setTimeout(() => delete ended.to, 0);
    },
  });

  const draggable = (days: ReactElement): ReactNode => (
    <GestureDetector gesture={drag} touchAction={scrolls ? 'pan-y' : 'none'}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => {
          size.current = nativeEvent.layout;
        }}
        style={styles.grown}
      >
        {days}
      </View>
    </GestureDetector>
  );

  return (
    <ScrollView
      scrollEnabled={scrolls}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => setNeeded(height)}
      style={styles.rest}
      contentContainerStyle={[styles.grown, styles.inset]}
    >
      <MonthGrid
        {...grid}
        grow
        around={draggable}
        onPressDay={day => !run.current.to && onPaint([day])}
      />
    </ScrollView>
  );
}

export default memo(PaintableMonth);

const styles = StyleSheet.create({
  rest: { flex: 1 },
  grown: { flexGrow: 1 },
  inset: { padding: SPACE.sm },
});
