import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHIFT_TONES } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { SHIFT_ICONS } from '../../constants/shiftLooks';
import { dutyTitle } from '../../domain/shifts/dutyWords';
import type { Duty } from '../../types/records/rota';
import Text from '../common/Text';

interface Props {
  duty: Duty;
  hours: string;
}

function ShiftBlock({ duty, hours }: Props) {
  const { ink, fill } = SHIFT_TONES[duty.type];
  const Icon = SHIFT_ICONS[duty.type];
  return (
    <View style={[styles.block, { backgroundColor: fill }]}>
      <View style={styles.words}>
        <Text variant="row" color={ink}>
          {dutyTitle(duty)}
        </Text>
        <Text variant="detail" color={ink}>
          {[hours, duty.location].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon size={SIZE.icon} color={ink} />
    </View>
  );
}

export default memo(ShiftBlock);

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
  },
  words: { flex: 1 },
});
