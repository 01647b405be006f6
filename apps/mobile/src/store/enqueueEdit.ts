import { appendEdit } from '@kinrelay/shared/sync/appendEdit';
import { getEditTitle } from '@kinrelay/shared/sync/getEditTitle';
import type { QueuedEdit, RecordEdit } from '@kinrelay/shared/sync/queuedEdits';
import { createId } from '@/services/createId';
import { getServices } from '@/services/Services';
import { getRecord } from './recordSelectors';
import { syncRecord } from './syncRecords';
import { getQueuedEdits, saveQueuedEdits } from './useEditQueueStore';
import { useSessionStore } from './useSessionStore';

/** The edit shows at once. Resolves when it is on disk, which is when a draft may be deleted. */
export async function enqueueEdit(recordId: string, edit: RecordEdit): Promise<void> {
  const entry: QueuedEdit = {
    id: createId(),
    recordId,
    edit,
    title: getEditTitle(edit, getRecord(recordId)),
    authorName: useSessionStore.getState().user?.displayName ?? null,
    createdAt: getServices().clock.now().toISOString(),
    status: { state: 'unsent' },
  };
  await saveQueuedEdits(appendEdit(getQueuedEdits(), entry));
  void syncRecord(recordId);
}
