import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { HeaderButton } from '@/components/ui/HeaderButton';
import {
  deleteDraft,
  listChangedKeys,
  selectDraft,
  useDraftStore,
  type ItemTarget,
} from '../../store/useDraftStore';

interface DiscardDraftButtonProps {
  target: ItemTarget;
  onDiscard: () => void;
}

export function DiscardDraftButton({ target, onDiscard }: DiscardDraftButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const hasChanges = useDraftStore((state) => {
    const draft = selectDraft(state, target);
    return draft !== undefined && listChangedKeys(draft).length > 0;
  });

  function handleConfirm(): void {
    setIsConfirming(false);
    deleteDraft(target);
    onDiscard();
  }

  return (
    <>
      {hasChanges && (
        <HeaderButton label="Discard" icon="undo" onPress={() => setIsConfirming(true)} />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title="Discard this draft?"
        message="What you typed here is lost. The record stays as it was."
        confirmLabel="Discard draft"
        isDestructive
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
