import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TONES, type Tone } from '../../constants/colors';
import { badgeType } from '../../constants/typography';

interface Props {
  icon?: LucideIcon;
  /** Shown where there is no icon. */
  letter?: string;
  /** How much of the tile's height the letter takes. */
  letterShare?: number;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

function IconTile({
  icon: Icon,
  letter,
  letterShare = 0.44,
  tone = TONES.violet,
  size = 40,
  round,
}: Props) {
  const shape = {
    width: size,
    height: size,
    borderRadius: size * (round ? 0.5 : 0.29),
    backgroundColor: tone.fill,
  };
  return (
    <View aria-hidden style={[styles.centred, shape]}>
      {Icon ? (
        <Icon size={Math.round(size * (round ? 0.58 : 0.5))} color={tone.ink} />
      ) : (
        <Text
          allowFontScaling={false}
          style={[badgeType(size, letterShare), { color: tone.ink }]}
        >
          {letter}
        </Text>
      )}
    </View>
  );
}

export default memo(IconTile);

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
});
