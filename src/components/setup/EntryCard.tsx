import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { SIZE, SPACE } from '../../constants/layout';
import { useLayout } from '../../hooks/useLayout';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

interface Props {
  label: string;
  detail: string;
  icon: LucideIcon;
  tone: Tone;
  onPress(): void;
}

function EntryCard({ label, detail, icon, tone, onPress }: Props) {
  const { isNarrow } = useLayout();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.grown}>
      <Card style={[styles.grown, styles.face, !isNarrow && styles.roomy]}>
        <IconTile icon={icon} tone={tone} size={isNarrow ? SIZE.touch : 72} />
        <View style={styles.words}>
          <Text centred variant="heading">
            {label}
          </Text>
          <Text centred variant="detail" tone="quiet">
            {detail}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

export default memo(EntryCard);

const styles = StyleSheet.create({
  grown: { flexGrow: 1 },
  face: { alignItems: 'center' },
  roomy: {
    gap: SPACE.lg,
    padding: SPACE.xl,
    paddingVertical: SPACE.xxl,
  },
  words: { alignSelf: 'stretch', gap: SPACE.xs },
});
