import { memo } from 'react';
import TextField from '../common/TextField';

interface Props {
  value: string;
  error?: string;
  autoFocus?: boolean;
  onChange(name: string): void;
  onSubmitEditing(): void;
}

function NameField(props: Props) {
  return (
    <TextField
      label="Name"
      hint="Only you see this name."
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}

export default memo(NameField);
