import { memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { dutySignature, isSameDuty } from '../../domain/shifts/duty';
import type { ClockStyle } from '../../types/conventions';
import type { Duty } from '../../types/records/rota';
import Field from '../common/Field';
import DutySwatch from './DutySwatch';

interface Props {
  duties: readonly Duty[];
  current: Duty;
  clock: ClockStyle;
  onPick(duty: Duty): void;
}

function RecentDuties({ duties, current, clock, onPick }: Props) {
  const reachesEdges = useWindowDimensions().width <= SIZE.content;
  return (
    <Field label="Used before">
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Used before"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={reachesEdges && styles.bleed}
        contentContainerStyle={reachesEdges && styles.inset}
      >
        {duties.map(duty => (
          <DutySwatch
            key={dutySignature(duty)}
            duty={duty}
            clock={clock}
            chosen={isSameDuty(duty, current)}
            onPress={() => onPick(duty)}
            style={styles.swatch}
          />
        ))}
      </ScrollView>
    </Field>
  );
}

export default memo(RecentDuties);

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -SPACE.lg },
  inset: { paddingHorizontal: SPACE.md },
  swatch: { minWidth: 100, maxWidth: 170 },
});
