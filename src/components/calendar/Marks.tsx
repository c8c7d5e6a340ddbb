import { memo } from 'react';
import { Text, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { badgeType } from '../../constants/typography';
import { themedStyles } from '../../hooks/useTheme';
import type { DayMark } from '../../types/calendar';
import Coin from '../common/Coin';
import { DATE_LINE } from './cellStyles';

const MARK = 14;

interface Props {
  mark: DayMark;
  /** Places it beside a month cell's date. */
  inCell?: boolean;
}

/** A coin for payday, and a dot, tick or "!" for bills. Plain views cost less than icons. */
function Marks({ mark: { coin, bill }, inCell }: Props) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.line,
        inCell && styles.besideDate,
        inCell && !!coin && bill && styles.pair,
      ]}
    >
      {!!coin && <Coin symbol={coin} size={bill ? 12 : MARK} />}
      {bill === 'overdue' ? (
        <Text allowFontScaling={false} style={styles.overdue}>
          !
        </Text>
      ) : (
        bill && <View style={styles[bill]} />
      )}
    </View>
  );
}

export default memo(Marks);

const useStyles = themedStyles(palette => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  besideDate: {
    position: 'absolute',
    top: 0,
    left: DATE_LINE,
    right: 0,
    height: DATE_LINE,
  },
  // Two marks that outgrow a narrow cell move towards its date, never over its edge.
  pair: { maxWidth: 2 * MARK, justifyContent: 'flex-end' },
  due: {
    width: 7,
    height: 7,
    borderRadius: 4,
    backgroundColor: palette.accentText,
  },
  paid: {
    width: 5,
    height: 10,
    marginLeft: 3,
    marginBottom: 2,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: palette.success,
    transform: [{ rotate: '45deg' }],
  },
  overdue: {
    ...badgeType(MARK, 0.8),
    width: MARK,
    flexShrink: 1,
    overflow: 'hidden',
    textAlign: 'center',
    borderRadius: MARK / 2,
    color: TONES.overdue.fill,
    backgroundColor: TONES.overdue.ink,
  },
}));
