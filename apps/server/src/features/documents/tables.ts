import {
  DOCUMENT_CATEGORIES,
  REJECTION_REASONS,
  SCAN_STATES,
} from '@kinrelay/shared/documents/documentSchemas';
import { RECORD_SCOPES } from '@kinrelay/shared/records/scopes';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { encryptedColumn, timestampColumn } from '../../database/columns';
import { users } from '../auth/tables';
import { careRecords } from '../records/tables';

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey(),
    recordId: uuid()
      .notNull()
      .references(() => careRecords.id, { onDelete: 'cascade' }),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    content: encryptedColumn<{ title: string; fileName: string }>().notNull(),
    category: text({ enum: DOCUMENT_CATEGORIES }).notNull(),
    sectionKey: text({ enum: RECORD_SCOPES }),
    expiresOn: date({ mode: 'string' }),
    isPhoto: boolean().notNull(),
    fileKey: uuid(),
    previewFileKey: uuid(),
    thumbnailFileKey: uuid(),
    sizeBytes: integer().notNull(),
    mime: text().notNull(),
    scanState: text({ enum: SCAN_STATES }).notNull(),
    rejectionReason: text({ enum: REJECTION_REASONS }),
    nextScanAt: timestampColumn().notNull(),
    uploadedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.recordId),
    index()
      .on(table.nextScanAt)
      .where(sql`scan_state = 'pending'`),
    check('documents_rejected_has_no_file', sql`(scan_state = 'rejected') = (file_key is null)`),
  ]
);
export type DocumentRow = typeof documents.$inferSelect;

/** Tombstones. They let a replayed deletion succeed, and stop a replayed upload from undoing it. */
export const deletedDocuments = pgTable(
  'deleted_documents',
  {
    id: uuid().primaryKey(),
    recordId: uuid()
      .notNull()
      .references(() => careRecords.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.recordId)]
);

/**
 * One row per object in `FileStorage`; `id` is its file key. The row is inserted before the object
 * and outlives its document, so a job finds the objects that a crash or a cascade leaves behind.
 */
export const storedFiles = pgTable(
  'stored_files',
  {
    id: uuid().primaryKey(),
    documentId: uuid().references(() => documents.id, { onDelete: 'set null' }),
    content: encryptedColumn<{ encryptionKey: string }>().notNull(),
    sizeBytes: integer().notNull().default(0),
    /** Until then the object may still be being written, and is kept without a `documentId`. */
    reservedUntil: timestampColumn(),
  },
  (table) => [index().on(table.documentId)]
);
