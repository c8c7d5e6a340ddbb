import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SIZE } from '../../constants/layout';
import { GROWTH, TYPE } from '../../constants/typography';
import { VERDICT_ICONS } from './verdictLooks';

const WORDS = { free: 'Free', off: 'Off' };

interface Props {
  verdict: keyof typeof WORDS;
  color: string;
}

function CellVerdict({ verdict, color }: Props) {
  const Icon = VERDICT_ICONS[verdict];
  return (
    <View style={styles.middle}>
      <Icon size={SIZE.iconSmall} color={color} />
      <Text
        maxFontSizeMultiplier={GROWTH.tight}
        style={[styles.word, { color }]}
      >
        {WORDS[verdict]}
      </Text>
    </View>
  );
}

export default memo(CellVerdict);

const styles = StyleSheet.create({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  word: { ...TYPE.cellStrong },
});
