import { memo, useEffect, useState, type ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/store';
import { SaveAttemptContext } from '../../hooks/useKeepInView';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { toastDismissed } from '../../store/slices/toast';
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
  aside,
  children,
}: Props) {
  const [attempt, setAttempt] = useState(0);
  const dispatch = useAppDispatch();

  // An earlier Undo would seem to undo what is being edited here.
  useEffect(() => {
    dispatch(toastDismissed());
  }, [dispatch]);

  function save() {
    setAttempt(attempt + 1);
    onSave();
  }

  return (
    <SaveAttemptContext value={attempt}>
      <Screen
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
