import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** Set in place of `userId` for an address that has no account. */
    email: text(),
    recordId: uuid().references(() => careRecords.id, { onDelete: 'cascade' }),
    category: text({
      enum: [
        'handoff',
        'security',
        'access',
        'circle',
        'change',
        'document',
        'reminder',
        'account',
      ],
    }).notNull(),
    kind: text().notNull(),
    content: encryptedColumn<NotificationContent>().notNull(),
    createdAt: timestampColumn().notNull(),
    /** When the mail server accepted or permanently refused the e-mail. */
    emailSettledAt: timestampColumn(),
  },
  (table) => [index().on(table.userId, table.createdAt)]
);
