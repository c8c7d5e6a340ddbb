import { memo, type ReactNode } from 'react';
import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

interface Props {
  visible?: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Confirming loses something, so the safe answer is the stronger button. */
  danger?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Shown under the message. */
  children?: ReactNode;
}

function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  onConfirm,
  onCancel,
  children,
}: Props) {
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button
            variant={danger ? 'primary' : 'outline'}
            label={cancelLabel}
            onPress={onCancel}
          />
        </>
      }
    >
      {!!message && <Text tone="quiet">{message}</Text>}
      {children}
    </Sheet>
  );
}

export default memo(ConfirmDialog);
