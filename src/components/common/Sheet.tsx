import X from 'lucide-react-native/icons/x';
import {
  createContext,
  memo,
  useContext,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { GROWTH } from '../../constants/typography';
import { shieldLatestTap, useShieldOnceGone } from '../../hooks/tapShield';
import { useLayout } from '../../hooks/useLayout';
import { useSheetMotion } from '../../hooks/useSheetMotion';
import { themedStyles } from '../../hooks/useTheme';
import FieldScroller from './FieldScroller';
import IconButton from './IconButton';
import TapShield from './TapShield';
import { TextGrowthContext } from './Text';
import Title from './Title';
import TopLayer from './TopLayer';

/** What must stay usable over an open sheet, such as the Undo toast. */
export const SheetOverlayContext = createContext<ReactNode>(null);

interface Props {
  visible?: boolean;
  title: string;
  onClose(): void;
  children?: ReactNode;
  footer?: ReactNode;
}

function OpenSheet({ title, onClose, children, footer }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const overlay = useContext(SheetOverlayContext);
  const { isTablet } = useLayout();
  const { motion, panHandlers, rising } = useSheetMotion(onClose);
  const noteTap = useShieldOnceGone();

  useLayoutEffect(() => {
    shieldLatestTap();
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  return (
    <TopLayer label={title} onEscape={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isTablet ? 0 : -bottom}
        style={[
          styles.stage,
          isTablet && styles.centred,
          { paddingTop: top + SPACE.xxl },
        ]}
      >
        <Animated.View
          style={[
            styles.panel,
            isTablet ? styles.floating : { paddingBottom: bottom + SPACE.xs },
            motion,
          ]}
        >
          <View {...panHandlers} style={styles.head}>
            {!isTablet && <View style={styles.grip} />}
            <View style={styles.line}>
              <View style={styles.words}>
                <Title>{title}</Title>
              </View>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
          </View>
          <FieldScroller
            style={styles.scroller}
            contentContainerStyle={styles.block}
          >
            {children}
          </FieldScroller>
          {!!footer && (
            <View style={[styles.block, styles.foot]}>{footer}</View>
          )}
        </Animated.View>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPressIn={noteTap}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
      </KeyboardAvoidingView>
      {overlay}
      <TapShield />
      {/* Nothing is answered while the answers are still moving. */}
      {rising && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </TopLayer>
  );
}

function Sheet({ visible = true, ...rest }: Props) {
  // A sheet that a header opens is not bound by the header's limit on text.
  return visible ? (
    <TextGrowthContext value={GROWTH.full}>
      <OpenSheet {...rest} />
    </TextGrowthContext>
  ) : null;
}

export default memo(Sheet);

const useStyles = themedStyles(palette => ({
  scrim: { backgroundColor: palette.scrim },
  stage: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    zIndex: 0,
  },
  centred: { justifyContent: 'center' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.content,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.page,
    boxShadow: `0 0 0 1px ${palette.hairline}`,
  },
  floating: {
    maxWidth: SIZE.sheet,
    marginBottom: SPACE.xxl,
    padding: SPACE.sm,
    borderRadius: RADIUS.sheet,
  },
  head: { paddingTop: SPACE.md, paddingBottom: SPACE.xs, userSelect: 'none' },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: palette.tabOff,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  words: { flex: 1, paddingVertical: SPACE.sm },
  foot: { paddingTop: SPACE.sm },
  scroller: { flexGrow: 0 },
  block: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.lg,
  },
}));
