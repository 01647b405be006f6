import { getItemTitle } from '@kinrelay/shared/records/formatFields';
import { isListScope, SCOPE_LABELS } from '@kinrelay/shared/records/scopes';
import { pickChangedFields } from '@kinrelay/shared/sync/fieldDifferences';
import type { ItemAction } from '@kinrelay/shared/sync/syncSchemas';
import { executeWrites } from '../../database/executeWrites';
import type { TransactionContext } from '../../database/runInTransaction';
import { buildAuditEventInsert } from '../audit/insertAuditEvent';
import { syncItemReminders } from '../reminders/syncLinkedReminders';
import { buildItemVersionInsert } from '../sync/itemVersions';
import { buildItemRowChange, insertItemRow, type ItemWrite } from './itemRows';
import { notifyOwnerOfEdit, type Editor } from './notifyOwnerOfEdit';

/**
 * Writes an item with its history entry, audit event, linked reminders and the owner's notice.
 * Does nothing when no field differs.
 */
export async function saveItem(
  context: TransactionContext,
  editor: Editor,
  action: ItemAction,
  write: ItemWrite
): Promise<void> {
  const { recordId, scope, itemId } = write;
  const previousFields = write.storedItem?.fields ?? {};
  const fields = write.fields ?? {};
  const changes = pickChangedFields(previousFields, fields);
  if (Object.keys(changes.fields).length === 0) {
    return;
  }

  const authorId = editor.caller.userId;
  const itemTitle = getItemTitle(scope, write.fields ?? previousFields);
  const versionInsert = buildItemVersionInsert(context, {
    recordId,
    scope,
    itemId,
    action,
    authorId,
    itemTitle,
    changes,
  });
  const auditInsert = buildAuditEventInsert(context, {
    recordId,
    actor: editor.caller,
    action: `item.${action}`,
    target: itemId ?? scope,
    targetLabel: isListScope(scope) ? `${itemTitle} (${SCOPE_LABELS[scope]})` : `“${itemTitle}”`,
  });
  const writes = [versionInsert, auditInsert];
  if (write.storedItem) {
    writes.push(buildItemRowChange(context, authorId, write.storedItem, write));
  } else {
    await insertItemRow(context, authorId, { ...write, fields });
  }
  await executeWrites(context.database, writes);

  await syncItemReminders(context, { recordId, scope, itemId, previousFields, fields });
  await notifyOwnerOfEdit(context, editor, scope);
}
