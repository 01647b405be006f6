import type { QueuedEdit } from '@kinrelay/shared/sync/queuedEdits';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { discardEdit } from '../store/editDecisions';

interface DiscardEditButtonProps {
  entry: QueuedEdit;
  label: string;
}

export function DiscardEditButton({ entry, label }: DiscardEditButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`${label}: ${entry.title}`}
        variant="text"
        tone="neutral"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Discard your change?"
        message={`Your unsent change, “${entry.title}”, exists only on this phone and cannot be brought back.`}
        confirmLabel="Discard change"
        isDestructive
        onConfirm={() => discardEdit(entry)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
