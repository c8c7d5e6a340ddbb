import { memo } from 'react';
import { longDay, shortDay } from '../../domain/dayWords';
import { moveSchema, reachOf } from '../../domain/paydays/handMoves';
import type { Payday } from '../../domain/paydays/paydays';
import { useForm } from '../../hooks/useForm';
import type { Day } from '../../types/days';
import Button from '../common/Button';
import DateField from '../common/DateField';
import Sheet from '../common/Sheet';
import Text from '../common/Text';

interface Props {
  payday: Payday;
  onMove(date: Day): void;
  onClose(): void;
}

function MovePaydaySheet({ payday, onMove, onClose }: Props) {
  const form = useForm(moveSchema(payday), { date: payday.date });
  const { from, to } = reachOf(payday);
  const { movedFrom } = payday;
  return (
    <Sheet
      title="Move this payday"
      onClose={onClose}
      footer={
        <Button
          label="Move payday"
          onPress={form.submit(({ date }) => onMove(date))}
        />
      }
    >
      <Text tone="quiet">
        If the pay for {longDay(movedFrom ?? payday.date)} comes on another day,
        as it often does in December, choose that day. Your other paydays stay
        as they are.
      </Text>
      <DateField
        label="Pay arrives on"
        min={from}
        max={to}
        {...form.field('date')}
      />
      {!!movedFrom && (
        <Button
          variant="outline"
          label={`Put back to ${shortDay(movedFrom)}`}
          onPress={() => onMove(movedFrom)}
        />
      )}
    </Sheet>
  );
}

export default memo(MovePaydaySheet);
