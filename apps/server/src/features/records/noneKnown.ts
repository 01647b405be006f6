import type { FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import { SCOPE_LABELS, type ListScope } from '@kinrelay/shared/records/scopes';
import { and, arrayContains, eq, not, sql } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { ConflictError } from '../../http/errors';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import { notifyOwnerOfEdit, type Editor } from './notifyOwnerOfEdit';
import { careRecords, LIST_TABLES } from './tables';

interface NoneKnownAnswer {
  scope: ListScope;
  isNoneKnown: boolean;
}

/** A stopped medication is compatible with "None known". */
export function isCurrentItem(fields: FieldValues): boolean {
  return fields.isStopped !== true;
}

/** Returns whether the stored answer changed. */
export async function updateNoneKnownScopes(
  { database }: TransactionContext,
  recordId: string,
  { scope, isNoneKnown }: NoneKnownAnswer
): Promise<boolean> {
  const scopes = careRecords.noneKnownScopes;
  const hasScope = arrayContains(scopes, [scope]);
  const { rowCount } = await database
    .update(careRecords)
    .set({
      noneKnownScopes: isNoneKnown
        ? sql`array_append(${scopes}, ${scope})`
        : sql`array_remove(${scopes}, ${scope})`,
    })
    .where(and(eq(careRecords.id, recordId), isNoneKnown ? not(hasScope) : hasScope));
  return rowCount === 1;
}

export async function setNoneKnown(
  context: TransactionContext,
  editor: Editor,
  answer: NoneKnownAnswer
): Promise<void> {
  const { recordId, caller } = editor;
  const { scope, isNoneKnown } = answer;
  if (isNoneKnown) {
    const table = LIST_TABLES[scope];
    const rows = await context.database.select().from(table).where(eq(table.recordId, recordId));
    if (rows.some((row) => isCurrentItem(context.keyRing.decrypt(row)))) {
      throw new ConflictError('list_not_empty', `scope "${scope}" has current items`);
    }
  }
  if (!(await updateNoneKnownScopes(context, recordId, answer))) {
    return;
  }
  await insertAuditEvent(context, {
    recordId,
    actor: caller,
    action: isNoneKnown ? 'item.none_known_set' : 'item.none_known_cleared',
    target: scope,
    targetLabel: SCOPE_LABELS[scope],
  });
  await notifyOwnerOfEdit(context, editor, scope);
}
