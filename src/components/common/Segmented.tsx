import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import type { OneOf } from './ChoiceList';
import RadioField from './RadioField';
import Text from './Text';
import Touchable from './Touchable';

function Segmented<const Value>({
  options,
  value,
  onChange,
  ...words
}: OneOf<Value>) {
  const styles = useStyles();
  return (
    <RadioField {...words} style={styles.groove}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.part, chosen && styles.chosen]}>
              <Text
                variant="detailStrong"
                tone={chosen ? 'onPrimary' : 'quiet'}
                centred
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </RadioField>
  );
}

export default memo(Segmented) as typeof Segmented;

const useStyles = themedStyles(palette => ({
  groove: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.field,
    backgroundColor: palette.card,
    boxShadow: `inset 0 0 0 1px ${palette.hairline}`,
  },
  target: {
    flexGrow: 1,
    minWidth: SIZE.touch,
    maxWidth: '100%',
    minHeight: SIZE.touch,
    paddingVertical: SPACE.xs,
  },
  part: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.cell,
  },
  chosen: { backgroundColor: palette.primary },
}));
