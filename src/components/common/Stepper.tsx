import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useContext, useRef, useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { GROWTH, TYPE } from '../../constants/typography';
import { SaveGateContext, useRefuseSave } from '../../hooks/useSaveGate';
import { themedStyles } from '../../hooks/useTheme';
import Field, { type FieldWords } from './Field';
import FieldBox from './FieldBox';
import IconButton from './IconButton';
import Text from './Text';

/** Room for a typed character, at normal text size. */
const LETTER_WIDTH = 10;

interface Props extends FieldWords {
  value: number;
  onChange(value: number): void;
  /** Gives the number in what was typed, if there is one. */
  read(text: string): number | undefined;
  min: number;
  max: number;
  step?: number;
  /** Follows the number, such as "days". */
  unit?: string;
}

interface Typed {
  text: string;
  isRead: boolean;
  /** What the form was given for it. */
  value: number;
  /** How often Save had been pressed by then. */
  attempt: number;
}

function Stepper({
  value,
  onChange,
  read,
  min,
  max,
  step = 1,
  unit,
  ...words
}: Props) {
  const { label, error } = words;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { attempt } = useContext(SaveGateContext);
  const [typed, setTyped] = useState<Typed>();
  const [focused, setFocused] = useState(false);
  const beforeTyping = useRef(value);
  if (typed && typed.value !== value) {
    // Something else has set the value, such as a preset.
    setTyped(undefined);
  }
  const text = typed?.text ?? String(value);
  const width = Math.max(SIZE.touch, text.length * LETTER_WIDTH);
  const isUnread = !!typed && !typed.isRead;
  const isBetweenNumbers = focused && !text && typed?.attempt === attempt;
  const fault =
    isUnread && !isBetweenNumbers
      ? `Use a whole number from ${min} to ${max}`
      : error;
  useRefuseSave(isUnread);

  function begin() {
    beforeTyping.current = value;
    setFocused(true);
  }

  function type(entered: string) {
    const number = read(entered);
    const isRead = number !== undefined && number >= min && number <= max;
    // "5.5" begins as a number, and the form must not be left with that 5.
    const next = isRead ? number : beforeTyping.current;
    setTyped({ text: entered, isRead, value: next, attempt });
    onChange(next);
  }

  function end() {
    setFocused(false);
    if (!isUnread) {
      setTyped(undefined);
    }
  }

  function nudge(by: number) {
    setTyped(undefined);
    beforeTyping.current = Math.min(Math.max(value + by, min), max);
    onChange(beforeTyping.current);
  }

  return (
    <Field {...words} error={fault} focused={focused}>
      <FieldBox focused={focused} invalid={!!fault}>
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
              value={text}
              onFocus={begin}
              onChangeText={type}
              aria-invalid={!!fault}
              onBlur={end}
              style={[
                styles.digits,
                !!unit && styles.beforeUnit,
                { width: width * fontScale },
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
