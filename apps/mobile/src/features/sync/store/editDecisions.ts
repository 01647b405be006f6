import type { QueuedEdit, RecordEdit } from '@kinrelay/shared/sync/queuedEdits';
import { createId } from '@/services/createId';
import { syncRecord } from '@/store/syncRecords';
import { getQueuedEdits, saveQueuedEdits } from '@/store/useEditQueueStore';

/** Sends `edit` in place of a conflicted or refused entry, under a new idempotency key. */
export async function resendEdit({ id, recordId }: QueuedEdit, edit: RecordEdit): Promise<void> {
  await saveQueuedEdits(
    getQueuedEdits().map((entry) =>
      entry.id === id ? { ...entry, id: createId(), edit, status: { state: 'unsent' } } : entry
    )
  );
  await syncRecord(recordId);
}

export function discardEdit({ id }: QueuedEdit): Promise<void> {
  return saveQueuedEdits(getQueuedEdits().filter((entry) => entry.id !== id));
}
