import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import {
  BLANK_DUTY,
  dutyFormSchema,
  dutyOfForm,
  formOfDuty,
} from '../../domain/shifts/dutyForm';
import { useForm } from '../../hooks/useForm';
import type { ClockStyle } from '../../types/conventions';
import type { Duty } from '../../types/records/rota';
import Button from '../common/Button';
import FormSheet from '../common/FormSheet';
import DutyFields from './DutyFields';
import LocationField from './LocationField';
import RecentDuties from './RecentDuties';

interface Props {
  /** The duty to edit. Without one, the sheet makes a new duty. */
  duty?: Duty;
  suggestions?: readonly Duty[];
  clock: ClockStyle;
  onDone(duty: Duty): void;
  onRemove?(): void;
  onClose(): void;
}

function DutySheet({
  duty,
  suggestions = [],
  clock,
  onDone,
  onRemove,
  onClose,
}: Props) {
  const form = useForm(dutyFormSchema, duty ? formOfDuty(duty) : BLANK_DUTY);
  const finish = form.submit(values => {
    onDone(dutyOfForm(values));
    onClose();
  });
  return (
    <FormSheet
      title={duty ? 'Edit duty' : 'New duty'}
      saveLabel="Use this duty"
      dirty={form.dirty}
      onSave={finish}
      onClose={onClose}
    >
      {suggestions.length > 0 && (
        <RecentDuties
          duties={suggestions}
          current={dutyOfForm(form.values)}
          clock={clock}
          onPick={picked => form.patch(formOfDuty(picked))}
        />
      )}
      <DutyFields
        values={form.values}
        errors={form.errors}
        onChange={form.patch}
      />
      <LocationField {...form.field('location')} />
      {onRemove && (
        <Button
          compact
          variant="danger"
          icon={Trash}
          label="Remove duty"
          onPress={onRemove}
        />
      )}
    </FormSheet>
  );
}

export default memo(DutySheet);
