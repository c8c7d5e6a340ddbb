import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import Text from '../../components/common/Text';
import { SIZE, SPACE } from '../../constants/layout';
import { longDay } from '../../domain/dayWords';
import { useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import { selectFocusedDay, selectView } from '../../store/selectors/calendar';
import CalendarFooter from './CalendarFooter';
import DayActions from './DayActions';
import DayExtras from './DayExtras';
import DayShifts from './DayShifts';

/** A tablet's focused day: beside the calendar, or under it when held upright. */
function DayPane() {
  const styles = useStyles();
  const { isWide } = useLayout();
  const title = longDay(useAppSelector(selectFocusedDay));
  const showsDay = useAppSelector(selectView) !== 'day';
  if (!showsDay && !isWide) {
    return null;
  }
  return (
    <View
      role="region"
      aria-label={title}
      style={isWide ? styles.beside : styles.under}
    >
      <ScrollView
        style={styles.fitted}
        contentContainerStyle={[styles.column, isWide && styles.close]}
      >
        {isWide && <CalendarFooter />}
        {showsDay && (
          <>
            <View style={styles.line}>
              <Text role="heading" variant="title" style={styles.half}>
                {title}
              </Text>
              {!isWide && (
                <View style={styles.half}>
                  <DayActions />
                </View>
              )}
            </View>
            <DayShifts />
          </>
        )}
        <DayExtras />
      </ScrollView>
      {isWide && (
        <View style={[styles.close, styles.foot]}>
          <DayActions />
        </View>
      )}
    </View>
  );
}

export default memo(DayPane);

const useStyles = themedStyles(palette => ({
  beside: { width: '31%' },
  under: { height: '30%', borderTopWidth: 1, borderTopColor: palette.hairline },
  column: { gap: SPACE.md, padding: SPACE.lg, paddingBottom: SPACE.xl },
  close: { paddingLeft: SPACE.xs, paddingBottom: SPACE.xs },
  // The buttons follow a short day, and stay in view under a long one.
  fitted: { flexGrow: 0 },
  foot: {
    paddingTop: SPACE.sm,
    paddingRight: SPACE.lg,
    paddingBottom: SPACE.lg,
  },
  line: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
}));
