import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { Guide } from '../../types/help';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Text from '../common/Text';

type Props = Pick<Guide, 'steps'>;

function NumberedSteps({ steps }: Props) {
  return (
    <Card divided>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <IconTile letter={`${index + 1}`} size={32} />
          <Text style={styles.words}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

export default memo(NumberedSteps);

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1 },
});
