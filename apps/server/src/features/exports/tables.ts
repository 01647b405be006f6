import type { RecordContent } from '@kinrelay/shared/records/recordContent';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { encryptedColumn, timestampColumn } from '../../database/columns';
import type { RecordHeader } from '../records/getRecordHeader';
import { careRecords } from '../records/tables';

/** The record as it stood at an ownership transfer. A row lasts until its letter is in the vault. */
export const letterArchives = pgTable(
  'letter_archives',
  {
    id: uuid().primaryKey(),
    recordId: uuid()
      .notNull()
      .references(() => careRecords.id, { onDelete: 'cascade' }),
    content: encryptedColumn<RecordHeader & RecordContent>().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.recordId)]
);
