import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { careRecords } from '../records/tables';

/** Kept for the life of the record, because a phone may replay an edit after months offline. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    recordId: uuid()
      .notNull()
      .references(() => careRecords.id, { onDelete: 'cascade' }),
    key: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordId, table.key] })]
);
