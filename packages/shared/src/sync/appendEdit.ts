import type { FieldChanges } from '../records/itemEdits';
import { isSameValue } from './fieldDifferences';
import { getEditItemKey, needsDecision, type QueuedEdit } from './queuedEdits';

function listCommonKeys(earlier: FieldChanges, later: FieldChanges): string[] {
  return Object.keys(later.fields).filter((key) => key in earlier.fields);
}

/**
 * Combines two saves of one form, provided that the server has not applied the earlier one and the
 * later one started from its values. A save that awaits a decision absorbs only further typing in
 * its own fields, so that it holds back no other field.
 */
function coalesceEdits(earlierEntry: QueuedEdit, laterEntry: QueuedEdit): QueuedEdit | null {
  const { edit: earlier } = earlierEntry;
  const { edit: later } = laterEntry;
  if (earlier.type !== 'updateForm' || later.type !== 'updateForm') {
    return null;
  }
  const commonKeys = listCommonKeys(earlier, later);
  const isReplaceable =
    earlierEntry.status.state === 'unsent' ||
    (needsDecision(earlierEntry) && commonKeys.length > 0);
  const isContinuation = commonKeys.every((key) =>
    isSameValue(earlier.fields[key], later.baseFields[key])
  );
  if (!isReplaceable || !isContinuation) {
    return null;
  }

  const baseFields = { ...later.baseFields };
  for (const key of Object.keys(earlier.fields)) {
    baseFields[key] = earlier.baseFields[key] ?? null;
  }
  const fields = { ...earlier.fields, ...later.fields };
  return { ...laterEntry, edit: { ...later, fields, baseFields } };
}

export function appendEdit(entries: QueuedEdit[], newEntry: QueuedEdit): QueuedEdit[] {
  const itemKey = getEditItemKey(newEntry.edit);
  const previousEntry = entries
    .filter(
      ({ recordId, edit }) => recordId === newEntry.recordId && getEditItemKey(edit) === itemKey
    )
    .at(-1);
  const coalescedEntry = previousEntry && coalesceEdits(previousEntry, newEntry);
  return coalescedEntry
    ? [...entries.filter((entry) => entry !== previousEntry), coalescedEntry]
    : [...entries, newEntry];
}
