import { memo } from 'react';
import { SHIFT_ICONS } from '../../constants/shiftLooks';
import { briefHours, dutyTitle } from '../../domain/shifts/dutyWords';
import { shiftAloud, stageInWords } from '../../domain/today/outlookWords';
import HeaderStrip from '../common/HeaderStrip';
import ListRow from '../common/ListRow';
import ShiftTile from '../common/ShiftTile';
import Text from '../common/Text';
import type { OutlookProps } from './LeadingShift';

interface Props extends OutlookProps {
  /** A slim strip for the header, in place of a card's row. */
  onHeader?: boolean;
}

function FurtherShift({ entry, today, clock, onOpen, onHeader }: Props) {
  const { shift } = entry;
  const stage = stageInWords(entry, today);
  const hours = briefHours(shift, clock);
  const aloud = shiftAloud(entry, today, clock);
  const open = () => onOpen(shift.date);
  return onHeader ? (
    <HeaderStrip icon={SHIFT_ICONS[shift.type]} label={aloud} onPress={open}>
      <Text variant="detailStrong" tone="onHeader">
        {stage}
      </Text>
      <Text variant="detail" tone="onHeader">
        {`${dutyTitle(shift)} · ${hours}`}
      </Text>
    </HeaderStrip>
  ) : (
    <ListRow
      title={dutyTitle(shift)}
      detail={`${stage}\n${hours}`}
      label={aloud}
      leading={<ShiftTile type={shift.type} />}
      onPress={open}
    />
  );
}

export default memo(FurtherShift);
