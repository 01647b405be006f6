import type {
  ShiftNote,
  StaffPlanAssignment,
  StaffPlanFields,
} from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import { bigint, index, integer, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { encryptedColumn, timestampColumn } from '../../database/columns';
import { members } from '../members/tables';
import { careRecords } from '../records/tables';

export const staffPlans = pgTable(
  'staff_plans',
  {
    id: uuid().primaryKey(),
    recordId: uuid()
      .notNull()
      .references(() => careRecords.id, { onDelete: 'cascade' }),
    content: encryptedColumn<StaffPlanFields>().notNull(),
    version: integer().notNull().default(1),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.recordId)]
);

export const staffPlanAssignments = pgTable(
  'staff_plan_assignments',
  {
    id: uuid().primaryKey(),
    planId: uuid()
      .notNull()
      .references(() => staffPlans.id, { onDelete: 'cascade' }),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    content: encryptedColumn<Pick<StaffPlanAssignment, 'acknowledgement'>>().notNull(),
    /** The record's revision at the latest comparison. `null` while the worker has been asked to read. */
    checkedRevision: integer(),
  },
  (table) => [unique().on(table.planId, table.memberId), index().on(table.memberId)]
);

export const shiftNotes = pgTable(
  'shift_notes',
  {
    id: uuid().primaryKey(),
    planId: uuid()
      .notNull()
      .references(() => staffPlans.id, { onDelete: 'cascade' }),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    content: encryptedColumn<Pick<ShiftNote, 'text' | 'authorName'>>().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.planId, table.sequence)]
);
