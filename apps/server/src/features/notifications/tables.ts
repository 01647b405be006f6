import { NOTIFICATION_CATEGORIES } from '@kinrelay/shared/notifications/notificationSchemas';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { encryptedColumn, timestampColumn } from '../../database/columns';
import { users } from '../auth/tables';
import { careRecords } from '../records/tables';

export interface NotificationContent {
  title: string;
  paragraphs: string[];
  /** The screen to open, as a path of the app's link table. */
  linkPath?: string;
}

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** Set in place of `userId` for an address that has no account. */
    email: text(),
    recordId: uuid().references(() => careRecords.id, { onDelete: 'cascade' }),
    category: text({ enum: NOTIFICATION_CATEGORIES }).notNull(),
    kind: text().notNull(),
    content: encryptedColumn<NotificationContent>().notNull(),
    createdAt: timestampColumn().notNull(),
    /** Set on the notification that starts a digest's hour. */
    digestKey: text(),
    /** Set on the later notifications of that hour, to the id of the first. */
    digestId: uuid(),
    /** When a phone showed it, or the user read it in the inbox. */
    acknowledgedAt: timestampColumn(),
    readAt: timestampColumn(),
    /** When the mail server accepted the e-mail for one address or permanently refused all. */
    emailSettledAt: timestampColumn(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    index().on(table.recordId),
    index()
      .on(table.userId)
      .where(sql`read_at IS NULL`),
    index()
      .on(table.digestKey, table.createdAt)
      .where(sql`digest_key IS NOT NULL`),
    index()
      .on(table.digestId)
      .where(sql`digest_id IS NOT NULL`),
  ]
);

/** One row per e-mail and address, deleted when the mail server accepts or refuses it. */
export const pendingEmails = pgTable(
  'pending_emails',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    address: text().notNull(),
    /** The e-mail lists every notification with this `digestId`. */
    digestId: uuid().unique(),
    /** Sent ahead of any backlog. */
    isUrgent: boolean().notNull(),
    /** Cancelled when the notification is acknowledged. */
    isFallback: boolean().notNull(),
    dueAt: timestampColumn().notNull(),
    failureCount: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.isUrgent.desc().nullsFirst(), table.dueAt, table.id),
    index().on(table.notificationId),
  ]
);

export type NotificationRow = typeof notifications.$inferSelect;
export type PendingEmail = typeof pendingEmails.$inferSelect;
