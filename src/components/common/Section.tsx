import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import Button from './Button';
import Spread from './Spread';
import Text from './Text';

interface Props {
  title: string;
  trailing?: ReactNode;
  action?: Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'onPress'>;
  children?: ReactNode;
}

function Section({ title, trailing, action, children }: Props) {
  return (
    <View style={styles.block}>
      <View style={styles.head}>
        <Spread>
          <Text role="heading" variant="caps" tone="quiet" style={styles.words}>
            {title}
          </Text>
          {trailing}
          {action && (
            <View style={styles.overhanging}>
              <Button compact variant="ghost" {...action} />
            </View>
          )}
        </Spread>
      </View>
      {children}
    </View>
  );
}

export default memo(Section);

const styles = StyleSheet.create({
  block: { gap: SPACE.md, paddingTop: SPACE.xxs },
  // A heading sits nearer to its own card than to the one before.
  head: { marginBottom: -SPACE.sm },
  words: { flexShrink: 1, paddingVertical: SPACE.xs },
  overhanging: { marginVertical: -SPACE.md, marginRight: -SPACE.sm },
});
