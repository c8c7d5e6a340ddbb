import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { PRESETS, type Preset } from '../../domain/shifts/presets';
import Chip from '../common/Chip';
import RadioField from '../common/RadioField';

interface Props {
  value?: Preset;
  onChange(preset: Preset): void;
}

function PresetField({ value, onChange }: Props) {
  return (
    <RadioField
      label="Pick a common pattern, or draw your own below"
      style={styles.flow}
    >
      {PRESETS.map(preset => (
        <Chip
          key={preset.name}
          role="radio"
          label={preset.name}
          selected={preset === value}
          onPress={() => preset !== value && onChange(preset)}
        />
      ))}
    </RadioField>
  );
}

export default memo(PresetField);

const styles = StyleSheet.create({
  flow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
