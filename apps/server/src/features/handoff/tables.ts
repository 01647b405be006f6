import { HANDOFF_RULE_STATES, HANDOFF_TRIGGERS } from '@kinrelay/shared/handoff/handoffSchemas';
import { boolean, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../database/columns';
import { members } from '../members/tables';

/** A successor is released while any of their rules is in state `released`. */
export const handoffRules = pgTable(
  'handoff_rules',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    trigger: text({ enum: HANDOFF_TRIGGERS }).notNull(),
    releaseAt: timestampColumn(),
    intervalDays: integer(),
    graceDays: integer(),
    isDeniedByDefault: boolean().notNull().default(false),
    state: text({ enum: HANDOFF_RULE_STATES }).notNull(),
  },
  (table) => [unique().on(table.memberId, table.trigger)]
);
