import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables';
import { careRecords } from '../records/tables';

/** A record has no row until the owner's phone creates its first key. */
export const recordKeys = pgTable('record_keys', {
  recordId: uuid()
    .primaryKey()
    .references(() => careRecords.id, { onDelete: 'cascade' }),
  keyVersion: integer().notNull(),
});

/** Keyed by user, not by membership, so that a copy survives an ownership transfer. */
export const wrappedKeys = pgTable(
  'wrapped_keys',
  {
    recordId: uuid()
      .notNull()
      .references(() => careRecords.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** `null` after the user replaced their key pair: the next delivery needs a confirmation. */
    wrappedKey: text(),
  },
  (table) => [primaryKey({ columns: [table.recordId, table.userId] }), index().on(table.userId)]
);
