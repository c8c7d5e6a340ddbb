import { memo, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { TextStyle, ViewStyle } from 'react-native';
import { GROWTH } from '../../constants/typography';
import type { Day } from '../../types/days';
import { type CellStyles } from './cellStyles';

/** What a day of the grid shows. A cell whose parts are all unchanged is not drawn again. */
export interface DayCell {
  /** Read out after the date. */
  words?: string;
  /** Fills the cell under the date. */
  content?: ReactNode;
  /** Sits beside the date, and places itself there. */
  marks?: ReactNode;
  look?: 'plain' | 'hatched' | 'free' | 'dashed';
  /** Rings the cell. */
  selected?: boolean;
}

interface Props extends DayCell {
  day: Day;
  date: number;
  spokenDate: string;
  isToday: boolean;
  role: 'button' | 'checkbox';
  place: ViewStyle;
  styles: CellStyles;
  onPress?(day: Day): void;
}

function DateText({ date, style }: { date: number; style: TextStyle }) {
  return (
    <Text maxFontSizeMultiplier={GROWTH.tight} style={style}>
      {date}
    </Text>
  );
}

const DateFigure = memo(DateText);

function MonthCell(props: Props) {
  const { day, spokenDate, words, look = 'plain', selected, role } = props;
  const { place, styles, onPress } = props;
  const label = words ? `${spokenDate}, ${words}` : spokenDate;
  const usualDate = look === 'free' ? styles.freeDate : styles.date;
  const face = (
    <>
      <DateFigure
        date={props.date}
        style={props.isToday ? styles.todayDate : usualDate}
      />
      {props.content}
      {props.marks}
      {look === 'dashed' && <View style={styles.dashes} />}
      {selected && <View style={styles.ring} />}
    </>
  );
  return onPress ? (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'checkbox' ? !!selected : undefined}
      onPress={() => onPress(day)}
      style={({ pressed }) => [styles[look], place, pressed && styles.held]}
    >
      {face}
    </Pressable>
  ) : (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles[look], place]}
    >
      {face}
    </View>
  );
}

export default memo(MonthCell);
