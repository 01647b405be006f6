import type { ItemList, RecordContent, RecordItem } from '@kinrelay/shared/records/recordContent';
import { isListScope, LIST_SCOPES, type RecordScope } from '@kinrelay/shared/records/scopes';
import { eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  decryptJsonRow,
  defineJsonRowsQuery,
  selectJsonRows,
  type RowsOf,
} from '../../database/jsonRows';
import type { QueryContext } from '../../database/runInTransaction';
import type { KeyRing } from '../../services/encryption/KeyRing';
import { users } from '../auth/tables';
import { careRecords, LIST_TABLES, safetyFlags, sections } from './tables';

/** The rows of all eight content tables. */
function buildItemUnion(): SQL {
  const recordId = sql.placeholder('recordId');
  const columns = sql`id, content, updated_at, updated_by`;
  const selects = [
    sql`SELECT 'identity' AS scope, 0 AS position, none_known_scopes, ${columns} FROM ${careRecords} WHERE id = ${recordId}`,
    sql`SELECT 'safety', 0, NULL, ${columns} FROM ${safetyFlags} WHERE record_id = ${recordId}`,
    sql`SELECT key, 0, NULL, ${columns} FROM ${sections} WHERE record_id = ${recordId}`,
    ...LIST_SCOPES.map(
      (scope) =>
        sql`SELECT ${scope}, position, NULL, ${columns} FROM ${LIST_TABLES[scope]} WHERE record_id = ${recordId}`
    ),
  ];
  return sql.join(selects, sql` UNION ALL `);
}

/** Types the columns that the union has in common with `care_records`. */
const items = alias(careRecords, 'items');

export const ITEM_ROWS = selectJsonRows({
  columns: {
    scope: sql<RecordScope>`items.scope`,
    noneKnownScopes: sql<string[] | null>`items.none_known_scopes`,
    id: items.id,
    content: items.content,
    updatedAt: items.updatedAt,
    updatedByName: sql<string | null>`${users.displayName}`,
  },
  orderBy: [sql`items.position`],
  addSource: (select) =>
    select.from(sql`(${buildItemUnion()}) AS items`).leftJoin(users, eq(users.id, items.updatedBy)),
});

const queryItemRows = defineJsonRowsQuery('select_record_items', ITEM_ROWS);

export function decodeRecordContent(
  keyRing: KeyRing,
  rows: RowsOf<typeof ITEM_ROWS>
): RecordContent {
  const noneKnownScopes = rows.find((row) => row.scope === 'identity')?.noneKnownScopes ?? [];

  const forms: Record<string, RecordItem> = {};
  const lists: Record<string, ItemList> = {};
  for (const scope of LIST_SCOPES) {
    lists[scope] = { items: [], isNoneKnown: noneKnownScopes.includes(scope) };
  }
  for (const row of rows) {
    const item = {
      fields: decryptJsonRow(keyRing, row),
      updatedAt: row.updatedAt,
      updatedByName: row.updatedByName,
    };
    if (isListScope(row.scope)) {
      lists[row.scope]?.items.push({ id: row.id, ...item });
    } else {
      forms[row.scope] = item;
    }
  }
  return { forms, lists };
}

/** Returns the whole content. Pass it through `filterRecordContent` before it reaches a caller. */
export async function getRecordContent(
  { database, keyRing }: QueryContext,
  recordId: string
): Promise<RecordContent> {
  return decodeRecordContent(keyRing, await queryItemRows(database, { recordId }));
}
