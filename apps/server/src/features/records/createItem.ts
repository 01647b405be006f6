import type { FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import type { ListScope } from '@kinrelay/shared/records/scopes';
import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { ConflictError } from '../../http/errors';
import { findItemDeletion } from '../sync/itemVersions';
import { assertItemValid, assertSensitiveChangesAllowed } from './itemAssertions';
import { findStoredItem } from './itemRows';
import { isCurrentItem, updateNoneKnownScopes } from './noneKnown';
import type { RecordAccess } from './resolveRecordAccess';
import { saveItem } from './saveItem';
import { LIST_TABLES } from './tables';
import { updateItem } from './updateItem';

export const MAX_LIST_ITEM_COUNT = 200;

interface CreateItemInput {
  scope: ListScope;
  itemId: string;
  fields: FieldValues;
}

/** With the id of a deleted item, restores it, including the values that the caller cannot read. */
export async function createItem(
  context: TransactionContext,
  access: RecordAccess,
  { scope, itemId, fields: givenFields }: CreateItemInput
): Promise<void> {
  const { recordId, permissions } = access;
  const key = { recordId, scope, itemId };
  if (await findStoredItem(context, key)) {
    // Two people restored the item. The values in which they differ are conflicts.
    return updateItem(context, access, {
      type: 'updateItem',
      scope,
      itemId,
      baseFields: {},
      fields: givenFields,
    });
  }

  const deletion = await findItemDeletion(context, key);
  const baseFields = deletion?.baseFields ?? {};
  const fields = { ...baseFields, ...givenFields };
  assertSensitiveChangesAllowed(permissions, scope, { baseFields, fields });
  assertItemValid(scope, fields, context.now);

  const table = LIST_TABLES[scope];
  const itemCount = await context.database.$count(table, eq(table.recordId, recordId));
  if (itemCount >= MAX_LIST_ITEM_COUNT) {
    throw new ConflictError(
      'item_limit_reached',
      `itemCount ${itemCount} has reached MAX_LIST_ITEM_COUNT ${MAX_LIST_ITEM_COUNT}`,
      { limit: MAX_LIST_ITEM_COUNT }
    );
  }

  const action = deletion ? 'restored' : 'created';
  await saveItem(context, access, action, { ...key, storedItem: undefined, fields });
  if (isCurrentItem(fields)) {
    await updateNoneKnownScopes(context, recordId, { scope, isNoneKnown: false });
  }
}
