import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import { SIZE, SPACE } from '../../constants/layout';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectCaption,
  selectShowsToday,
} from '../../store/selectors/calendar';
import { dayFocused } from '../../store/slices/calendar';

function Totals() {
  return (
    <Text variant="detailStrong" tone="quiet" style={styles.totals}>
      {useAppSelector(selectCaption)}
    </Text>
  );
}

/** The shifts and hours on screen, and the way back to today. */
function CalendarCaption() {
  const dispatch = useAppDispatch();
  const showsToday = useAppSelector(selectShowsToday);
  return (
    <View style={styles.line}>
      <Totals />
      {!showsToday && (
        <Touchable
          onPress={() => dispatch(dayFocused(null))}
          style={styles.link}
        >
          <Text variant="detailStrong" tone="link">
            Back to today
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export default memo(CalendarCaption);

const styles = StyleSheet.create({
  // It reaches over the gaps and the top edge of what follows, to give its link a full touch target.
  line: {
    zIndex: 1,
    minHeight: SIZE.touch,
    marginTop: -SPACE.md,
    marginBottom: -SPACE.xl,
    flexDirection: 'row',
    alignItems: 'center',
  },
  totals: {
    flex: 1,
    marginBottom: SPACE.md,
    paddingLeft: SPACE.xxs,
    paddingVertical: SPACE.sm,
  },
  link: {
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xxs,
    paddingBottom: SPACE.md,
  },
});
