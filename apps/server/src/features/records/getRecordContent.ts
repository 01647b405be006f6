import type { ItemList, RecordContent, RecordItem } from '@kinrelay/shared/records/recordContent';
import { isListScope, LIST_SCOPES, type RecordScope } from '@kinrelay/shared/records/scopes';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { QueryContext } from '../../database/runInTransaction';
import { users } from '../auth/tables';
import { careRecords, LIST_TABLES, safetyFlags, sections } from './tables';

/** Reads the rows of all eight content tables in one statement. */
const getItemsQuery = definePreparedQuery((database) => {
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
  return database
    .select({
      scope: sql<RecordScope>`item.scope`,
      noneKnownScopes: sql<string[] | null>`item.none_known_scopes`,
      id: sql<string>`item.id`,
      content: sql`item.content`.mapWith(careRecords.content),
      updatedAt: sql`item.updated_at`.mapWith(careRecords.updatedAt),
      updatedByName: users.displayName,
    })
    .from(sql`(${sql.join(selects, sql` UNION ALL `)}) AS item`)
    .leftJoin(users, eq(users.id, sql`item.updated_by`))
    .orderBy(sql`item.position`)
    .prepare('select_record_items');
});

/** Returns the whole content. Pass it through `filterRecordContent` before it reaches a caller. */
export async function getRecordContent(
  { database, keyRing }: QueryContext,
  recordId: string
): Promise<RecordContent> {
  const rows = await getItemsQuery(database).execute({ recordId });
  const noneKnownScopes = rows.find((row) => row.scope === 'identity')?.noneKnownScopes ?? [];

  const forms: Record<string, RecordItem> = {};
  const lists: Record<string, ItemList> = {};
  for (const scope of LIST_SCOPES) {
    lists[scope] = { items: [], isNoneKnown: noneKnownScopes.includes(scope) };
  }
  for (const row of rows) {
    const item = {
      fields: keyRing.decrypt(row),
      updatedAt: row.updatedAt.toISOString(),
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
