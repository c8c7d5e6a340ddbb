import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import ChoiceSheet from '../components/common/ChoiceSheet';
import { ADDITIONS } from '../constants/additions';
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
          ...ADDITIONS.shift,
          onPress: () => navigate('ShiftEditor', { personId }),
        },
        { ...ADDITIONS.bill, onPress: () => navigate('BillEditor') },
        { ...ADDITIONS.person, onPress: () => navigate('AddPerson') },
      ]}
    />
  );
}

export default memo(AddMenu);
