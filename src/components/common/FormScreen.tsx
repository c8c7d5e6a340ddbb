import { memo, useState, type ReactNode } from 'react';
import { SaveAttemptContext } from '../../hooks/useKeepInView';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import Button from './Button';
import Header from './Header';
import LeaveDialog from './LeaveDialog';
import Screen from './Screen';

interface Props {
  title: string;
  eyebrow?: string;
  guard: LeaveGuard;
  saveLabel: string;
  onSave(): void;
  actions?: ReactNode;
  /** Uses a tablet's whole width. */
  wide?: boolean;
  aside?: ReactNode;
  children: ReactNode;
}

function FormScreen({
  title,
  eyebrow,
  guard,
  saveLabel,
  onSave,
  actions,
  wide,
  aside,
  children,
}: Props) {
  const [attempt, setAttempt] = useState(0);

  function save() {
    setAttempt(attempt + 1);
    onSave();
  }

  return (
    <SaveAttemptContext value={attempt}>
      <Screen
        wide={wide}
        aside={aside}
        header={
          <Header
            title={title}
            eyebrow={eyebrow}
            onClose={guard.close}
            actions={actions}
          />
        }
        footer={<Button label={saveLabel} onPress={save} />}
      >
        {children}
      </Screen>
      <LeaveDialog guard={guard} />
    </SaveAttemptContext>
  );
}

export default memo(FormScreen);
