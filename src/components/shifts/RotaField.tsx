import { memo } from 'react';
import type { Person, RotaId } from '../../types/records/rota';
import Avatar from '../common/Avatar';
import SelectField from '../common/SelectField';

interface Props {
  people: readonly Person[];
  value: RotaId;
  onChange(personId: RotaId): void;
}

function RotaField({ people, value, onChange }: Props) {
  const options = [null, ...people].map(person => ({
    value: person?.id ?? null,
    label: person?.name ?? 'Mine',
    leading: <Avatar person={person} />,
  }));
  return (
    <SelectField
      label="Whose shift"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

export default memo(RotaField);
