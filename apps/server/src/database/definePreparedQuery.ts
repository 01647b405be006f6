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
