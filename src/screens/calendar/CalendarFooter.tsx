import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { memo } from 'react';
import Card from '../../components/common/Card';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import { useAppSelector } from '../../hooks/store';
import {
  selectIsMyRotaEmpty,
  selectShownPerson,
} from '../../store/selectors/calendar';

/** The one thing most worth knowing about what is on screen. */
function CalendarFooter() {
  const navigation = useNavigation();
  const person = useAppSelector(selectShownPerson);
  const isEmpty = useAppSelector(selectIsMyRotaEmpty);
  if (person) {
    return null;
  }
  return (
    isEmpty && (
      <Card divided>
        <ListRow
          leading={<IconTile icon={CalendarPlus} />}
          title="Add your first shift"
          detail="Enter one, or a pattern that repeats"
          onPress={() => navigation.navigate('ShiftEditor', { personId: null })}
        />
      </Card>
    )
  );
}

export default memo(CalendarFooter);
