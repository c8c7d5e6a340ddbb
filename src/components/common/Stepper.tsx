import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useRef, useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { GROWTH, TYPE } from '../../constants/typography';
import { themedStyles } from '../../hooks/useTheme';
import Field, { type FieldWords } from './Field';
import FieldBox from './FieldBox';
import IconButton from './IconButton';
import Text from './Text';

const WHOLE = /^\d+$/;

interface Props extends FieldWords {
  value: number;
  onChange(value: number): void;
  min: number;
  max: number;
  step?: number;
  /** Follows the number, such as "days". */
  unit?: string;
}

function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  unit,
  ...words
}: Props) {
  const { label, error } = words;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState<string>();
  const beforeTyping = useRef(value);
  const within = (wanted: number) => Math.min(Math.max(wanted, min), max);
  const isUnusable =
    !!typed && !(WHOLE.test(typed) && within(+typed) === +typed);
  const fault = isUnusable ? `Use a whole number from ${min} to ${max}` : error;

  function begin() {
    beforeTyping.current = value;
    setTyped(String(value));
  }

  function type(text: string) {
    setTyped(text.trim());
    // "1:30" begins as a number, and that 1 must not be what is saved.
    onChange(WHOLE.test(text.trim()) ? within(+text) : beforeTyping.current);
  }

  function nudge(by: number) {
    setTyped(undefined);
    beforeTyping.current = within(value + by);
    onChange(beforeTyping.current);
  }

  return (
    <Field {...words} error={fault} focused={typed !== undefined}>
      <FieldBox focused={typed !== undefined} invalid={!!fault}>
        <View style={styles.line}>
          <IconButton
            variant="tinted"
            icon={Minus}
            label={`Decrease ${label}`}
            disabled={value <= min}
            onPress={() => nudge(-step)}
          />
          <View style={styles.reading}>
            <TextInput
              aria-label={label}
              inputMode="numeric"
              selectTextOnFocus
              maxFontSizeMultiplier={GROWTH.full}
              value={
                typed === undefined || +typed > max ? String(value) : typed
              }
              onFocus={begin}
              onChangeText={type}
              onBlur={() => setTyped(undefined)}
              style={[
                styles.digits,
                !!unit && styles.beforeUnit,
                { width: SIZE.touch * fontScale },
              ]}
            />
            {!!unit && (
              <Text tone="quiet" style={styles.unit}>
                {unit}
              </Text>
            )}
          </View>
          <IconButton
            variant="tinted"
            icon={Plus}
            label={`Increase ${label}`}
            disabled={value >= max}
            onPress={() => nudge(step)}
          />
        </View>
      </FieldBox>
    </Field>
  );
}

export default memo(Stepper);

const useStyles = themedStyles(palette => ({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: 3 },
  reading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  digits: {
    flexShrink: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    padding: 0,
    textAlign: 'center',
    fontFamily: TYPE.row.fontFamily,
    fontSize: TYPE.row.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  beforeUnit: { textAlign: 'right' },
  unit: { paddingRight: SPACE.md },
}));
