import { memo, type ComponentProps } from 'react';
import TextField from '../common/TextField';

/** Android would capitalise the first letter, unseen, and another phone might not. */
function PassphraseField(props: ComponentProps<typeof TextField>) {
  return (
    <TextField
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export default memo(PassphraseField);
