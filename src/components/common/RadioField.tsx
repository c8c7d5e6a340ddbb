import { memo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Field, { type FieldWords } from './Field';

interface Props extends FieldWords {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A field whose children are radios. */
function RadioField({ style, children, ...words }: Props) {
  return (
    <Field {...words}>
      <View role="radiogroup" aria-label={words.label} style={style}>
        {children}
      </View>
    </Field>
  );
}

export default memo(RadioField);
