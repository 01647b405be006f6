import { getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from './database';
import { defineKeyedQuery, hashStatementName } from './definePreparedQuery';

/** An INSERT, UPDATE or DELETE that has not run yet. */
export interface Write {
  /** Writes with one `name` must build the same SQL. */
  name: string;
  values: Record<string, unknown>;
  /** `getPlaceholder` takes a key of `values`. */
  buildStatement(database: Queryable, getPlaceholder: (key: string) => SQL): SQLWrapper;
}

/** A row that repeats a value of `uniqueColumn` is skipped. */
export function buildInsert<Table extends PgTable>(
  table: Table,
  values: Table['$inferInsert'],
  uniqueColumn?: PgColumn
): Write {
  const keys = Object.keys(values);
  return {
    name: `insert_${getTableName(table)}(${keys})${uniqueColumn?.name ?? ''}`,
    values,
    buildStatement(database, getPlaceholder) {
      const placeholders = Object.fromEntries(keys.map((key) => [key, getPlaceholder(key)]));
      const insert = database.insert(table).values(placeholders as PgInsertValue<Table>);
      return uniqueColumn ? insert.onConflictDoNothing({ target: uniqueColumn }) : insert;
    },
  };
}

function getStatementKey(writes: Write[]): string {
  return writes.map((write) => write.name).join();
}

const getCombinedStatement = defineKeyedQuery(getStatementKey, (database, writes) => {
  const subqueries = writes.map(({ buildStatement }, index) => {
    const statement = buildStatement(database, (key) => sql`${sql.placeholder(key + index)}`);
    return database.$with(`write_${index}`, {}).as(statement.getSQL());
  });
  return database
    .with(...subqueries)
    .select({})
    .from(sql`(SELECT) AS no_columns`)
    .prepare(hashStatementName(getStatementKey(writes)));
});

/** Runs `writes` as one prepared statement, in no defined order. None sees the changes of another. */
export async function executeWrites(database: Queryable, writes: Write[]): Promise<void> {
  const placeholderValues: Record<string, unknown> = {};
  writes.forEach(({ values }, index) => {
    for (const [key, value] of Object.entries(values)) {
      placeholderValues[key + index] = value;
    }
  });
  await getCombinedStatement(database, writes).execute(placeholderValues);
}
