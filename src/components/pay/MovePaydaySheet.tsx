import { memo } from 'react';
import { longDay, shortDay } from '../../domain/dayWords';
import { moveSchema, reachOf } from '../../domain/paydays/handMoves';
import type { Payday } from '../../domain/paydays/paydays';
import { useForm } from '../../hooks/useForm';
import type { Day } from '../../types/days';
import Button from '../common/Button';
import DateField from '../common/DateField';
import FormSheet from '../common/FormSheet';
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
    <FormSheet
      title="Move this payday"
      saveLabel="Move payday"
      dirty={form.dirty}
      onSave={form.submit(({ date }) => onMove(date))}
      onClose={onClose}
    >
      <Text tone="quiet">
        If your pay for {longDay(movedFrom ?? payday.date)} comes on another
        day, choose it here. Other paydays stay as they are.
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
    </FormSheet>
  );
}

export default memo(MovePaydaySheet);
