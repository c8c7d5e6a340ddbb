import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Scissors from 'lucide-react-native/icons/scissors';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import { addDays } from '../../domain/days';
import { shortDay } from '../../domain/dayWords';
import type { Day, DayRange } from '../../types/days';
import ChoiceSheet, { type Choice } from '../common/ChoiceSheet';

interface Props {
  /** The first day that would be shared. */
  from: Day;
  blank: DayRange;
  onShareUpTo(lastDay: Day): void;
  onClose(): void;
}

/** Blank weeks read as free at the other end, and may only be unfilled. */
function FreeWeeksQuestion({ from, blank, onShareUpTo, onClose }: Props) {
  const lastFilled = addDays(blank.from, -1);
  const everything: Choice = {
    label: 'Yes, share them as free',
    icon: CalendarCheck,
    tone: TONES.free,
    onPress: () => onShareUpTo(blank.to),
  };
  const filledPart: Choice = {
    label: `Only share up to ${shortDay(lastFilled)}`,
    icon: Scissors,
    onPress: () => onShareUpTo(lastFilled),
  };
  return (
    <ChoiceSheet
      title="Are these days free?"
      message={`You have no shifts entered from ${shortDay(blank.from)} to ${shortDay(blank.to)}. Whoever gets your rota will see those days as free.`}
      choices={blank.from > from ? [filledPart, everything] : [everything]}
      onClose={onClose}
    />
  );
}

export default memo(FreeWeeksQuestion);
