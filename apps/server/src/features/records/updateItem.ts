import type { UpdateEdit } from '@kinrelay/shared/records/itemEdits';
import { mergeFields, type FieldConflict } from '@kinrelay/shared/sync/mergeFields';
import type { TransactionContext } from '../../database/runInTransaction';
import { createFieldConflictError, createMissingItemError } from '../sync/conflictErrors';
import { assertItemValid, assertSensitiveChangesAllowed } from './itemAssertions';
import { findStoredItem } from './itemRows';
import { isCurrentItem, updateNoneKnownScopes } from './noneKnown';
import type { RecordAccess } from './resolveRecordAccess';
import { saveItem } from './saveItem';

/**
 * Merges `edit` into a form or list item. One conflict refuses the whole edit, because a new
 * schedule may be right only with the dose that it was entered with.
 */
export async function updateItem(
  context: TransactionContext,
  access: RecordAccess,
  edit: UpdateEdit
): Promise<void> {
  const { recordId, permissions } = access;
  const isListItem = edit.type === 'updateItem';
  const key = { recordId, scope: edit.scope, itemId: isListItem ? edit.itemId : null };
  const storedItem = await findStoredItem(context, key);
  if (!storedItem && isListItem) {
    throw await createMissingItemError(context, access, key);
  }

  const currentFields = storedItem?.fields ?? {};
  const conflicts: FieldConflict[] = [];
  const fields = mergeFields(currentFields, edit, (conflict) => {
    conflicts.push(conflict);
    return 'edited';
  });
  // Checked first, so that a conflict never carries a value that the caller may not read.
  assertSensitiveChangesAllowed(permissions, edit.scope, { baseFields: currentFields, fields });
  if (conflicts.length > 0) {
    throw await createFieldConflictError(context, access, key, { currentFields, conflicts });
  }
  assertItemValid(edit.scope, fields, context.now);

  await saveItem(context, access, 'updated', { storedItem, fields, ...key });
  if (isListItem && isCurrentItem(fields) && !isCurrentItem(currentFields)) {
    await updateNoneKnownScopes(context, recordId, { scope: edit.scope, isNoneKnown: false });
  }
}
