import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLayout } from '../../hooks/useLayout';

interface Props {
  children: ReactNode;
  aside: ReactNode;
}

/** Two columns where they fit. Elsewhere the aside follows the children. */
function Halves({ children, aside }: Props) {
  const { hasTwoColumns } = useLayout();
  const half = [styles.stacked, hasTwoColumns && styles.half];
  return (
    <View style={hasTwoColumns ? styles.across : styles.stacked}>
      <View style={half}>{children}</View>
      <View style={half}>{aside}</View>
    </View>
  );
}

export default memo(Halves);

const styles = StyleSheet.create({
  across: { flexDirection: 'row', gap: SPACE.lg },
  stacked: { gap: SPACE.md },
  half: { flex: 1 },
});
