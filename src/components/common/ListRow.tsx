import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { keepDaysWhole } from '../../domain/dayWords';
import { useTheme } from '../../hooks/useTheme';
import Text from './Text';
import Touchable from './Touchable';

/** The width that the words keep before what trails them drops underneath. */
const ROOM = { short: 96, long: 150 };
const LONG_TITLE = 24;

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Shown inside the pressable part. */
  trailing?: ReactNode;
  /** A button of its own, beside the pressable part. */
  control?: ReactNode;
  onPress?(): void;
  chevron?: boolean;
  /** An accessible name, in place of the row's text. */
  label?: string;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  danger?: boolean;
  /** Shown under the row. */
  children?: ReactNode;
}

function ListRow({
  title,
  detail,
  leading,
  trailing,
  control,
  onPress,
  role = 'button',
  chevron = !!onPress && !control && role === 'button',
  label,
  checked,
  danger,
  children,
}: Props) {
  const palette = useTheme();
  const { fontScale } = useWindowDimensions();
  const isAmount = typeof trailing === 'string';
  const room = isAmount && title.length > LONG_TITLE ? ROOM.long : ROOM.short;
  const face = (
    <>
      {leading}
      <View style={styles.middle}>
        <View style={[styles.words, { flexBasis: room * fontScale }]}>
          <Text variant="row" tone={danger ? 'danger' : 'text'}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="detail" tone="quiet">
              {keepDaysWhole(detail)}
            </Text>
          )}
        </View>
        {isAmount ? <Text variant="row">{trailing}</Text> : trailing}
      </View>
      {chevron && <ChevronRight size={SIZE.icon} color={palette.outline} />}
    </>
  );
  return (
    <View>
      <View style={styles.line}>
        {onPress ? (
          <Touchable
            role={role}
            aria-label={label}
            aria-checked={checked}
            onPress={() => onPress()}
            style={styles.face}
          >
            {face}
          </Touchable>
        ) : (
          <View
            accessible
            role={label ? 'group' : undefined}
            aria-label={label}
            style={styles.face}
          >
            {face}
          </View>
        )}
        {control}
      </View>
      {!!children && <View style={styles.under}>{children}</View>}
    </View>
  );
}

export default memo(ListRow);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  face: {
    flex: 1,
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  // A long amount drops under the words rather than squeezing them.
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  under: { gap: SPACE.sm, paddingBottom: SPACE.md },
});
