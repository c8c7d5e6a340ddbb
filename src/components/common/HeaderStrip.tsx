import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import Touchable from './Touchable';

interface Props {
  icon: LucideIcon;
  onPress(): void;
  /** Makes it stand out from the header, as for a warning. */
  tone?: Tone;
  /** An accessible name, in place of its text. */
  label?: string;
  children: ReactNode;
}

/** A slim link inside a header. */
function HeaderStrip({ icon: Icon, onPress, tone, label, children }: Props) {
  const palette = useTheme();
  const backgroundColor = tone?.fill ?? palette.headerGlass;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.strip, { backgroundColor }]}
    >
      <Icon size={SIZE.icon} color={tone?.ink ?? palette.tabOn} />
      <View style={styles.words}>{children}</View>
      <ChevronRight
        size={SIZE.iconSmall}
        color={tone?.ink ?? palette.onHeader}
      />
    </Touchable>
  );
}

export default memo(HeaderStrip);

const styles = StyleSheet.create({
  strip: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
  },
  words: { flex: 1 },
});
