import { randomUUID } from 'node:crypto';
import type { FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import { isListScope, type RecordScope } from '@kinrelay/shared/records/scopes';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { definePreparedQuery } from '../../database/definePreparedQuery';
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

/** `definePreparedQuery` for a statement that differs by scope. */
function defineScopeQuery<Query>(
  prepareQuery: (database: Queryable, scope: RecordScope) => Query
): (database: Queryable, scope: RecordScope) => Query {
  const getQueries = definePreparedQuery(() => new Map<RecordScope, Query>());
  return (database, scope) => {
    const queryByScope = getQueries(database);
    const query = queryByScope.get(scope) ?? prepareQuery(database, scope);
    queryByScope.set(scope, query);
    return query;
  };
}

const getItemQuery = defineScopeQuery((database, scope) => {
  const { table, condition } = getItemLocation(scope);
  return database
    .select({ id: table.id, content: table.content })
    .from(table)
    .where(condition)
    .prepare(`select_${scope}_item`);
});

const getItemUpdate = defineScopeQuery((database, scope) => {
  const { table } = getItemLocation(scope);
  return database
    .update(table)
    .set({
      content: sql`${sql.placeholder('content')}`,
      updatedAt: sql`${sql.placeholder('updatedAt')}`,
      updatedBy: sql`${sql.placeholder('updatedBy')}`,
    })
    .where(eq(table.id, sql.placeholder('id')))
    .prepare(`update_${scope}_item`);
});

export async function findStoredItem(
  { database, keyRing }: QueryContext,
  { recordId, scope, itemId }: ItemKey
): Promise<StoredItem | undefined> {
  const [row] = await getItemQuery(database, scope).execute({ recordId, itemId });
  return row && { rowId: row.id, fields: keyRing.decrypt(row) };
}

export async function writeItemRow(
  { database, keyRing, now }: TransactionContext,
  authorId: string,
  { recordId, scope, itemId, storedItem, fields }: ItemWrite
): Promise<void> {
  const id = storedItem?.rowId ?? itemId ?? randomUUID();
  if (!fields) {
    const { table } = getItemLocation(scope);
    await database.delete(table).where(eq(table.id, id));
    return;
  }

  const values = { id, content: keyRing.encrypt(id, fields), updatedAt: now, updatedBy: authorId };
  if (storedItem) {
    await getItemUpdate(database, scope).execute(values);
    return;
  }
  // Only `sections` has a `key` column; Drizzle ignores the value for the other tables.
  const row = { ...values, recordId, key: scope };
  const { rowCount } = await database
    .insert(getItemLocation(scope).table)
    .values(row)
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new ConflictError('id_already_used', `id ${id} belongs to another item`);
  }
}
