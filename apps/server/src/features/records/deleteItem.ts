import type { FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import type { ListScope } from '@kinrelay/shared/records/scopes';
import { listFieldDifferences } from '@kinrelay/shared/sync/fieldDifferences';
import type { TransactionContext } from '../../database/runInTransaction';
import { createFieldConflictError } from '../sync/conflictErrors';
import { assertSensitiveChangesAllowed } from './itemAssertions';
import { findStoredItem } from './itemRows';
import type { RecordAccess } from './resolveRecordAccess';
import { saveItem } from './saveItem';

interface DeleteItemInput {
  scope: ListScope;
  itemId: string;
  /** Every field of the item as the caller last saw it. */
  baseFields: FieldValues;
}

/** Conflicts with any change that the caller has not seen. Deleting a missing item is a no-op. */
export async function deleteItem(
  context: TransactionContext,
  access: RecordAccess,
  { scope, itemId, baseFields }: DeleteItemInput
): Promise<void> {
  const key = { recordId: access.recordId, scope, itemId };
  const storedItem = await findStoredItem(context, key);
  if (!storedItem) {
    return;
  }
  const currentFields = storedItem.fields;
  assertSensitiveChangesAllowed(access.permissions, scope, {
    baseFields: currentFields,
    fields: {},
  });

  const conflicts = listFieldDifferences({ baseFields, fields: currentFields }).map(
    ({ baseValue, value, ...path }) => ({ ...path, currentValue: value, editedValue: null })
  );
  if (conflicts.length > 0) {
    throw await createFieldConflictError(context, access, key, { currentFields, conflicts });
  }
  await saveItem(context, access, 'deleted', { ...key, storedItem, fields: null });
}
