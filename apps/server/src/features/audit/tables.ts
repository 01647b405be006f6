import type { AuditAction } from '@kinrelay/shared/audit/auditActions';
import { AUDIT_KINDS } from '@kinrelay/shared/audit/auditSchemas';
import type { AuditSubjects } from '@kinrelay/shared/audit/auditTypes';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { encryptedColumn, timestampColumn } from '../../database/columns';
import { careRecords } from '../records/tables';

/** A trigger refuses UPDATE, and DELETE while the record exists. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: uuid().primaryKey(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    recordId: uuid()
      .notNull()
      .references(() => careRecords.id, { onDelete: 'cascade' }),
    /** `null` for a job. Not a foreign key, because the event outlives the actor's account. */
    actorId: uuid(),
    action: text().$type<AuditAction>().notNull(),
    /** Derived from `action`, and stored so that an index can serve the filter. */
    kind: text({ enum: AUDIT_KINDS }).notNull(),
    target: text().notNull(),
    at: timestampColumn().notNull(),
    ip: text(),
    content: encryptedColumn<AuditSubjects>().notNull(),
  },
  // One index per combination of filters, so that a page never reads rows that it does not return.
  ({ recordId, actorId, kind, at, sequence }) => [
    index().on(recordId, at, sequence),
    index().on(recordId, kind, at, sequence),
    index().on(recordId, actorId, at, sequence),
    index().on(recordId, actorId, kind, at, sequence),
  ]
);
