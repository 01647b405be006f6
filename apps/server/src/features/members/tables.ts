import type { Grant } from '@kinrelay/shared/members/grants';
import { MEMBER_ROLES, MEMBER_STATES } from '@kinrelay/shared/members/memberSchemas';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
    /** `null` until the invitation is accepted. */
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
    /** When the successor was last asked for a confirmation that is still outstanding. */
    confirmationRequestedAt: timestampColumn(),
    /** SHA-256 of the secret that the successor must decrypt to confirm. */
    keyChallengeHash: text(),
    /** When the owner was last told that this member has no copy of the record key. */
    keyRemindedAt: timestampColumn(),
  },
  (table) => [
    index().on(table.recordId),
    index().on(table.userId),
    index()
      .on(table.endsAt)
      .where(sql`${table.state} <> 'revoked'`),
    uniqueIndex()
      .on(table.email, table.recordId)
      .where(sql`${table.state} <> 'revoked'`),
    check(
      'members_active_has_user',
      sql`${table.state} <> 'active' OR ${table.userId} IS NOT NULL`
    ),
  ]
);
