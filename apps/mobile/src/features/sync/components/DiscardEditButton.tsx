import type { QueuedEdit } from '@kinrelay/shared/sync/queuedEdits';
import { type ReactNode } from 'react';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { discardEdit } from '../store/editDecisions';

interface DiscardEditButtonProps {
  entry: QueuedEdit;
  label: string;
}

export function DiscardEditButton({ entry, label }: DiscardEditButtonProps): ReactNode {
  return (
    <ConfirmButton
      label={label}
      accessibilityLabel={`${label}: ${entry.title}`}
      tone="neutral"
      isCompact
      dialog={{
        title: 'Discard your change?',
        message: `Your unsent change, “${entry.title}”, exists only on this phone and cannot be brought back.`,
        confirmLabel: 'Discard change',
      }}
      onConfirm={() => discardEdit(entry)}
    />
  );
}
