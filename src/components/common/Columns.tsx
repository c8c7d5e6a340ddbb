import { Children, isValidElement, memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/layout';

/** The least width, in unscaled text, at which two controls share a line. */
const LEAST_ROOM = 280;

interface Props {
  children: ReactNode;
  /** Each child's share of the width. Equal by default. */
  weights?: readonly number[];
}

function Columns({ children, weights }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const fits = width / fontScale >= LEAST_ROOM;
  return (
    <View style={[styles.spaced, fits && styles.across]}>
      {Children.toArray(children).map((child, place) => (
        <View
          key={isValidElement(child) ? child.key : place}
          style={fits && { flex: weights?.[place] ?? 1 }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

export default memo(Columns);

const styles = StyleSheet.create({
  spaced: { gap: SPACE.md },
  across: { flexDirection: 'row' },
});
