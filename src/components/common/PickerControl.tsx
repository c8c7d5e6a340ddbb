import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { PALETTES } from '../../constants/colors';
import { useAppSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type {
  PickerSheetProps,
  PickerTriggerProps,
} from '../../services/pickers';
import {
  selectClock,
  selectWeekStart,
} from '../../store/selectors/surroundings';
import Button from './Button';
import FieldFace from './FieldFace';
import Sheet from './Sheet';

type Props = Omit<
  PickerTriggerProps,
  'clock' | 'weekStart' | 'scheme' | 'PickerSheet' | 'children'
> & { invalid: boolean };

function PickerSheet({ onDone, ...rest }: PickerSheetProps) {
  return <Sheet {...rest} footer={<Button label="Done" onPress={onDone} />} />;
}

/** The box of a date or time field, wired to the platform's picker. */
function PickerControl({ invalid, ...picker }: Props) {
  const { PickerTrigger } = useServices().pickers;
  const clock = useAppSelector(selectClock);
  const weekStart = useAppSelector(selectWeekStart);
  const scheme = useTheme() === PALETTES.dark ? 'dark' : 'light';
  return (
    <PickerTrigger
      {...picker}
      clock={clock}
      weekStart={weekStart}
      scheme={scheme}
      PickerSheet={PickerSheet}
    >
      <FieldFace
        wording={picker.wording}
        blank={!picker.value}
        invalid={invalid}
        icon={picker.mode === 'date' ? Calendar : Clock}
      />
    </PickerTrigger>
  );
}

export default memo(PickerControl);
