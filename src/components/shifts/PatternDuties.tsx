import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { TONES } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import {
  dutyHours,
  dutySentence,
  dutyTitle,
} from '../../domain/shifts/dutyWords';
import {
  unplacedDuty,
  type PatternDuty,
} from '../../domain/shifts/patternForm';
import type { ClockStyle } from '../../types/conventions';
import type { Duty } from '../../types/records/rota';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import ShiftTile from '../common/ShiftTile';
import DutySheet from './DutySheet';

interface Props {
  duties: PatternDuty[];
  /** The key of the duty that a tap on the cycle puts down. */
  brush?: string;
  suggestions: readonly Duty[];
  clock: ClockStyle;
  onChange(duties: PatternDuty[]): void;
  onBrush(key: string): void;
}

function PatternDuties({
  duties,
  brush,
  suggestions,
  clock,
  onChange,
  onBrush,
}: Props) {
  const [open, setOpen] = useState<PatternDuty | 'new'>();
  const edited = open === 'new' ? undefined : open;

  function keep(templateShift: Duty) {
    const duty = edited
      ? { ...edited, templateShift }
      : unplacedDuty(templateShift);
    onChange(
      edited
        ? duties.map(held => (held === edited ? duty : held))
        : [...duties, duty],
    );
    onBrush(duty.key);
  }

  function discard() {
    onChange(duties.filter(held => held !== edited));
    setOpen(undefined);
  }

  return (
    <>
      <Card divided>
        {duties.map(duty => (
          <ListRow
            key={duty.key}
            role="radio"
            checked={duty.key === brush}
            label={dutySentence(duty.templateShift, clock)}
            title={dutyTitle(duty.templateShift)}
            detail={dutyHours(duty.templateShift, clock)}
            leading={<ShiftTile type={duty.templateShift.type} />}
            trailing={
              duty.key === brush &&
              duties.length > 1 && (
                <IconTile
                  icon={Paintbrush}
                  tone={TONES.violet}
                  size={SPACE.xxl}
                />
              )
            }
            control={
              <IconButton
                icon={Pencil}
                label={`Edit ${dutyTitle(duty.templateShift, ', ')}`}
                onPress={() => setOpen(duty)}
              />
            }
            onPress={() => onBrush(duty.key)}
          />
        ))}
        <ListRow
          title="Add duty"
          leading={<IconTile icon={Plus} />}
          onPress={() => setOpen('new')}
        />
      </Card>
      {open && (
        <DutySheet
          duty={edited?.templateShift}
          suggestions={suggestions}
          clock={clock}
          onDone={keep}
          onRemove={edited && discard}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}

export default memo(PatternDuties);
