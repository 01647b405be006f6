import type { DrillItem } from '@kinrelay/shared/drills/drillSchemas';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../database/columns';
import { members } from '../members/tables';
import { careRecords } from '../records/tables';

export const drills = pgTable(
  'drills',
  {
    id: uuid().primaryKey().defaultRandom(),
    recordId: uuid()
      .notNull()
      .references(() => careRecords.id, { onDelete: 'cascade' }),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    year: integer().notNull(),
    startedAt: timestampColumn().notNull(),
    openedAt: timestampColumn(),
    completedAt: timestampColumn(),
    confirmedItems: integer().notNull().default(0),
    foundItems: text().array().$type<DrillItem[]>().notNull().default([]),
  },
  (table) => [index().on(table.recordId)]
);

/** When each record's owner was last reminded to run a drill. */
export const drillReminders = pgTable('drill_reminders', {
  recordId: uuid()
    .primaryKey()
    .references(() => careRecords.id, { onDelete: 'cascade' }),
  sentAt: timestampColumn().notNull(),
});

export type DrillRow = typeof drills.$inferSelect;
