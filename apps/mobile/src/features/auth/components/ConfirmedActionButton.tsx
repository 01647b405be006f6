import { useMutation } from '@tanstack/react-query';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface ConfirmedActionButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'accessibilityLabel' | 'variant' | 'isCompact'
> {
  dialog: { title: string; message: string; confirmLabel: string };
  onConfirm: () => Promise<void>;
}

/** A destructive action that asks first and shows its failure in the dialog. */
export function ConfirmedActionButton({
  dialog,
  onConfirm,
  ...buttonProps
}: ConfirmedActionButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const action = useMutation({ mutationFn: () => onConfirm(), onSuccess: () => setIsOpen(false) });

  function handleOpen(): void {
    action.reset();
    setIsOpen(true);
  }

  return (
    <>
      <Button {...buttonProps} tone="error" onPress={handleOpen} />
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
