import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { Guide } from '../../types/help';
import Card from '../common/Card';
import Text from '../common/Text';

type Props = Pick<Guide, 'answers'>;

function Answers({ answers }: Props) {
  return (
    <Card divided>
      {answers.map(({ question, answer }) => (
        <View key={question} style={styles.pair}>
          <Text variant="row">{question}</Text>
          <Text tone="quiet">{answer}</Text>
        </View>
      ))}
    </Card>
  );
}

export default memo(Answers);

const styles = StyleSheet.create({
  pair: { gap: SPACE.xxs, paddingVertical: SPACE.md },
});
