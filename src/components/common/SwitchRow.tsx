import { memo, type ReactNode } from 'react';
import ListRow from './ListRow';
import Toggle from './Toggle';

interface Props {
  label: string;
  detail?: string;
  leading?: ReactNode;
  value: boolean | undefined;
  onChange(on: boolean): void;
}

function SwitchRow({ label, detail, leading, value = false, onChange }: Props) {
  return (
    <ListRow
      role="switch"
      checked={value}
      title={label}
      detail={detail}
      leading={leading}
      trailing={<Toggle on={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

export default memo(SwitchRow);
