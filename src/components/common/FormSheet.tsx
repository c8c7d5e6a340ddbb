import { memo, useState, type ReactNode } from 'react';
import { SaveGateContext, useSaveGate } from '../../hooks/useSaveGate';
import Button from './Button';
import LeaveDialog from './LeaveDialog';
import Sheet from './Sheet';

interface Props {
  title: string;
  saveLabel: string;
  dirty: boolean;
  onSave(): void;
  onClose(): void;
  children: ReactNode;
}

/** A small form, which asks before it drops what was typed. */
function FormSheet({
  title,
  saveLabel,
  dirty,
  onSave,
  onClose,
  children,
}: Props) {
  const [asking, setAsking] = useState(false);
  const { gate, trySave } = useSaveGate();

  return (
    <Sheet
      title={title}
      onClose={() => (dirty ? setAsking(true) : onClose())}
      footer={<Button label={saveLabel} onPress={() => trySave(onSave)} />}
    >
      <SaveGateContext value={gate}>{children}</SaveGateContext>
      <LeaveDialog
        guard={{ asking, stay: () => setAsking(false), discard: onClose }}
      />
    </Sheet>
  );
}

export default memo(FormSheet);
