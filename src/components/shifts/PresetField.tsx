import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { PRESETS, type Preset } from '../../domain/shifts/presets';
import Chip from '../common/Chip';
import Field from '../common/Field';

interface Props {
  value?: Preset;
  onChange(preset: Preset): void;
}

function PresetField({ value, onChange }: Props) {
  return (
    <Field label="Pick a common pattern, or draw your own below">
      <View role="radiogroup" aria-label="Common patterns" style={styles.flow}>
        {PRESETS.map(preset => (
          <Chip
            key={preset.name}
            role="radio"
            label={preset.name}
            selected={preset === value}
            onPress={() => preset !== value && onChange(preset)}
          />
        ))}
      </View>
    </Field>
  );
}

export default memo(PresetField);

const styles = StyleSheet.create({
  flow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
