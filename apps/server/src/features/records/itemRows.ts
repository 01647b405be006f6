import { randomUUID } from 'node:crypto';
import type { FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import { isListScope, type RecordScope } from '@kinrelay/shared/records/scopes';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { defineKeyedQuery } from '../../database/definePreparedQuery';
import type { Write } from '../../database/executeWrites';
import type { QueryContext, TransactionContext } from '../../database/runInTransaction';
import { ConflictError } from '../../http/errors';
import { careRecords, LIST_TABLES, safetyFlags, sections } from './tables';

export interface ItemKey {
  recordId: string;
  scope: RecordScope;
  /** `null` for a form. */
  itemId: string | null;
}

export interface StoredItem {
  rowId: string;
  fields: FieldValues;
}

export interface ItemWrite extends ItemKey {
  /** `undefined` when the item has no row yet. */
  storedItem: StoredItem | undefined;
  /** `null` deletes the item. */
  fields: FieldValues | null;
}

type ItemTable =
  typeof careRecords | typeof safetyFlags | typeof sections | typeof LIST_TABLES.allergies;

function getItemLocation(scope: RecordScope): { table: ItemTable; condition: SQL | undefined } {
  const recordId = sql.placeholder('recordId');
  if (isListScope(scope)) {
    const table = LIST_TABLES[scope];
    const condition = and(eq(table.recordId, recordId), eq(table.id, sql.placeholder('itemId')));
    return { table, condition };
  }
  if (scope === 'identity') {
    return { table: careRecords, condition: eq(careRecords.id, recordId) };
  }
  if (scope === 'safety') {
    return { table: safetyFlags, condition: eq(safetyFlags.recordId, recordId) };
  }
  return {
    table: sections,
    condition: and(eq(sections.recordId, recordId), eq(sections.key, scope)),
  };
}

const getItemQuery = defineKeyedQuery(String, (database, scope: RecordScope) => {
  const { table, condition } = getItemLocation(scope);
  return database
    .select({ id: table.id, content: table.content })
    .from(table)
    .where(condition)
    .prepare(`select_${scope}_item`);
});

export async function findStoredItem(
  { database, keyRing }: QueryContext,
  { recordId, scope, itemId }: ItemKey
): Promise<StoredItem | undefined> {
  const [row] = await getItemQuery(database, scope).execute({ recordId, itemId });
  return row && { rowId: row.id, fields: keyRing.decrypt(row) };
}

/** With `fields` null, the write deletes the row. */
export function buildItemRowChange(
  { keyRing, now }: TransactionContext,
  authorId: string,
  { rowId: id }: StoredItem,
  { scope, fields }: ItemWrite
): Write {
  const { table } = getItemLocation(scope);
  if (!fields) {
    return {
      name: `delete_${scope}_item`,
      values: { id },
      buildStatement: (database, getPlaceholder) =>
        database.delete(table).where(eq(table.id, getPlaceholder('id'))),
    };
  }
  return {
    name: `update_${scope}_item`,
    values: { id, content: keyRing.encrypt(id, fields), now, authorId },
    buildStatement: (database, getPlaceholder) =>
      database
        .update(table)
        .set({
          content: getPlaceholder('content'),
          updatedAt: getPlaceholder('now'),
          updatedBy: getPlaceholder('authorId'),
        })
        .where(eq(table.id, getPlaceholder('id'))),
  };
}

export async function insertItemRow(
  { database, keyRing, now }: TransactionContext,
  authorId: string,
  { recordId, scope, itemId, fields }: ItemKey & { fields: FieldValues }
): Promise<void> {
  const id = itemId ?? randomUUID();
  const content = keyRing.encrypt(id, fields);
  // Only `sections` has a `key` column; Drizzle ignores the value for the other tables.
  const row = { id, recordId, key: scope, content, updatedAt: now, updatedBy: authorId };
  const { rowCount } = await database
    .insert(getItemLocation(scope).table)
    .values(row)
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new ConflictError('id_already_used', `id ${id} belongs to another item`);
  }
}
