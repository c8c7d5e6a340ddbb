import { memo, useLayoutEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../../constants/layout';
import { shieldLatestTap } from '../../hooks/tapShield';
import { themedStyles } from '../../hooks/useTheme';
import FieldScroller from './FieldScroller';
import { CentredColumnContext } from './Header';

/** In less height than this, at normal text size, a fixed header would crowd out the body. */
const ROOM_FOR_FIXED_HEADER = 560;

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
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const headerScrolls = scroll && height / fontScale < ROOM_FOR_FIXED_HEADER;
  const band = (
    <CentredColumnContext value={scroll && !wide}>
      {header}
    </CentredColumnContext>
  );
  const sides = { marginLeft: left, marginRight: right };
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
      {!headerScrolls && band}
      {scroll ? (
        <FieldScroller contentContainerStyle={styles.grown}>
          {headerScrolls && band}
          <View style={[styles.grown, sides]}>
            <View
              style={[
                column,
                styles.grown,
                !footer && { paddingBottom: bottom + SIZE.touch },
              ]}
            >
              {children}
            </View>
          </View>
        </FieldScroller>
      ) : (
        <View style={[styles.rest, sides]}>{children}</View>
      )}
      {!!footer && (
        <View style={[sides, { marginBottom: bottom }]}>
          <View style={[column, styles.foot]}>{footer}</View>
        </View>
      )}
      {headerScrolls && <View style={[styles.statusBar, { height: top }]} />}
    </KeyboardAvoidingView>
  );
}

export default memo(Screen);

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  statusBar: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: palette.header,
  },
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
