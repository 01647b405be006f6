import { isPending, needsDecision, type QueuedEdit } from '@kinrelay/shared/sync/queuedEdits';
import { waitForPendingWrites } from '@/services/encryptedStorage/encryptedStorage';
import { createPersistedUserStore } from './createStores';

export const useEditQueueStore = createPersistedUserStore<{ entries: QueuedEdit[] }>('editQueue', {
  entries: [],
});

export function getQueuedEdits(): QueuedEdit[] {
  return useEditQueueStore.getState().entries;
}

/** Resolves when `entries` are on disk, or the failure is in `useStorageErrorStore`. */
export async function saveQueuedEdits(entries: QueuedEdit[]): Promise<void> {
  useEditQueueStore.setState({ entries });
  await waitForPendingWrites();
}

/** Counts the edits that exist only on this phone, which signing out would discard. */
export function useUnsyncedCount(): number {
  return useEditQueueStore(
    ({ entries }) => entries.filter((entry) => isPending(entry) || needsDecision(entry)).length
  );
}
