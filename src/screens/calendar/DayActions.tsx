import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import Button from '../../components/common/Button';
import { useAppDispatch } from '../../hooks/store';
import { leaveCalendar } from '../../store/thunks/calendar';

function DayActions() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <Button
      icon={Plus}
      label="Add shift"
      onPress={() =>
        navigation.navigate('ShiftEditor', dispatch(leaveCalendar()))
      }
    />
  );
}

export default memo(DayActions);
