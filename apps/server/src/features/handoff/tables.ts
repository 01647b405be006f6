import {
  EMERGENCY_REQUEST_STATES,
  HANDOFF_RULE_STATES,
  HANDOFF_TRIGGERS,
  OWNERSHIP_TRANSFER_STATES,
} from '@kinrelay/shared/handoff/handoffSchemas';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';
import { encryptedColumn, timestampColumn } from '../../database/columns';
import { users } from '../auth/tables';
import { members } from '../members/tables';
import { notifications } from '../notifications/tables';
import { careRecords } from '../records/tables';

/** The fields of `ResponseWindow`, its warning, and the time at which the job next reads the row. */
const WINDOW_COLUMNS = {
  warningId: uuid().references(() => notifications.id, { onDelete: 'set null' }),
  warnedAt: timestampColumn(),
  ownerNotifiedAt: timestampColumn(),
  decideBy: timestampColumn(),
  extensionCount: integer().notNull().default(0),
  nextEvaluationAt: timestampColumn(),
};

const SUCCESSOR_COLUMNS = {
  id: uuid().primaryKey().defaultRandom(),
  memberId: uuid()
    .notNull()
    .references(() => members.id, { onDelete: 'cascade' }),
};

function createWindowIndexes(
  table: Record<keyof typeof WINDOW_COLUMNS, ExtraConfigColumn>
): IndexBuilder[] {
  return [
    index()
      .on(table.nextEvaluationAt)
      .where(sql`next_evaluation_at IS NOT NULL`),
    index()
      .on(table.warningId)
      .where(sql`warning_id IS NOT NULL`),
    index()
      .on(table.ownerNotifiedAt)
      .where(sql`owner_notified_at IS NOT NULL`),
  ];
}

/**
 * A successor is released while any of their rules is in state `released`. Only a check-in rule is
 * ever `pending`; an emergency rule stays `armed` while its request is open.
 */
export const handoffRules = pgTable(
  'handoff_rules',
  {
    ...SUCCESSOR_COLUMNS,
    trigger: text({ enum: HANDOFF_TRIGGERS }).notNull(),
    releaseAt: timestampColumn(),
    isAdvanceNoticeSent: boolean().notNull().default(false),
    intervalDays: integer(),
    graceDays: integer(),
    isDeniedByDefault: boolean().notNull().default(false),
    state: text({ enum: HANDOFF_RULE_STATES }).notNull(),
    releasedAt: timestampColumn(),
    ...WINDOW_COLUMNS,
  },
  (table) => [
    unique().on(table.memberId, table.trigger),
    check('scheduled_rule_has_date', sql`("trigger" = 'scheduled') = (release_at IS NOT NULL)`),
    check(
      'check_in_rule_has_period',
      sql`("trigger" = 'missed_checkin') = coalesce(interval_days > 0 AND grace_days >= 0, false)`
    ),
    ...createWindowIndexes(table),
  ]
);

export const emergencyRequests = pgTable(
  'emergency_requests',
  {
    ...SUCCESSOR_COLUMNS,
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    content: encryptedColumn<{ reason: string }>().notNull(),
    createdAt: timestampColumn().notNull(),
    state: text({ enum: EMERGENCY_REQUEST_STATES }).notNull(),
    ...WINDOW_COLUMNS,
    decideBy: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.memberId, table.sequence),
    uniqueIndex('one_open_request_per_member')
      .on(table.memberId)
      .where(sql`state = 'open'`),
    ...createWindowIndexes(table),
  ]
);

/** A row exists once the owner allows the successor to claim ownership. */
export const ownershipTransfers = pgTable(
  'ownership_transfers',
  {
    ...SUCCESSOR_COLUMNS,
    recordId: uuid()
      .notNull()
      .references(() => careRecords.id, { onDelete: 'cascade' }),
    state: text({ enum: OWNERSHIP_TRANSFER_STATES }).notNull(),
    ...WINDOW_COLUMNS,
  },
  (table) => [
    unique().on(table.memberId),
    index().on(table.recordId),
    uniqueIndex('one_claim_per_record')
      .on(table.recordId)
      .where(sql`state = 'claimed'`),
    ...createWindowIndexes(table),
  ]
);

export const checkIns = pgTable(
  'check_ins',
  {
    ownerId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastAt: timestampColumn().notNull(),
    /** The earliest deadline of the owner's check-in rules, or `null` when none can release. */
    nextDueAt: timestampColumn(),
    /** The number of days on which the check-in has been overdue. */
    missedCount: integer().notNull().default(0),
    pausedUntil: timestampColumn(),
    nextReminderAt: timestampColumn(),
  },
  (table) => [index().on(table.nextReminderAt)]
);

/** One row per role, shared by every process of that role. */
export const heartbeats = pgTable('heartbeats', {
  processRole: text({ enum: ['api', 'worker'] }).primaryKey(),
  lastAt: timestampColumn().notNull(),
  /** The end of the role's latest outage. */
  recoveredAt: timestampColumn(),
});

export type RuleRow = typeof handoffRules.$inferSelect;
export type WindowTable =
  typeof handoffRules | typeof emergencyRequests | typeof ownershipTransfers;
