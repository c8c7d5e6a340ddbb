import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo } from 'react';
import ChoiceSheet from '../components/common/ChoiceSheet';
import { TONES } from '../constants/colors';

interface Props {
  onClose: () => void;
}

function AddMenu({ onClose }: Props) {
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
          onPress: () => navigate('ShiftEditor', { personId: null }),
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
