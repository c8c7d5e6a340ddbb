import {
  Children,
  Fragment,
  isValidElement,
  memo,
  type ReactNode,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';

interface Props {
  children: ReactNode;
  /** The colour of a stripe down its leading edge. */
  accent?: string;
  /** Its children are rows, with a hairline between each. */
  divided?: boolean;
  style?: StyleProp<ViewStyle>;
}

function Card({ children, accent, divided, style }: Props) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.surface,
        divided ? styles.rows : styles.padded,
        !!accent && [styles.edged, { borderLeftColor: accent }],
        style,
      ]}
    >
      {divided
        ? Children.toArray(children).map((child, place) => (
            <Fragment key={isValidElement(child) ? child.key : place}>
              {place > 0 && <View style={styles.hairline} />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

export default memo(Card);

const useStyles = themedStyles(palette => ({
  surface: {
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: `0 2px 6px ${palette.shadow}`,
  },
  padded: { gap: SPACE.md, padding: SPACE.lg },
  rows: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  edged: { borderLeftWidth: 4 },
  hairline: { height: 1, backgroundColor: palette.hairline },
}));
