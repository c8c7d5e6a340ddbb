import { useNavigation } from '@react-navigation/native';
import { showInCalendar } from '../store/thunks/calendar';
import { useAppDispatch } from './store';

/** Goes to the calendar from anywhere, closing whatever covers the tabs. */
export function useShowInCalendar() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (sight: Parameters<typeof showInCalendar>[0]) => {
    dispatch(showInCalendar(sight));
    navigation.navigate('Tabs', { screen: 'CalendarArea' }, { pop: true });
  };
}
