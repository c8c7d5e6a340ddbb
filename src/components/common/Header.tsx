import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, memo, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_CIRCLES } from '../../constants/colors';
import { SIZE, SPACE } from '../../constants/layout';
import { GROWTH } from '../../constants/typography';
import { themedStyles } from '../../hooks/useTheme';
import IconButton from './IconButton';
import Text, { TextGrowthContext } from './Text';
import Title from './Title';

/** The screen's body is a centred column, which the header lines up with. */
export const CentredColumnContext = createContext(false);

interface Props {
  title?: string;
  /** Takes the title's place. */
  titleNode?: ReactNode;
  eyebrow?: string;
  onClose?(): void;
  onBack?(): void;
  actions?: ReactNode;
  children?: ReactNode;
}

function Header({
  title = '',
  titleNode,
  eyebrow,
  onClose,
  onBack,
  actions,
  children,
}: Props) {
  const styles = useStyles();
  const isCentred = useContext(CentredColumnContext);
  const { top, left, right } = useSafeAreaInsets();
  const clearance = {
    paddingTop: Math.max(top + SPACE.sm, SPACE.xl),
    paddingLeft: left + SPACE.lg,
    paddingRight: right + SPACE.lg,
  };
  return (
    <View style={[styles.band, clearance]}>
      <View style={[StyleSheet.absoluteFill, styles.circles]}>
        <View style={styles.violet} />
        <View style={styles.cyan} />
        <View style={styles.white} />
      </View>
      {/* The small lines must not outgrow the title or the figure. */}
      <TextGrowthContext value={GROWTH.large}>
        <View style={[styles.column, isCentred && styles.capped]}>
          <View style={styles.line}>
            {onBack && (
              <IconButton
                variant="header"
                icon={ChevronLeft}
                label="Back"
                onPress={onBack}
              />
            )}
            {onClose && (
              <IconButton
                variant="header"
                icon={X}
                label="Close"
                onPress={onClose}
              />
            )}
            <View style={styles.words}>
              {!!eyebrow && (
                <Text variant="detail" tone="onHeaderQuiet" numberOfLines={1}>
                  {eyebrow}
                </Text>
              )}
              {titleNode ?? <Title tone="onHeader">{title}</Title>}
            </View>
            {!!actions && <View style={styles.buttons}>{actions}</View>}
          </View>
          {children}
        </View>
      </TextGrowthContext>
    </View>
  );
}

export default memo(Header);

function circle(size: number, backgroundColor: string) {
  return {
    position: 'absolute',
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor,
  } as const;
}

const useStyles = themedStyles(palette => ({
  column: { width: '100%', alignSelf: 'center', gap: SPACE.md },
  capped: { maxWidth: SIZE.content - 2 * SPACE.lg },
  band: {
    paddingBottom: SPACE.lg,
    backgroundColor: palette.header,
  },
  circles: { overflow: 'hidden', pointerEvents: 'none' },
  violet: { ...circle(190, HEADER_CIRCLES.violet), left: -92, top: 20 },
  cyan: { ...circle(120, HEADER_CIRCLES.cyan), right: 60, bottom: -40 },
  white: { ...circle(200, HEADER_CIRCLES.white), right: -60, top: -60 },
  line: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  words: { flex: 1, paddingLeft: SPACE.xxs },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
}));
