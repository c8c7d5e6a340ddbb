import {
  memo,
  useState,
  type ComponentRef,
  type Ref,
  type RefObject,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { GROWTH, TYPE } from '../../constants/typography';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import Field, { type FieldWords } from './Field';
import FieldBox from './FieldBox';
import Text from './Text';

export type TextFieldRef = ComponentRef<typeof TextInput>;

type Props = FieldWords &
  Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> & {
    value: string | undefined;
    onChange(text: string): void;
    /** Such as a currency's sign. */
    prefix?: string;
    ref?: Ref<TextFieldRef>;
    /** The field that the keyboard's return key moves on to. */
    next?: RefObject<TextFieldRef | null>;
  };

function TextField({
  label,
  error,
  hint,
  hideLabel,
  value = '',
  onChange,
  prefix,
  next,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const palette = useTheme();
  const [typing, setTyping] = useState(false);
  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      hideLabel={hideLabel}
      focused={typing}
    >
      <FieldBox focused={typing} invalid={!!error}>
        {!!prefix && (
          <Text tone="quiet" style={styles.sign}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={onChange}
          placeholderTextColor={palette.outline}
          cursorColor={palette.link}
          maxFontSizeMultiplier={GROWTH.full}
          {...(next && {
            returnKeyType: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => next.current?.focus(),
          })}
          {...rest}
          onFocus={event => {
            setTyping(true);
            rest.onFocus?.(event);
          }}
          onBlur={event => {
            setTyping(false);
            rest.onBlur?.(event);
          }}
          style={[
            styles.entry,
            !!prefix && styles.afterSign,
            rest.multiline && styles.tall,
            style,
          ]}
        />
      </FieldBox>
    </Field>
  );
}

export default memo(TextField);

const useStyles = themedStyles(palette => ({
  sign: { paddingLeft: SPACE.lg },
  entry: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.lg,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterSign: { paddingLeft: SPACE.sm },
  tall: { height: 120, paddingVertical: SPACE.lg, textAlignVertical: 'top' },
}));
