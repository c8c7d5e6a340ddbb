import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import MonthPicker from '../../components/calendar/MonthPicker';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import { SIZE, SPACE } from '../../constants/layout';
import { GROWTH } from '../../constants/typography';
import { periodTitle } from '../../domain/calendar/periods';
import { dayIn } from '../../domain/days';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import {
  selectFocusedMonth,
  selectPeriod,
  selectView,
} from '../../store/selectors/calendar';
import { dayFocused } from '../../store/slices/calendar';
import { expectPage, showPeriod } from '../../store/thunks/calendar';

/** The length of a title such as "22 – 28 Mar". A week in two months needs smaller type. */
const ONE_MONTH_WEEK = 11;

const Arrow = memo(ChevronDown);

/** Names what is on screen, and opens the month picker. */
function CalendarTitle() {
  const dispatch = useAppDispatch();
  const palette = useTheme();
  const { isNarrow, isShort, isTablet } = useLayout();
  const period = useAppSelector(selectPeriod);
  const view = useAppSelector(selectView);
  const month = useAppSelector(selectFocusedMonth);
  const [picking, setPicking] = useState(false);
  const title = periodTitle(period, view, isNarrow);
  const narrowVariant = title.length > ONE_MONTH_WEEK ? 'row' : 'heading';
  return (
    <>
      <Touchable
        accessibilityHint="Chooses a month"
        onPress={() => setPicking(true)}
        style={[styles.line, (isTablet || isShort) && styles.steady]}
      >
        <Text
          aria-live="polite"
          variant={isNarrow ? narrowVariant : 'title'}
          tone="onHeader"
          maxFontSizeMultiplier={GROWTH.tight}
          style={styles.words}
        >
          {title}
        </Text>
        <Arrow size={SIZE.iconSmall} color={palette.onHeader} />
      </Touchable>
      {picking && (
        <MonthPicker
          month={month}
          onPressIn={touched => dispatch(expectPage({}, touched))}
          onPick={picked => dispatch(showPeriod(dayIn(picked, 1)))}
          onToday={() => dispatch(dayFocused(null))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export default memo(CalendarTitle);

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  // The chips beside it stay put from one month to the next.
  steady: { flexShrink: 0, minWidth: 196 },
  words: { flexShrink: 1 },
});
