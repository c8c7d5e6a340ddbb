import { memo, useState, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { APP_MARK } from '../../constants/appMark';
import {
  HEADER_CIRCLES,
  PALETTES,
  SHIFT_TONES,
  TONES,
} from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { dayOfMonth, weekdayOf } from '../../domain/days';
import { shortWeekdayName } from '../../domain/dayWords';
import {
  spokenWeek,
  type PictureBar,
  type PictureDay,
  type WeekWording,
} from '../../domain/rotaCode/shareWords';

const WIDTH = 360;
const MARGIN = 16;
const HEAD = 72;
const FOOT = 28;
const BAR = { left: 80, height: 32, gap: 3, inset: 12, baseline: 21 };
const DAY_GAP = 3;
/** Past a phone's width, it grows only while the whole week stays in view. */
const PHONE_WIDTH = 420;
const MOST_OF_SCREEN = 0.72;
/** The most characters that fit at full size. SVG text does not wrap, so longer text shrinks. */
const ROOM = { owner: 33, hours: 23 };

// The picture is for somebody else, so it does not follow the sender's theme.
const INKS = PALETTES.light;
const BAR_TONES = { ...SHIFT_TONES, free: TONES.free };

interface Props {
  wording: WeekWording;
  ref: Ref<Svg>;
}

function lettering(variant: keyof typeof TYPE, fill: string, fit = 1) {
  const { fontFamily, fontSize } = TYPE[variant];
  return { fontFamily, fontSize: fontSize * Math.min(1, fit), fill };
}

function heightOf(days: readonly PictureDay[]): number {
  const bars = days.reduce((count, day) => count + day.bars.length, 0);
  return bars * (BAR.height + BAR.gap) + days.length * DAY_GAP;
}

function Bar({ tone, title, hours, top }: PictureBar & { top: number }) {
  const { ink, fill } = BAR_TONES[tone];
  const baseline = top + BAR.baseline;
  return (
    <G>
      <Rect
        x={BAR.left}
        y={top}
        width={WIDTH - MARGIN - BAR.left}
        height={BAR.height}
        rx={RADIUS.cell}
        fill={fill}
      />
      <Text x={BAR.left + BAR.inset} y={baseline} {...lettering('row', ink)}>
        {title}
      </Text>
      {!!hours && (
        <Text
          x={WIDTH - MARGIN - BAR.inset}
          y={baseline}
          textAnchor="end"
          {...lettering('label', ink, ROOM.hours / hours.length)}
        >
          {hours}
        </Text>
      )}
    </G>
  );
}

function DayLine({ date, bars, top }: PictureDay & { top: number }) {
  const baseline = top + BAR.baseline;
  return (
    <G>
      <Text x={MARGIN} y={baseline} {...lettering('label', INKS.quiet)}>
        {shortWeekdayName(weekdayOf(date))}
      </Text>
      <Text
        x={BAR.left - BAR.inset}
        y={baseline}
        textAnchor="end"
        {...lettering('row', INKS.text)}
      >
        {String(dayOfMonth(date))}
      </Text>
      {bars.map((bar, place) => (
        <Bar key={place} {...bar} top={top + place * (BAR.height + BAR.gap)} />
      ))}
    </G>
  );
}

function Head({ owner, dates }: WeekWording) {
  return (
    <G>
      <Rect width={WIDTH} height={HEAD} fill={INKS.header} />
      <Circle cx={10} cy={96} r={84} fill={HEADER_CIRCLES.violet} />
      <Circle cx={336} cy={-8} r={78} fill={HEADER_CIRCLES.white} />
      <Circle cx={280} cy={102} r={48} fill={HEADER_CIRCLES.cyan} />
      <Text
        x={MARGIN}
        y={29}
        {...lettering('body', INKS.onHeaderQuiet, ROOM.owner / owner.length)}
      >
        {owner}
      </Text>
      <Text x={MARGIN} y={55} {...lettering('title', INKS.onHeader)}>
        {dates}
      </Text>
    </G>
  );
}

function Foot({ top }: { top: number }) {
  return (
    <G transform={`translate(${MARGIN} ${top})`}>
      <Rect width={18} height={18} rx={5} fill={INKS.header} />
      <G transform="scale(0.25) translate(-18 -18)">
        {APP_MARK.map(({ fill, d }) => (
          <Path key={d} d={d} fill={fill} fillRule="evenodd" />
        ))}
      </G>
      <Text x={24} y={13} {...lettering('label', INKS.quiet)}>
        Rotapenny
      </Text>
    </G>
  );
}

/** The availability card. What is on screen is exactly what gets sent. */
function WeekPicture({ wording, ref }: Props) {
  const [width, setWidth] = useState(WIDTH);
  const { days } = wording;
  const height = HEAD + MARGIN + heightOf(days) + FOOT;
  const room = useWindowDimensions().height * MOST_OF_SCREEN;
  const maxWidth = Math.max(PHONE_WIDTH, (WIDTH * room) / height);
  return (
    <View
      accessible
      role="img"
      aria-label={spokenWeek(wording)}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.mount, { maxWidth }]}
    >
      <Svg
        ref={ref}
        id="week-picture"
        width={width}
        height={Math.floor((height * width) / WIDTH)}
        viewBox={`0 0 ${WIDTH} ${height}`}
        preserveAspectRatio="xMidYMin slice"
      >
        <Head {...wording} />
        <Rect y={HEAD} width={WIDTH} height={height} fill={INKS.card} />
        {days.map((day, place) => (
          <DayLine
            key={day.date}
            {...day}
            top={HEAD + MARGIN + heightOf(days.slice(0, place))}
          />
        ))}
        <Foot top={height - FOOT} />
      </Svg>
    </View>
  );
}

export default memo(WeekPicture);

const styles = StyleSheet.create({
  mount: {
    width: '100%',
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
