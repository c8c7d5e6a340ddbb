import { useNavigation } from '@react-navigation/native';
import Blend from 'lucide-react-native/icons/blend';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/common/Chip';
import Segmented from '../../components/common/Segmented';
import { TONES } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import { selectIsOverlap, selectView } from '../../store/selectors/calendar';
import { selectPeople } from '../../store/selectors/rotas';
import {
  expectPage,
  leaveCalendar,
  showInCalendar,
} from '../../store/thunks/calendar';

const VIEWS = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
  { value: 'day', label: 'Day' },
] as const;

function CalendarTools() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const view = useAppSelector(selectView);
  const overlap = useAppSelector(selectIsOverlap);
  const isAlone = useAppSelector(selectPeople).length === 0;
  return (
    <View style={styles.line}>
      <View style={styles.views}>
        <Segmented
          hideLabel
          label="View"
          options={VIEWS}
          value={view}
          onChange={chosen => dispatch(showInCalendar({ view: chosen }))}
        />
      </View>
      <View style={styles.modes}>
        <View style={styles.mode}>
          <Chip
            label="Overlap"
            icon={isNarrow ? undefined : Blend}
            selected={overlap}
            selectedTone={TONES.freeStrong}
            onPressIn={() =>
              dispatch(expectPage({ overlap: !overlap && !isAlone }))
            }
            onPress={() =>
              isAlone
                ? navigation.navigate('AddPerson', { forOverlap: true })
                : dispatch(showInCalendar({ overlap: !overlap }))
            }
          />
        </View>
        <View style={styles.mode}>
          <Chip
            label="Fill in"
            icon={isNarrow ? undefined : Paintbrush}
            onPress={() =>
              navigation.navigate('FillIn', dispatch(leaveCalendar()))
            }
          />
        </View>
      </View>
    </View>
  );
}

export default memo(CalendarTools);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  // The views take a line's spare room, and the modes fill one that they have to themselves.
  views: { flexGrow: 100 },
  modes: { flexGrow: 1, flexDirection: 'row', gap: SPACE.sm },
  mode: { flexGrow: 1 },
});
