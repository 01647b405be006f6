import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSessionStore } from '@/store/useSessionStore';
import { useUnsentWorkSummary } from '../hooks/useUnsentWorkSummary';
import { signOut } from '../signOut';

interface SignOutButtonProps {
  /** A small text button, for a screen's header. */
  isCompact?: boolean;
}

function getWarning(unsentWork: string, isEnrolled: boolean): string {
  if (unsentWork) {
    return `This phone has ${unsentWork} that nobody else has yet. If you sign out now, that work is lost.`;
  }
  return isEnrolled
    ? 'Your records stay in your account and are removed from this phone. Make sure that you have your recovery key.'
    : 'You can finish setting up the next time you sign in.';
}

export function SignOutButton({ isCompact }: SignOutButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const isEnrolled = useSessionStore(({ user }) => Boolean(user?.mfaEnrolled));
  const unsentWork = useUnsentWorkSummary();
  const { mutate, isPending } = useMutation({ mutationFn: signOut });
  return (
    <>
      <Button
        label="Sign out"
        variant={isCompact ? 'text' : 'outlined'}
        tone="neutral"
        isCompact={isCompact}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={unsentWork ? 'Some work has not been sent' : 'Sign out?'}
        message={getWarning(unsentWork, isEnrolled)}
        confirmLabel={unsentWork ? 'Discard and sign out' : 'Sign out of this phone'}
        isDestructive={Boolean(unsentWork)}
        isLoading={isPending}
        onConfirm={mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
