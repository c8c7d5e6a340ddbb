import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import Text from './Text';

interface Props {
  title: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

function Section({ title, trailing, children }: Props) {
  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <Text role="heading" variant="caps" tone="quiet" style={styles.words}>
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

export default memo(Section);

const styles = StyleSheet.create({
  block: { gap: SPACE.md, paddingTop: SPACE.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
