import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SHIFT_TONES } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { SHIFT_ICONS } from '../../constants/shiftLooks';
import { TYPE_NAMES } from '../../domain/shifts/dutyWords';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { SHIFT_TYPES, type ShiftType } from '../../types/records/rota';
import RadioField from '../common/RadioField';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** The least screen, in unscaled text, for six in a row. A narrower one has two rows of three. */
const ONE_ROW = 320;

interface Props {
  value: ShiftType;
  onChange(type: ShiftType): void;
}

function TypeField({ value, onChange }: Props) {
  const styles = useStyles();
  const palette = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < ONE_ROW ? '30%' : SIZE.touch;
  return (
    <RadioField label="Type" style={styles.types}>
      {SHIFT_TYPES.map(type => {
        const Icon = SHIFT_ICONS[type];
        const chosen = type === value;
        const { ink, fill } = chosen
          ? SHIFT_TONES[type]
          : { ink: palette.quiet, fill: palette.card };
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(type)}
            style={[
              styles.type,
              chosen && styles.lit,
              { flexBasis, backgroundColor: fill },
            ]}
          >
            <Icon size={SIZE.icon} color={ink} />
            <Text variant="label" color={ink}>
              {TYPE_NAMES[type]}
            </Text>
          </Touchable>
        );
      })}
    </RadioField>
  );
}

export default memo(TypeField);

const useStyles = themedStyles(palette => ({
  types: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  type: {
    flexGrow: 1,
    minWidth: SIZE.touch,
    minHeight: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: RADIUS.field,
  },
  lit: {
    borderColor: palette.accentText,
    boxShadow: `0 0 0 1px ${palette.accentText}`,
  },
}));
