import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import Text from '../common/Text';

interface Props {
  entries: readonly { mark: ReactNode; words: string }[];
}

/** Hidden from screen readers, since each day says its own mark. */
function MonthKey({ entries }: Props) {
  return (
    <View aria-hidden style={styles.line}>
      {entries.map(({ mark, words }) => (
        <View key={words} style={styles.entry}>
          {mark}
          <Text variant="label" tone="quiet">
            {words}
          </Text>
        </View>
      ))}
    </View>
  );
}

export default memo(MonthKey);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.lg,
    marginVertical: -SPACE.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
