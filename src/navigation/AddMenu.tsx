import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo } from 'react';
import ChoiceSheet from '../components/common/ChoiceSheet';
import { TONES } from '../constants/colors';
import { useAppSelector } from '../hooks/store';
import { selectShownRotaId } from '../store/selectors/calendar';

interface Props {
  /** Over the calendar, a shift goes to the rota on screen. */
  overCalendar: boolean;
  onClose: () => void;
}

function AddMenu({ overCalendar, onClose }: Props) {
  const personId = useAppSelector(state =>
    overCalendar ? selectShownRotaId(state) : null,
  );
  const { navigate } = useNavigation();
  return (
    <ChoiceSheet
      title="What would you like to add?"
      onClose={onClose}
      choices={[
        {
          label: 'Add shift',
          detail: 'One day, several days or a pattern',
          icon: CalendarPlus,
          tone: TONES.amber,
          onPress: () => navigate('ShiftEditor', { personId }),
        },
        {
          label: 'Add bill',
          detail: 'Count it towards your payday total',
          icon: ReceiptText,
          tone: TONES.violet,
          onPress: () => navigate('BillEditor'),
        },
        {
          label: 'Add person',
          detail: 'See when you are free together',
          icon: UserPlus,
          tone: TONES.green,
          onPress: () => navigate('AddPerson'),
        },
      ]}
    />
  );
}

export default memo(AddMenu);
