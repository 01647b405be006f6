import type { Grant } from '@kinrelay/shared/members/grants';
import { MEMBER_ROLES, MEMBER_STATES } from '@kinrelay/shared/members/memberSchemas';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../database/columns';
import { users } from '../auth/tables';
import { careRecords } from '../records/tables';

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    recordId: uuid()
      .notNull()
      .references(() => careRecords.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    role: text({ enum: MEMBER_ROLES }).notNull(),
    grants: text().array().$type<Grant[]>().notNull().default([]),
    canReadSensitive: boolean().notNull().default(false),
    state: text({ enum: MEMBER_STATES }).notNull(),
    invitedAt: timestampColumn().notNull(),
    /** When the member accepted, or last confirmed being willing and reachable. */
    confirmedAt: timestampColumn(),
    endsAt: timestampColumn(),
  },
  (table) => [index().on(table.recordId), index().on(table.userId)]
);
