import { memo } from 'react';
import ChoiceList, { type OneOf } from './ChoiceList';
import SheetField from './SheetField';

function SelectField<const Value>({
  options,
  value,
  onChange,
  ...words
}: OneOf<Value>) {
  const chosen = options.find(option => option.value === value);
  return (
    <SheetField {...words} chosen={chosen?.label} leading={chosen?.leading}>
      {close => (
        <ChoiceList
          hideLabel
          label={words.label}
          options={options}
          value={value}
          onChange={picked => {
            close();
            onChange(picked);
          }}
        />
      )}
    </SheetField>
  );
}

export default memo(SelectField) as typeof SelectField;
