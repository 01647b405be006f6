import type { FieldValues } from '@kinrelay/shared/records/fieldDeclarations';
import { SECTION_KEYS, type ListScope } from '@kinrelay/shared/records/scopes';
import { bigint, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { encryptedColumn, timestampColumn } from '../../database/columns';
import { users } from '../auth/tables';

const CONTENT_COLUMNS = {
  id: uuid().primaryKey(),
  content: encryptedColumn<FieldValues>().notNull(),
  updatedAt: timestampColumn().notNull(),
  updatedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
};

/** `content` holds the fields of the `identity` scope. */
export const careRecords = pgTable(
  'care_records',
  {
    ...CONTENT_COLUMNS,
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    photoDocId: uuid(),
    noneKnownScopes: text().array().$type<ListScope[]>().notNull().default([]),
    /** Increases with every change to anything in the record's snapshot. */
    revision: integer().notNull().default(1),
    createdAt: timestampColumn().notNull(),
    reviewedAt: timestampColumn(),
  },
  (table) => [index().on(table.ownerId)]
);

const CHILD_COLUMNS = {
  ...CONTENT_COLUMNS,
  recordId: uuid()
    .notNull()
    .references(() => careRecords.id, { onDelete: 'cascade' }),
};

export const safetyFlags = pgTable('safety_flags', CHILD_COLUMNS, (table) => [
  unique().on(table.recordId),
]);

export const sections = pgTable(
  'sections',
  { ...CHILD_COLUMNS, key: text({ enum: SECTION_KEYS }).notNull() },
  (table) => [unique().on(table.recordId, table.key)]
);

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the table type.
function defineListTable(name: string) {
  return pgTable(
    name,
    { ...CHILD_COLUMNS, position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity() },
    (table) => [index().on(table.recordId)]
  );
}

export const allergies = defineListTable('allergies');
export const medications = defineListTable('medications');
export const protocols = defineListTable('protocols');
export const contacts = defineListTable('contacts');
export const coverage = defineListTable('coverage');

export const LIST_TABLES = { allergies, medications, protocols, contacts, coverage };
