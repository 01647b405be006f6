import { QueryBuilder } from 'drizzle-orm/pg-core';

/** Builds a subquery that belongs to no connection. */
export const subqueryBuilder = new QueryBuilder({ casing: 'snake_case' });
