import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { FONTS } from '../../constants/typography';
import Text from './Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  leading?: ReactNode;
}

function Pill({ label, tone, icon: Icon, leading }: Props) {
  return (
    <View style={[styles.lozenge, { backgroundColor: tone.fill }]}>
      {Icon ? <Icon size={SIZE.iconSmall - 2} color={tone.ink} /> : leading}
      <Text variant="label" color={tone.ink} style={styles.words}>
        {label}
      </Text>
    </View>
  );
}

export default memo(Pill);

const styles = StyleSheet.create({
  lozenge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  words: { flexShrink: 1, fontFamily: FONTS.bold },
});
