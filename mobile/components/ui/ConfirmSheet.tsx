import type { ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant={isDestructive ? 'inverse' : 'secondary'}
            onPress={onCancel}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
