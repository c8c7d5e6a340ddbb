import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import {
  ON_PERSON,
  personColor,
  SHIFT_TONES,
  type Tone,
} from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { GROWTH, TYPE } from '../../constants/typography';
import { rememberBy } from '../../domain/remember';
import type { CellFormat } from '../../hooks/useCellFormat';
import type { Person, ShiftType } from '../../types/records/rota';
import { DATE_LINE } from '../calendar/cellStyles';

interface Props {
  person: Person | null;
  initial: string;
  type: ShiftType;
  label: string;
  slot: LaneSlot;
}

/** One person's shift in a month cell: two bare texts, since a month mounts dozens. */
function CellLane({ person, initial, type, label, slot }: Props) {
  const place = initial.length > 1 ? slot.twoLetters : slot.oneLetter;
  return (
    <>
      {person && (
        <Text
          maxFontSizeMultiplier={GROWTH.tight}
          style={[place.initial, edgeOf(person)]}
        >
          {initial}
        </Text>
      )}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={GROWTH.tight}
        style={[person ? place.theirs : place.mine, tileOf(SHIFT_TONES[type])]}
      >
        {label}
      </Text>
    </>
  );
}

export default memo(CellLane);

const LANE_ROUNDING = 6;
const TALLEST = 30;
const PHONE_ROW = 66;

const tileOf = rememberBy(
  ({ ink, fill }: Tone) =>
    StyleSheet.create({ tile: { color: ink, backgroundColor: fill } }).tile,
);

const edgeOf = rememberBy(
  (person: Person) =>
    StyleSheet.create({ edge: { backgroundColor: personColor(person) } }).edge,
);

function laneStyles(top: number, height: number, large: boolean, edge: number) {
  const line = {
    ...(large ? TYPE.detailStrong : TYPE.cellStrong),
    position: 'absolute',
    top,
    // Large text makes the line taller, but must not push the lane over the next.
    height,
    lineHeight: height,
  } as const;
  return StyleSheet.create({
    initial: {
      ...line,
      width: edge,
      textAlign: 'center',
      color: ON_PERSON,
      borderTopLeftRadius: LANE_ROUNDING,
      borderBottomLeftRadius: LANE_ROUNDING,
    },
    theirs: {
      ...line,
      left: edge,
      right: 0,
      paddingLeft: SPACE.xxs,
      borderTopRightRadius: LANE_ROUNDING,
      borderBottomRightRadius: LANE_ROUNDING,
    },
    mine: {
      ...line,
      left: 0,
      right: 0,
      paddingLeft: SPACE.xs,
      borderRadius: LANE_ROUNDING,
      borderLeftWidth: SPACE.xs,
      borderLeftColor: personColor(null),
    },
  });
}

function slotAt(top: number, height: number, large: boolean) {
  return {
    oneLetter: laneStyles(top, height, large, large ? 18 : 13),
    twoLetters: laneStyles(top, height, large, large ? 30 : 26),
  };
}

type LaneSlot = ReturnType<typeof slotAt>;

/** A phone's rows are lower than a rota's, to leave the next free days in view. */
export function overlapRowHeight({ large, rowHeight }: CellFormat): number {
  return large ? rowHeight : PHONE_ROW;
}

/** The places of a cell's lanes, by how many it has. */
export const laneSlots = rememberBy((format: CellFormat) => {
  const rowHeight = overlapRowHeight(format);
  const byCount: LaneSlot[][] = [];
  return (count: number) => {
    const step = Math.min(
      Math.floor((rowHeight - DATE_LINE - SPACE.xxs) / count),
      TALLEST,
    );
    return (byCount[count] ??= Array.from({ length: count }, (_, place) =>
      slotAt(DATE_LINE + 1 + place * step, step - 1, format.large),
    ));
  };
});
