import { memo } from 'react';
import TextField from '../common/TextField';

interface Props {
  value: string;
  error?: string;
  onChange(location: string): void;
}

function LocationField(field: Props) {
  return (
    <TextField
      label="Location"
      placeholder="Optional"
      returnKeyType="done"
      {...field}
    />
  );
}

export default memo(LocationField);
