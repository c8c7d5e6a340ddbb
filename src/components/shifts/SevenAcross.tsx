import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';

interface Props {
  /** A null leaves its place empty. */
  children: readonly ReactNode[];
}

function SevenAcross({ children }: Props) {
  return (
    <View style={styles.weeks}>
      {children.map((child, place) => (
        <View key={place} style={styles.seventh}>
          {child}
        </View>
      ))}
    </View>
  );
}

export default memo(SevenAcross);

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', flexWrap: 'wrap' },
  seventh: { width: '14.28%', padding: SPACE.xxs },
});
