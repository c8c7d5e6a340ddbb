import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { APP_MARK } from '../../constants/appMark';

interface Props {
  size: number;
}

/** A gold coin in a calendar page. */
function AppMark({ size }: Props) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="29 28.5 50 50">
        {APP_MARK.map(({ fill, d }) => (
          <Path key={d} d={d} fill={fill} fillRule="evenodd" />
        ))}
      </Svg>
    </View>
  );
}

export default memo(AppMark);
