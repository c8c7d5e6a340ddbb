import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import { useAppDispatch } from '../../hooks/store';
import { leaveCalendar } from '../../store/thunks/calendar';

function DayActions() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <Columns>
      <Button
        icon={Plus}
        label="Add shift"
        onPress={() =>
          navigation.navigate('ShiftEditor', dispatch(leaveCalendar()))
        }
      />
      <Button
        variant="outline"
        icon={Plus}
        label="Add bill"
        onPress={() =>
          navigation.navigate('BillEditor', {
            date: dispatch(leaveCalendar()).date,
          })
        }
      />
    </Columns>
  );
}

export default memo(DayActions);
