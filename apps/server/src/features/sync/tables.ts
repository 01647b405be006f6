import type { FieldChanges } from '@kinrelay/shared/records/itemEdits';
import { RECORD_SCOPES } from '@kinrelay/shared/records/scopes';
import { ITEM_ACTIONS } from '@kinrelay/shared/sync/syncSchemas';
import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { encryptedColumn, timestampColumn } from '../../database/columns';
import { users } from '../auth/tables';
import { careRecords } from '../records/tables';

const RECORD_COLUMNS = {
  recordId: uuid()
    .notNull()
    .references(() => careRecords.id, { onDelete: 'cascade' }),
};

/** Kept for the life of the record, because a phone may replay an edit after months offline. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  { ...RECORD_COLUMNS, key: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.recordId, table.key] })]
);

/** One row per change to a form or list item. `content` holds the changed fields only. */
export const itemVersions = pgTable(
  'item_versions',
  {
    id: uuid().primaryKey(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    ...RECORD_COLUMNS,
    scope: text({ enum: RECORD_SCOPES }).notNull(),
    /** `null` for a form. */
    itemId: uuid(),
    action: text({ enum: ITEM_ACTIONS }).notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    changedAt: timestampColumn().notNull(),
    content: encryptedColumn<FieldChanges & { itemTitle: string }>().notNull(),
  },
  (table) => [index().on(table.recordId, table.scope, table.sequence), index().on(table.authorId)]
);

/** Says that a member has been sent the content of a record, and when that was last audited. */
export const recordCopies = pgTable(
  'record_copies',
  {
    ...RECORD_COLUMNS,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    permissionsHash: text().notNull(),
    /** When the member last received a new copy. */
    downloadedAt: timestampColumn().notNull(),
    /** When a new copy or a refresh was last audited. */
    syncedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordId, table.userId] }), index().on(table.userId)]
);
