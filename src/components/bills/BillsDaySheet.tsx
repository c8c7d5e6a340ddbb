import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { longDay } from '../../domain/dayWords';
import { useAppSelector } from '../../hooks/store';
import { selectDuesOn } from '../../store/selectors/money';
import type { Day } from '../../types/days';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import PaydayCard from '../pay/PaydayCard';
import DayBills from './DayBills';

interface Props {
  day: Day;
  onClose(): void;
}

function BillsDaySheet({ day, onClose }: Props) {
  const navigation = useNavigation();
  const dues = useAppSelector(state => selectDuesOn(state, day));
  function openEditor() {
    onClose();
    navigation.navigate('BillEditor', { date: day });
  }
  return (
    <Sheet
      title={longDay(day)}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon={Plus}
          label="Add bill"
          onPress={openEditor}
        />
      }
    >
      {dues.length === 0 && <Text tone="quiet">No bills on this day.</Text>}
      <DayBills day={day} onLeave={onClose} />
      <PaydayCard day={day} />
    </Sheet>
  );
}

export default memo(BillsDaySheet);
