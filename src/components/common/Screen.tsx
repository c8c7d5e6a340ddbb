import { memo, useLayoutEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../../constants/layout';
import { shieldLatestTap } from '../../hooks/tapShield';
import { themedStyles } from '../../hooks/useTheme';
import FieldScroller from './FieldScroller';
import { CentredColumnContext } from './Header';

interface Props {
  header?: ReactNode;
  children: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Without it the body is a bare box that fills the screen. */
  scroll?: boolean;
  /** Uses a tablet's whole width. */
  wide?: boolean;
}

function Screen({ header, children, footer, scroll = true, wide }: Props) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const column = [styles.column, !wide && styles.capped];
  useLayoutEffect(shieldLatestTap, []);
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both
    // platforms pad. The keyboard covers the home bar, whose room is given back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottom : 0}
      style={styles.page}
    >
      <CentredColumnContext value={scroll && !wide}>
        {header}
      </CentredColumnContext>
      <View style={[styles.rest, { marginLeft: left, marginRight: right }]}>
        {scroll ? (
          <FieldScroller
            contentContainerStyle={[
              column,
              styles.grown,
              !footer && { paddingBottom: bottom + SIZE.touch },
            ]}
          >
            {children}
          </FieldScroller>
        ) : (
          <View style={styles.rest}>{children}</View>
        )}
        {!!footer && (
          <View style={[column, styles.foot, { marginBottom: bottom }]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

export default memo(Screen);

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  rest: { flex: 1 },
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  capped: { maxWidth: SIZE.content },
  grown: { flexGrow: 1 },
  foot: { paddingTop: SPACE.md },
}));
