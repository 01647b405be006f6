import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Tone } from '@/theme/colors';

interface EndMembershipButtonProps {
  label: string;
  tone?: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
}

/** Revokes, leaves or declines after a confirmation, whose dialog also shows a failure. */
export function EndMembershipButton({
  label,
  tone = 'error',
  onConfirm,
  ...dialogProps
}: EndMembershipButtonProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: onConfirm,
    onSuccess: () => setIsDialogOpen(false),
  });
  return (
    <>
      <Button label={label} variant="text" tone={tone} onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        {...dialogProps}
        isOpen={isDialogOpen}
        isDestructive
        isLoading={isPending}
        error={error}
        onConfirm={mutate}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
