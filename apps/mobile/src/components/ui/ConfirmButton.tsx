import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress'> {
  dialog: { title: string; message: string; confirmLabel: string };
  onConfirm: () => unknown;
}

/** A destructive action that asks first and shows its failure in the dialog. */
export function ConfirmButton({
  dialog,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const action = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => setIsOpen(false),
  });

  function handleOpen(): void {
    action.reset();
    setIsOpen(true);
  }

  return (
    <>
      <Button variant="text" tone="error" {...buttonProps} onPress={handleOpen} />
      <ConfirmDialog
        {...dialog}
        isOpen={isOpen}
        isDestructive
        isLoading={action.isPending}
        error={action.error}
        onConfirm={action.mutate}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
