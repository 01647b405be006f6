import { useCallback, useEffect, useId } from 'react';
import { create } from 'zustand';

interface DialogStackState {
  openIds: string[];
  /** The dialog that holds the native modal, including while it fades out. */
  mountedId: string | null;
}

interface DialogPresentation {
  isMounted: boolean;
  isVisible: boolean;
  handleHidden: () => void;
}

const useDialogStackStore = create<DialogStackState>(() => ({ openIds: [], mountedId: null }));

/**
 * iOS presents one native modal at a time. Only the most recently opened dialog is shown, and only
 * after the previous one has hidden.
 */
export function useDialogStack(isOpen: boolean): DialogPresentation {
  const id = useId();
  const isMounted = useDialogStackStore(({ mountedId }) => mountedId === id);
  const isTopmost = useDialogStackStore(({ openIds }) => openIds.at(-1) === id);
  const canMount = useDialogStackStore(({ mountedId }) => isTopmost && mountedId === null);

  const handleHidden = useCallback(() => {
    useDialogStackStore.setState(({ mountedId }) => ({
      mountedId: mountedId === id ? null : mountedId,
    }));
  }, [id]);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    useDialogStackStore.setState(({ openIds }) => ({ openIds: [...openIds, id] }));
    return () =>
      useDialogStackStore.setState(({ openIds }) => ({
        openIds: openIds.filter((openId) => openId !== id),
      }));
  }, [id, isOpen]);

  useEffect(() => {
    if (canMount) {
      useDialogStackStore.setState({ mountedId: id });
    }
  }, [canMount, id]);

  // A dialog that unmounts while shown releases the modal without fading out.
  useEffect(() => handleHidden, [handleHidden]);

  return { isMounted, isVisible: isTopmost, handleHidden };
}

/** Resolves when no dialog holds the native modal. */
export function waitForDialogsToClose(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useDialogStackStore.subscribe(resolveIfClosed);
    function resolveIfClosed(): void {
      if (useDialogStackStore.getState().mountedId === null) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfClosed();
  });
}
