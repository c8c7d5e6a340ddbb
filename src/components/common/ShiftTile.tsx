import { memo } from 'react';
import { SHIFT_TONES } from '../../constants/colors';
import { SHIFT_ICONS } from '../../constants/shiftLooks';
import type { ShiftType } from '../../types/records/rota';
import IconTile from './IconTile';

interface Props {
  type: ShiftType;
  size?: number;
}

function ShiftTile({ type, size }: Props) {
  return (
    <IconTile icon={SHIFT_ICONS[type]} tone={SHIFT_TONES[type]} size={size} />
  );
}

export default memo(ShiftTile);
