import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';
import { Stack } from './Stack';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  /** Names what will be lost or changed. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog {...dialogProps}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      <ErrorNotice error={error} />
      <Stack gap="xs">
        <Button
          label={confirmLabel}
          tone={isDestructive ? 'error' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label="Cancel" variant="text" tone="neutral" onPress={dialogProps.onClose} />
      </Stack>
    </Dialog>
  );
}
