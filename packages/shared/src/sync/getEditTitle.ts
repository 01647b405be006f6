import { describeDocumentEdit } from '../documents/documentEdits';
import { getItemTitle } from '../records/formatFields';
import type { ItemList } from '../records/recordContent';
import type { RecordSnapshot } from '../records/recordSchemas';
import { SCOPE_LABELS } from '../records/scopes';
import { describeReminderEdit } from '../reminders/reminderEdits';
import { isDocumentEdit, isReminderEdit, type RecordEdit } from './queuedEdits';

/** `record` is the record before `edit`, or `undefined` when it has left the cache. */
export function getEditTitle(edit: RecordEdit, record: RecordSnapshot | undefined): string {
  if (isReminderEdit(edit)) {
    return describeReminderEdit(edit, record?.reminders ?? []);
  }
  if (isDocumentEdit(edit)) {
    return describeDocumentEdit(edit, record?.documents ?? []);
  }
  if (edit.type === 'updateForm' || edit.type === 'setNoneKnown') {
    return SCOPE_LABELS[edit.scope];
  }
  const list: ItemList | undefined = record?.lists[edit.scope];
  const item = list?.items.find(({ id }) => id === edit.itemId);
  const editedFields = edit.type === 'deleteItem' ? edit.baseFields : edit.fields;
  return getItemTitle(edit.scope, { ...item?.fields, ...editedFields });
}
