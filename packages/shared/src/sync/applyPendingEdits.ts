import { applyDocumentEdits } from '../documents/documentEdits';
import { canReadScope } from '../members/permissions';
import type { ItemEdit } from '../records/itemEdits';
import { getReadiness } from '../records/readiness';
import type { ItemList, RecordContent, RecordItem } from '../records/recordContent';
import type { RecordSnapshot } from '../records/recordSchemas';
import { isListScope, type RecordScope } from '../records/scopes';
import { applyReminderEdits } from '../reminders/reminderEdits';
import { mergeFields } from './mergeFields';
import {
  isDocumentEdit,
  isItemEdit,
  isOverlaidOn,
  isReminderEdit,
  type QueuedEdit,
} from './queuedEdits';

interface AuthoredEdit extends Omit<RecordItem, 'fields'> {
  edit: ItemEdit;
}

function groupEditsByScope(entries: QueuedEdit[]): Map<RecordScope, AuthoredEdit[]> {
  const editsByScope = new Map<RecordScope, AuthoredEdit[]>();
  for (const { edit, createdAt, authorName } of entries) {
    if (isItemEdit(edit)) {
      const edits = editsByScope.get(edit.scope) ?? [];
      edits.push({ edit, updatedAt: createdAt, updatedByName: authorName });
      editsByScope.set(edit.scope, edits);
    }
  }
  return editsByScope;
}

function applyFormEdits(
  initialForm: RecordItem | undefined,
  edits: AuthoredEdit[]
): RecordItem | undefined {
  let form = initialForm;
  for (const { edit, ...authorship } of edits) {
    if (edit.type === 'updateForm') {
      form = { ...authorship, fields: mergeFields(form?.fields ?? {}, edit) };
    }
  }
  return form;
}

function applyListEdits(list: ItemList | undefined, edits: AuthoredEdit[]): ItemList {
  const itemById = new Map(list?.items.map((item) => [item.id, item]));
  let isNoneKnown = list?.isNoneKnown ?? false;
  for (const { edit, ...authorship } of edits) {
    if (edit.type === 'setNoneKnown') {
      isNoneKnown = edit.isNoneKnown;
    } else if (edit.type === 'deleteItem') {
      itemById.delete(edit.itemId);
    } else if (edit.type !== 'updateForm') {
      // After a lost response, the snapshot may already hold an item whose creation is queued.
      const item = itemById.get(edit.itemId);
      const fields =
        edit.type === 'createItem' ? (item ?? edit).fields : item && mergeFields(item.fields, edit);
      if (fields) {
        itemById.set(edit.itemId, { ...authorship, id: edit.itemId, fields });
        isNoneKnown &&= fields.isStopped === true;
      }
    }
  }
  const items = [...itemById.values()];
  // A queued "None known" never hides an item that someone else has added since.
  return { items, isNoneKnown: isNoneKnown && items.every(({ fields }) => fields.isStopped) };
}

function applyItemEdits(snapshot: RecordSnapshot, entries: QueuedEdit[]): RecordContent {
  const forms: Record<string, RecordItem | undefined> = { ...snapshot.forms };
  const lists: Record<string, ItemList | undefined> = { ...snapshot.lists };
  for (const [scope, edits] of groupEditsByScope(entries)) {
    if (!canReadScope(snapshot.permissions, scope)) {
      continue;
    }
    if (isListScope(scope)) {
      lists[scope] = applyListEdits(lists[scope], edits);
    } else {
      forms[scope] = applyFormEdits(forms[scope], edits);
    }
  }
  return { forms, lists };
}

/** Returns the record as its editor expects to see it, in time linear in `entries`. */
export function applyPendingEdits(snapshot: RecordSnapshot, entries: QueuedEdit[]): RecordSnapshot {
  const appliedEntries = entries.filter((entry) => isOverlaidOn(entry, snapshot));
  if (appliedEntries.length === 0) {
    return snapshot;
  }

  const edits = appliedEntries.map((entry) => entry.edit);
  const content = applyItemEdits(snapshot, appliedEntries);
  const identity = content.forms.identity?.fields;
  const isPhotoDeleted = edits.some(
    (edit) => edit.type === 'deleteDocument' && edit.documentId === snapshot.photoDocId
  );
  const record = {
    ...snapshot,
    ...content,
    name: identity?.name || snapshot.name,
    timeZone: identity?.timeZone || snapshot.timeZone,
    photoDocId: isPhotoDeleted ? null : snapshot.photoDocId,
    reminders: applyReminderEdits(snapshot.reminders, edits.filter(isReminderEdit)),
    documents: applyDocumentEdits(snapshot.documents, edits.filter(isDocumentEdit)),
  };
  // Only the owner receives everything that the badge depends on.
  return record.permissions.role === 'owner'
    ? { ...record, badge: getReadiness(record).badge }
    : record;
}
