import { hash } from 'node:crypto';
import type { Queryable } from './database';

/** Builds a statement once per database object. Building costs more than running a short query. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Queryable) => Query
): (database: Queryable) => Query {
  const queryByDatabase = new WeakMap<Queryable, Query>();
  return (database) => {
    const query = queryByDatabase.get(database) ?? prepareQuery(database);
    queryByDatabase.set(database, query);
    return query;
  };
}

/** `definePreparedQuery` for a statement with variants, which `getKey` tells apart. */
export function defineKeyedQuery<Variant, Query>(
  getKey: (variant: Variant) => string,
  prepareQuery: (database: Queryable, variant: Variant) => Query
): (database: Queryable, variant: Variant) => Query {
  const getQueries = definePreparedQuery(() => new Map<string, Query>());
  return (database, variant) => {
    const queryByKey = getQueries(database);
    const key = getKey(variant);
    const query = queryByKey.get(key) ?? prepareQuery(database, variant);
    queryByKey.set(key, query);
    return query;
  };
}

/** For a generated name, which PostgreSQL would truncate to 63 bytes. */
export function hashStatementName(statementName: string): string {
  return hash('sha256', statementName, 'base64url');
}
