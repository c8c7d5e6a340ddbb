import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../constants/layout';

interface Props extends Pick<ViewProps, 'accessible' | 'aria-live'> {
  /** As wide as the Back button above it, so that the words line up with the title. */
  tile: ReactNode;
  children: ReactNode;
}

/** What a screen is about, under its title. */
function HeaderLead({ tile, children, ...reading }: Props) {
  return (
    <View style={styles.line}>
      {tile}
      <View {...reading} style={styles.words}>
        {children}
      </View>
    </View>
  );
}

export default memo(HeaderLead);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, paddingLeft: SPACE.xxs },
});
