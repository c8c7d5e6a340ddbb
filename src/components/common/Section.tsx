import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import Spread from './Spread';
import Text from './Text';

interface Props {
  title: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

function Section({ title, trailing, children }: Props) {
  return (
    <View style={styles.block}>
      <Spread>
        <Text role="heading" variant="caps" tone="quiet" style={styles.words}>
          {title}
        </Text>
        {trailing}
      </Spread>
      {children}
    </View>
  );
}

export default memo(Section);

const styles = StyleSheet.create({
  block: { gap: SPACE.md, paddingTop: SPACE.xxs },
  words: { flexShrink: 1 },
});
