import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { TONES } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

interface Props {
  size: number;
}

/** A gold coin in a calendar page. */
function AppMark({ size }: Props) {
  const palette = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Rect
          x={3}
          y={5}
          width={34}
          height={33}
          rx={8}
          fill={palette.onHeader}
        />
        <Path
          d="M3 14v-1a8 8 0 0 1 8-8h18a8 8 0 0 1 8 8v1z"
          fill={palette.accent}
        />
        <Path
          d="M13 2.5v6M27 2.5v6"
          stroke={palette.tabOn}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Circle cx={20} cy={26} r={8.5} fill={TONES.coin.fill} />
        <Circle
          cx={20}
          cy={26}
          r={5.5}
          fill="none"
          stroke={TONES.amber.fill}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

export default memo(AppMark);
