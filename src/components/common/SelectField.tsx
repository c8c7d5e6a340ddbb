import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState } from 'react';
import ChoiceList, { type OneOf } from './ChoiceList';
import Field from './Field';
import FieldFace from './FieldFace';
import Sheet from './Sheet';
import Touchable from './Touchable';

function SelectField<const Value>({
  options,
  value,
  onChange,
  ...words
}: OneOf<Value>) {
  const [choosing, setChoosing] = useState(false);
  const chosen = options.find(option => option.value === value);
  const wording = chosen?.label ?? 'Choose';
  return (
    <Field {...words}>
      <Touchable
        aria-label={`${words.label}, ${wording}`}
        aria-expanded={choosing}
        onPress={() => setChoosing(true)}
      >
        <FieldFace
          wording={wording}
          blank={!chosen}
          invalid={!!words.error}
          leading={chosen?.leading}
          icon={ChevronDown}
        />
      </Touchable>
      <Sheet
        visible={choosing}
        title={words.label}
        onClose={() => setChoosing(false)}
      >
        <ChoiceList
          hideLabel
          label={words.label}
          options={options}
          value={value}
          onChange={picked => {
            setChoosing(false);
            onChange(picked);
          }}
        />
      </Sheet>
    </Field>
  );
}

export default memo(SelectField) as typeof SelectField;
