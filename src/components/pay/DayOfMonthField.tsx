import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { ordinal } from '../../domain/words';
import { themedStyles } from '../../hooks/useTheme';
import type { FieldWords } from '../common/Field';
import SheetField from '../common/SheetField';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

interface Props extends FieldWords {
  value: number | undefined;
  onChange(day: number): void;
}

const LAST = 31;
const DAYS = Array.from({ length: LAST }, (_, index) => index + 1);

const aside = (day: number) => (day === LAST ? ' or last day' : '');
const inWords = (day: number) => `${ordinal(day)}${aside(day)}`;

function DayOfMonthField({ value, onChange, ...words }: Props) {
  const styles = useStyles();
  return (
    <SheetField {...words} chosen={value ? inWords(value) : undefined}>
      {close => (
        <>
          <View role="radiogroup" aria-label={words.label} style={styles.days}>
            {DAYS.map(day => (
              <Touchable
                key={day}
                role="radio"
                aria-label={inWords(day)}
                aria-checked={day === value}
                style={[
                  styles.day,
                  day === LAST && styles.last,
                  day === value && styles.chosen,
                ]}
                onPress={() => {
                  close();
                  onChange(day);
                }}
              >
                <Text variant="row" tone={day === value ? 'onPrimary' : 'text'}>
                  {`${day}${aside(day)}`}
                </Text>
              </Touchable>
            ))}
          </View>
          <Text variant="detail" tone="quiet">
            Choose the usual day, even if your last pay came early or late. A
            month too short for it pays on its last day.
          </Text>
        </>
      )}
    </SheetField>
  );
}

export default memo(DayOfMonthField);

const useStyles = themedStyles(palette => ({
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  day: {
    width: '14.28%',
    minHeight: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  last: { width: 'auto', paddingHorizontal: SPACE.lg },
  chosen: { backgroundColor: palette.primary },
}));
