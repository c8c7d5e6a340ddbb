import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { shortDayWithYear } from '../../domain/dayWords';
import { moneyInWords } from '../../domain/money/amounts';
import { useAppDispatch } from '../../hooks/store';
import { markDue } from '../../store/thunks/money';
import type { Due } from '../../types/money';
import ChoiceSheet, { type Choice } from '../common/ChoiceSheet';

interface Props {
  due: Due;
  onChangeAmount(due: Due): void;
  onClose(): void;
}

/** What can be done with one due date. */
function DueChoices({ due, onChangeAmount, onClose }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { bill, date, status } = due;
  const amount = {
    label: 'Change this amount',
    detail: 'For this due date only',
    icon: Pencil,
    onPress: () => onChangeAmount(due),
  };
  const onwards = {
    label: 'Change this and later ones',
    detail: 'A new price, day or frequency',
    icon: CalendarRange,
    onPress: () => navigation.navigate('BillEditor', { billId: bill.id, date }),
  };
  const oneOff = {
    label: 'Change the amount or date',
    icon: Pencil,
    onPress: () => navigation.navigate('BillEditor', { billId: bill.id }),
  };
  const skip = {
    label: 'Skip this one',
    detail: 'Nothing is due this time',
    icon: SkipForward,
    onPress: () => dispatch(markDue(due, 'skipped')),
  };
  const restore = {
    label: 'Make it due again',
    icon: Undo2,
    onPress: () => dispatch(markDue(due, 'unpaid')),
  };
  const isOneOff = bill.frequency === 'once' && date === bill.firstDue;
  const choices: Record<Due['status'], Choice[]> = {
    unpaid: isOneOff ? [oneOff, skip] : [amount, onwards, skip],
    paid: [amount],
    skipped: [restore],
  };
  return (
    <ChoiceSheet
      title={shortDayWithYear(date)}
      message={`${bill.name} · ${moneyInWords(due)}`}
      choices={choices[status]}
      onClose={onClose}
    />
  );
}

export default memo(DueChoices);
