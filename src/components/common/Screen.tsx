import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  memo,
  useContext,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../../constants/layout';
import { shieldLatestTap } from '../../hooks/tapShield';
import { useToastsAbove } from '../../hooks/toastFloor';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import FieldScroller from './FieldScroller';
import Halves from './Halves';
import { CentredColumnContext } from './Header';

/** In less height than this, at normal text size, a fixed header would crowd out the body. */
const ROOM_FOR_FIXED_HEADER = 600;

interface Props {
  header?: ReactNode;
  children: ReactNode;
  /** A second column where two fit. Elsewhere it follows the children. */
  aside?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Without it the body is a bare box that fills the screen. */
  scroll?: boolean;
  /** Uses a tablet's whole width. */
  wide?: boolean;
}

function Screen({
  header,
  children,
  aside,
  footer,
  scroll = true,
  wide,
}: Props) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isSplit = useLayout().hasTwoColumns && !!aside;
  const isCentred = !wide && !isSplit;
  const [isScrolled, setScrolled] = useState(false);
  const headerScrolls = scroll && height / fontScale < ROOM_FOR_FIXED_HEADER;
  const band = (
    <CentredColumnContext value={scroll && isCentred}>
      {header}
    </CentredColumnContext>
  );
  const sides = { marginLeft: left, marginRight: right };
  const [footerHeight, setFooterHeight] = useState(0);
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabsHeight = isInTab ? SIZE.tabBar : 0;
  useToastsAbove(footer ? footerHeight : tabsHeight);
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
        <FieldScroller
          contentContainerStyle={styles.grown}
          onScroll={event => setScrolled(event.nativeEvent.contentOffset.y > 0)}
        >
          {headerScrolls && band}
          <View style={[styles.grown, sides]}>
            <View
              style={[
                styles.column,
                isCentred && styles.capped,
                styles.grown,
                !footer && { paddingBottom: bottom + SIZE.touch },
              ]}
            >
              {aside ? <Halves aside={aside}>{children}</Halves> : children}
            </View>
          </View>
        </FieldScroller>
      ) : (
        <View style={[styles.rest, sides]}>{children}</View>
      )}
      {!!footer && (
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.edged, sides, { marginBottom: bottom }]}
        >
          <View
            style={[
              styles.column,
              isSplit ? styles.underAside : styles.capped,
              styles.foot,
            ]}
          >
            {footer}
          </View>
        </View>
      )}
      {headerScrolls && isScrolled && (
        <View style={[styles.statusBar, { height: top }]} />
      )}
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
  edged: { borderTopWidth: 1, borderTopColor: palette.hairline },
  foot: { paddingTop: SPACE.md },
  underAside: {
    width: '50%',
    alignSelf: 'flex-end',
    paddingLeft: SPACE.lg / 2,
  },
}));
