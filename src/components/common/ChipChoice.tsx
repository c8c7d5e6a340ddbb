import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import Chip from './Chip';
import type { OneOf } from './ChoiceList';
import RadioField from './RadioField';

/** One of a few choices whose words are too long for one line. */
function ChipChoice<const Value>({
  options,
  value,
  onChange,
  ...words
}: OneOf<Value>) {
  const chips = options.map(option => (
    <View key={option.label} style={styles.grown}>
      <Chip
        role="radio"
        label={option.label}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    </View>
  ));
  return (
    <RadioField {...words} style={styles.wrapped}>
      {chips.slice(0, -2)}
      {/* The last two wrap together, so that neither is left with a line to itself. */}
      <View style={[styles.wrapped, styles.pair]}>{chips.slice(-2)}</View>
    </RadioField>
  );
}

export default memo(ChipChoice) as typeof ChipChoice;

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  grown: { flexGrow: 1, maxWidth: '100%' },
  pair: { flexGrow: 2, maxWidth: '100%' },
});
