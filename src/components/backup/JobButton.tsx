import { memo } from 'react';
import Button from '../common/Button';
import ProgressBar from '../common/ProgressBar';

interface Props {
  label: string;
  busyLabel: string;
  progress?: number;
  onPress(): void;
}

function JobButton({ label, busyLabel, progress, onPress }: Props) {
  const busy = progress !== undefined;
  return (
    <>
      {busy && <ProgressBar label={busyLabel} value={progress} />}
      <Button
        label={busy ? `${busyLabel}…` : label}
        busy={busy}
        onPress={onPress}
      />
    </>
  );
}

export default memo(JobButton);
