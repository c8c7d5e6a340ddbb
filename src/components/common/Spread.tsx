import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';

interface Props {
  children: ReactNode;
}

/** Two things at either end of a line, or on a line each if they do not fit. */
function Spread({ children }: Props) {
  return <View style={styles.line}>{children}</View>;
}

export default memo(Spread);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
});
