import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { ordinal } from '../../domain/words';
import { themedStyles } from '../../hooks/useTheme';
import Field, { type FieldWords } from '../common/Field';
import FieldFace from '../common/FieldFace';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

interface Props extends FieldWords {
  value: number | undefined;
  onChange(day: number): void;
}

const LAST = 31;
const DAYS = Array.from({ length: LAST }, (_, index) => index + 1);

const aside = (day: number) => (day === LAST ? ' or last day' : '');

function DayOfMonthField({ value, onChange, ...words }: Props) {
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const wording = value ? ordinal(value) : 'Choose';
  return (
    <Field {...words}>
      <Touchable
        aria-label={`${words.label}, ${wording}`}
        aria-expanded={choosing}
        onPress={() => setChoosing(true)}
      >
        <FieldFace
          wording={wording}
          blank={!value}
          invalid={!!words.error}
          icon={ChevronDown}
        />
      </Touchable>
      <Sheet
        visible={choosing}
        title={words.label}
        onClose={() => setChoosing(false)}
      >
        <View role="radiogroup" aria-label={words.label} style={styles.days}>
          {DAYS.map(day => (
            <Touchable
              key={day}
              role="radio"
              aria-label={`${ordinal(day)}${aside(day)}`}
              aria-checked={day === value}
              style={[
                styles.day,
                day === LAST && styles.last,
                day === value && styles.chosen,
              ]}
              onPress={() => {
                setChoosing(false);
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
      </Sheet>
    </Field>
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
