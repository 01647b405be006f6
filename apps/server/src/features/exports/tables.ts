import type { Fingerprint } from '@kinrelay/shared/exports/fingerprints';
import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { encryptedColumn, timestampColumn } from '../../database/columns';
import { careRecords } from '../records/tables';
import type { PrintableRecord } from './getPrintableRecord';

/** The record as it stood at an ownership transfer. A row lasts until its letter is in the vault. */
export const letterArchives = pgTable(
  'letter_archives',
  {
    id: uuid().primaryKey(),
    recordId: uuid()
      .notNull()
      .references(() => careRecords.id, { onDelete: 'cascade' }),
    content: encryptedColumn<PrintableRecord>().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.recordId)]
);

/** The emergency sheet that the record's owner is prompted to replace when it goes out of date. */
export const sheetPrints = pgTable('sheet_prints', {
  /** The record's id. */
  id: uuid()
    .primaryKey()
    .references(() => careRecords.id, { onDelete: 'cascade' }),
  content: encryptedColumn<Fingerprint>().notNull(),
  printedAt: timestampColumn().notNull(),
  /** The record's revision at the latest comparison. `null` once the owner has been notified. */
  checkedRevision: integer(),
});

export const reviewPrompts = pgTable('review_prompts', {
  recordId: uuid()
    .primaryKey()
    .references(() => careRecords.id, { onDelete: 'cascade' }),
  promptedAt: timestampColumn().notNull(),
});
