/* eslint-disable -- PLACEHOLDER */
import type { DocumentEdit } from '@kinrelay/shared/documents/documentEdits';
import type { ItemEdit } from '@kinrelay/shared/records/itemEdits';
import type { ReminderEdit } from '@kinrelay/shared/reminders/reminderEdits';

/** The edit shows at once. Resolves when it is on disk, which is when a draft may be deleted. */
export async function enqueueEdit(
  recordId: string,
  edit: ItemEdit | ReminderEdit | DocumentEdit
): Promise<void> {}
