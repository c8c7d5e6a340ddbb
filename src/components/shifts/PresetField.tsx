import { memo } from 'react';
import { PRESETS, type Preset } from '../../domain/shifts/presets';
import ChipChoice from '../common/ChipChoice';

const OPTIONS = PRESETS.map(value => ({ value, label: value.name }));

interface Props {
  value?: Preset;
  onChange(preset: Preset): void;
}

function PresetField({ value, onChange }: Props) {
  return (
    <ChipChoice
      label="Pick a common pattern, or draw your own below"
      options={OPTIONS}
      value={value}
      onChange={preset => preset !== value && onChange(preset)}
    />
  );
}

export default memo(PresetField);
