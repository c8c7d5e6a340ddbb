import Layers from 'lucide-react-native/icons/layers';
import { memo } from 'react';
import { SHIFT_ICONS } from '../../constants/shiftLooks';
import { shiftsInWords } from '../../domain/shifts/clashes';
import { counted } from '../../domain/words';
import type { RotaShift } from '../../types/rota';
import ChoiceSheet from '../common/ChoiceSheet';

interface Props {
  /** The shifts on the days being taken off. There is at least one. */
  work: readonly RotaShift[];
  onAnswer(replaced: readonly RotaShift[]): void;
  onClose(): void;
}

function TimeOffQuestion({ work, onAnswer, onClose }: Props) {
  return (
    <ChoiceSheet
      title="Off instead of work?"
      message={`The rota already has ${shiftsInWords(work)}.`}
      choices={[
        {
          label: `Replace ${counted(work.length, 'shift')}`,
          detail: 'For whole days off',
          icon: SHIFT_ICONS.off,
          onPress: () => onAnswer(work),
        },
        {
          label: 'Keep both',
          detail: 'For part of a day off',
          icon: Layers,
          onPress: () => onAnswer([]),
        },
      ]}
      onClose={onClose}
    />
  );
}

export default memo(TimeOffQuestion);
