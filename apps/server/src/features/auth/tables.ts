import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** Receives second-factor codes, and a copy of hand-off and security notices. */
  secondEmail: text(),
  displayName: text().notNull(),
  mfaEnrolled: boolean().notNull().default(false),
  theme: text({ enum: ['light', 'dark', 'system'] })
    .notNull()
    .default('system'),
  /** The zone in which e-mails state deadlines. */
  timeZone: text().notNull().default('UTC'),
  pushToken: text(),
  /** The base64url X25519 key to which record keys are wrapped. */
  publicKey: text(),
  createdAt: timestampColumn().notNull(),
  /** Set while an account deletion is waiting. */
  deletionDueAt: timestampColumn(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    deviceName: text().notNull(),
    createdAt: timestampColumn().notNull(),
    lastUsedAt: timestampColumn().notNull(),
    secondFactorAt: timestampColumn(),
  },
  (table) => [index().on(table.userId)]
);
