import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { GROWTH } from '../../constants/typography';
import { DAY_MINUTES } from '../../domain/days';
import { themedStyles } from '../../hooks/useTheme';
import type { Span } from '../../types/overlap';
import Text from '../common/Text';

export const TRACK = { minHeight: 22, borderRadius: 6 };

// Estimates, so that a label is chosen without waiting for a layout pass.
const WIDEST_CARD = 640;
const BESIDE_TRACK = 104;
const LETTER_WIDTH = 6.2;

export interface Bar {
  span: Span;
  tone: Tone;
  /** Longest first. The first that fits is shown. */
  labels: string[];
}

interface Props {
  bars: readonly Bar[];
}

function shareOfDay(minutes: number) {
  return `${(minutes / DAY_MINUTES) * 100}%` as const;
}

/** One day from midnight to midnight. */
function TimeTrack({ bars }: Props) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const trackWidth = Math.min(width, WIDEST_CARD) - BESIDE_TRACK;
  const letterWidth = LETTER_WIDTH * Math.min(fontScale, GROWTH.tight);
  return (
    <View style={styles.track}>
      {bars.map(({ span, tone, labels }, place) => {
        const minutes = span.to - span.from;
        const room = (trackWidth * minutes) / DAY_MINUTES - SPACE.xs;
        return (
          <View
            key={place}
            style={[
              styles.bar,
              {
                left: shareOfDay(span.from),
                width: shareOfDay(minutes),
                backgroundColor: tone.fill,
              },
            ]}
          >
            <Text
              variant="cellStrong"
              color={tone.ink}
              centred
              numberOfLines={1}
              maxFontSizeMultiplier={GROWTH.tight}
            >
              {labels.find(label => label.length * letterWidth <= room)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export default memo(TimeTrack);

const useStyles = themedStyles(palette => ({
  track: {
    ...TRACK,
    backgroundColor: palette.raised,
    // A line at each mark of the axis.
    backgroundImage: `linear-gradient(90deg, ${palette.hairline} 1px, transparent 1px)`,
    backgroundSize: '25% 100%',
  },
  bar: {
    ...TRACK,
    position: 'absolute',
    minWidth: SPACE.xs,
    justifyContent: 'center',
  },
}));
