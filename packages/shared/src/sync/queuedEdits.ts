import type { ErrorDetails } from '../common/errorTypes';
import { getDocumentEditRequest, type DocumentEdit } from '../documents/documentEdits';
import { getItemEditRequest, type ItemEdit } from '../records/itemEdits';
import { getReminderEditRequest, type ReminderEdit } from '../reminders/reminderEdits';
import type { EditConflict } from './editConflicts';
import type { EditRequest } from './editRequest';

export type RecordEdit = ItemEdit | ReminderEdit | DocumentEdit;

export type EditStatus =
  | { state: 'unsent' }
  /** The server may have applied the edit, so neither the edit nor its key may change. */
  | { state: 'sending'; failureCount: number }
  | { state: 'acknowledged'; revision: number }
  | { state: 'conflicted'; conflict: EditConflict }
  | { state: 'refused'; code: string; details: ErrorDetails };

export interface QueuedEdit {
  /** Sent as the `Idempotency-Key`. */
  id: string;
  recordId: string;
  edit: RecordEdit;
  /** Names the edit on the sync screen, also after its item has left the record. */
  title: string;
  authorName: string | null;
  createdAt: string;
  status: EditStatus;
}

interface SnapshotVersion {
  id: string;
  revision: number;
}

export function isReminderEdit(edit: RecordEdit): edit is ReminderEdit {
  return 'reminderId' in edit;
}

export function isDocumentEdit(edit: RecordEdit): edit is DocumentEdit {
  return 'documentId' in edit;
}

export function isItemEdit(edit: RecordEdit): edit is ItemEdit {
  return !isReminderEdit(edit) && !isDocumentEdit(edit);
}

export function isPending({ status }: QueuedEdit): boolean {
  return status.state === 'unsent' || status.state === 'sending';
}

export function needsDecision({ status }: QueuedEdit): boolean {
  return status.state === 'conflicted' || status.state === 'refused';
}

function isContainedInRevision({ status }: QueuedEdit, revision: number): boolean {
  return status.state === 'acknowledged' && status.revision <= revision;
}

/**
 * Whether screens show the edit on top of `snapshot`. An acknowledged edit stays until the snapshot
 * contains it. A conflicted or refused edit is rolled back.
 */
export function isOverlaidOn(entry: QueuedEdit, { id, revision }: SnapshotVersion): boolean {
  return entry.recordId === id && !needsDecision(entry) && !isContainedInRevision(entry, revision);
}

export function getFailureCount({ status }: QueuedEdit): number {
  return status.state === 'sending' ? status.failureCount : 0;
}

/** Returns the id of the edited item, reminder or document, or else the edited scope. */
export function getEditItemKey(edit: RecordEdit): string {
  if (isReminderEdit(edit)) {
    return edit.reminderId;
  }
  if (isDocumentEdit(edit)) {
    return edit.documentId;
  }
  return 'itemId' in edit ? edit.itemId : edit.scope;
}

export function getEditRequest({ recordId, edit }: QueuedEdit): EditRequest {
  if (isReminderEdit(edit)) {
    return getReminderEditRequest(recordId, edit);
  }
  if (isDocumentEdit(edit)) {
    return getDocumentEditRequest(recordId, edit);
  }
  return getItemEditRequest(recordId, edit);
}

/** Drops the acknowledged edits that `snapshot` contains. */
export function removeSyncedEdits(entries: QueuedEdit[], snapshot: SnapshotVersion): QueuedEdit[] {
  return entries.filter(
    (entry) => entry.recordId !== snapshot.id || !isContainedInRevision(entry, snapshot.revision)
  );
}
