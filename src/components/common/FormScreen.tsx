import { memo, useEffect, type ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/store';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { SaveGateContext, useSaveGate } from '../../hooks/useSaveGate';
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
  const { gate, trySave } = useSaveGate();
  const dispatch = useAppDispatch();

  // An earlier Undo would seem to undo what is being edited here.
  useEffect(() => {
    dispatch(toastDismissed());
  }, [dispatch]);

  return (
    <SaveGateContext value={gate}>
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
        footer={<Button label={saveLabel} onPress={() => trySave(onSave)} />}
      >
        {children}
      </Screen>
      <LeaveDialog guard={guard} />
    </SaveGateContext>
  );
}

export default memo(FormScreen);
