import { is, sql, type GetColumnData, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgColumn, type PgSelectBuilder } from 'drizzle-orm/pg-core';
import type { Encrypted, KeyRing } from '../services/encryption/KeyRing';
import type { Queryable } from './database';
import { definePreparedQuery } from './definePreparedQuery';
import { getOnlyRow } from './getOnlyRow';
import { subqueryBuilder } from './subqueryBuilder';

const ISO_TIMESTAMP_FORMAT = sql.raw(`'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`);

type Selection = Record<string, PgColumn | SQL>;

type EncryptedHex<Value> = string & { readonly plaintextType?: Value };

type JsonValue<Value> = Value extends Date
  ? string
  : Value extends Encrypted<infer Plaintext>
    ? EncryptedHex<Plaintext>
    : Value;

/** A timestamp is an ISO string, and an encrypted column is a hex string. */
type JsonRow<Columns extends Selection> = {
  [Key in keyof Columns]: Columns[Key] extends SQL<infer Value>
    ? Value
    : JsonValue<GetColumnData<Extract<Columns[Key], PgColumn>>>;
};

export type RowsOf<Rows extends SQL> = Rows['_']['type'];

interface JsonRowsDefinition<Columns> {
  columns: Columns;
  orderBy?: (PgColumn | SQL)[];
  /** Adds FROM, the joins and WHERE. */
  addSource(select: PgSelectBuilder<{ rows: SQL }, 'qb'>): SQLWrapper;
}

function formatColumn(column: PgColumn): SQLWrapper {
  if (column.dataType === 'date') {
    return sql`to_char(${column} AT TIME ZONE INTERVAL '0', ${ISO_TIMESTAMP_FORMAT})`;
  }
  return column.getSQLType() === 'bytea' ? sql`encode(${column}, 'hex')` : column;
}

export function buildJsonObject<Columns extends Selection>(
  columns: Columns
): SQL<JsonRow<Columns>> {
  const entries = Object.entries(columns).map(
    ([key, value]) =>
      sql`${sql`${key}`.inlineParams()}, ${is(value, PgColumn) ? formatColumn(value) : value}`
  );
  return sql`json_build_object(${sql.join(entries, sql`, `)})`;
}

/** For a left-joined table: `null` when the join found no row, as shown by `idColumn`. */
export function buildNullableJsonObject<Columns extends Selection>(
  idColumn: PgColumn,
  columns: Columns
): SQL<JsonRow<Columns> | null> {
  return sql`CASE WHEN ${idColumn} IS NOT NULL THEN ${buildJsonObject(columns)} END`;
}

/** Returns a subquery that yields its rows as one JSON array, so one statement can hold many. */
export function selectJsonRows<Columns extends Selection>({
  columns,
  orderBy,
  addSource,
}: JsonRowsDefinition<Columns>): SQL<JsonRow<Columns>[]> {
  const order = orderBy && sql` ORDER BY ${sql.join(orderBy, sql`, `)}`;
  const rows = sql`coalesce(json_agg(${buildJsonObject(columns)}${order}), '[]')`;
  return sql`${addSource(subqueryBuilder.select({ rows }))}`;
}

/** Runs one result of `selectJsonRows` as a prepared statement of its own. */
export function defineJsonRowsQuery<Row>(
  statementName: string,
  subquery: SQL<Row[]>
): (database: Queryable, placeholderValues: Record<string, unknown>) => Promise<Row[]> {
  const getQuery = definePreparedQuery((database) =>
    database
      .select({ rows: sql<Row[]>`json_rows` })
      .from(sql`${subquery} AS result(json_rows)`)
      .prepare(statementName)
  );
  return async (database, placeholderValues) =>
    getOnlyRow(await getQuery(database).execute(placeholderValues)).rows;
}

export function decryptJsonRow<Value>(
  keyRing: KeyRing,
  { id, content }: { id: string; content: EncryptedHex<Value> }
): Value {
  return keyRing.decrypt({ id, content: Buffer.from(content, 'hex') });
}

/** Adds the decrypted fields to `columns` in place, which is much faster than spreading both. */
export function mergeDecryptedContent<Columns extends { id: string }, Value>(
  keyRing: KeyRing,
  { columns, content }: { columns: Columns; content: EncryptedHex<Value> }
): Columns & Value {
  return Object.assign(columns, decryptJsonRow(keyRing, { id: columns.id, content }));
}
