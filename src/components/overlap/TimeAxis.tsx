import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClockStyle } from '../../types/conventions';
import Text from '../common/Text';

const MARKS = {
  12: ['12am', '6am', '12pm', '6pm', '12am'],
  24: ['00', '06', '12', '18', '24'],
};

interface Props {
  clock: ClockStyle;
}

function TimeAxis({ clock }: Props) {
  return (
    <View aria-hidden style={styles.axis}>
      {MARKS[clock].map((mark, place) => (
        <Text
          key={place}
          variant="label"
          tone="quiet"
          allowFontScaling={false}
          style={[
            styles.mark,
            place === 0 && styles.first,
            place === 4 && styles.last,
          ]}
        >
          {mark}
        </Text>
      ))}
    </View>
  );
}

export default memo(TimeAxis);

const MARK_WIDTH = 40;

const styles = StyleSheet.create({
  // Each mark is centred on its hour, but for the two ends, which stay inside.
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  mark: { width: MARK_WIDTH, textAlign: 'center' },
  first: { marginRight: -MARK_WIDTH / 2, textAlign: 'left' },
  last: { marginLeft: -MARK_WIDTH / 2, textAlign: 'right' },
});
