import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo } from 'react';
import { unusedName } from '../../domain/people/people';
import type { RotaCode } from '../../domain/rotaCode/format';
import {
  suggestedName,
  type NewSenderChoice,
} from '../../domain/rotaCode/importPlan';
import { NAME_LIMIT } from '../../types/records/fields';
import type { Person } from '../../types/records/rota';
import Avatar from '../common/Avatar';
import IconTile from '../common/IconTile';
import SelectField from '../common/SelectField';
import TextField from '../common/TextField';

/** No id is empty. */
const SOMEBODY_NEW = '';

interface Props {
  people: readonly Person[];
  code: RotaCode;
  value: NewSenderChoice;
  onChange(choice: NewSenderChoice): void;
}

function NewSenderFields({ people, code, value, onChange }: Props) {
  const signature = suggestedName(code);
  const suggestion = unusedName(people, signature);
  const options = [
    {
      value: SOMEBODY_NEW,
      label: 'Somebody new',
      leading: <IconTile icon={UserPlus} size={28} />,
    },
    ...people.map(person => ({
      value: person.id,
      label: person.name,
      detail: person.sourceCode ? 'From a new phone' : 'Entered by hand',
      leading: <Avatar person={person} />,
    })),
  ];
  return (
    <>
      {people.length > 0 && (
        <SelectField
          label="Whose rota is this?"
          hint={code.name?.trim() && `It was sent as “${signature}”.`}
          options={options}
          value={value.attachTo ?? SOMEBODY_NEW}
          onChange={id => onChange({ ...value, attachTo: id || undefined })}
        />
      )}
      {!value.attachTo && (
        <TextField
          label="Name"
          value={value.name ?? suggestion}
          placeholder={suggestion}
          maxLength={NAME_LIMIT}
          autoCapitalize="words"
          selectTextOnFocus
          onChange={name => onChange({ ...value, name })}
        />
      )}
    </>
  );
}

export default memo(NewSenderFields);
