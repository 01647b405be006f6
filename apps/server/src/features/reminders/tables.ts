import { RECORD_SCOPES, type RecordScope } from '@kinrelay/shared/records/scopes';
import type { DatePath } from '@kinrelay/shared/reminders/derivedReminders';
import type { Reminder } from '@kinrelay/shared/reminders/reminderSchemas';
import { REMINDER_REPEATS, REMINDER_TYPES } from '@kinrelay/shared/reminders/reminderTypes';
import { boolean, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { encryptedColumn, timestampColumn } from '../../database/columns';
import { documents } from '../documents/tables';
import { careRecords } from '../records/tables';

type ReminderContent = Omit<
  Reminder,
  'id' | 'type' | 'dueAt' | 'repeat' | 'linkedId' | 'scope' | 'done'
>;

export const reminders = pgTable(
  'reminders',
  {
    id: uuid().primaryKey(),
    recordId: uuid()
      .notNull()
      .references(() => careRecords.id, { onDelete: 'cascade' }),
    type: text({ enum: REMINDER_TYPES }).notNull(),
    dueAt: timestampColumn().notNull(),
    repeat: text({ enum: REMINDER_REPEATS }).notNull(),
    linkedId: uuid(),
    scope: text({ enum: RECORD_SCOPES }),
    /** The linked document needs `canReadSensitive`. */
    isSensitive: boolean().notNull().default(false),
    done: boolean().notNull(),
    content: encryptedColumn<ReminderContent>().notNull(),
    /** The date field that a derived reminder mirrors. */
    sourceField: jsonb().$type<DatePath & { scope: RecordScope; itemId: string | null }>(),
    /** The document whose `expiresOn` a derived reminder mirrors. */
    sourceDocumentId: uuid()
      .unique()
      .references(() => documents.id, { onDelete: 'cascade' }),
    /** The lead time, then `dueAt`, then `null`. */
    nextNoticeAt: timestampColumn(),
  },
  (table) => [
    unique().on(table.recordId, table.sourceField),
    index().on(table.linkedId),
    index().on(table.nextNoticeAt),
  ]
);
export type ReminderRow = typeof reminders.$inferSelect;
