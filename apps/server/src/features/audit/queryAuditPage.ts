import { AUDIT_SENTENCES } from '@kinrelay/shared/audit/auditActions';
import type { AuditPage, AuditQuery } from '@kinrelay/shared/audit/auditSchemas';
import { and, desc, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import moment from 'moment-timezone';
import type { QueryContext } from '../../database/runInTransaction';
import { ValidationError } from '../../http/errors';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { auditEvents } from './tables';

function buildFilterCondition({
  actorId,
  kind,
  fromDate,
  toDate,
  timeZone,
}: AuditQuery): SQL | undefined {
  return and(
    actorId ? eq(auditEvents.actorId, actorId) : undefined,
    kind ? eq(auditEvents.kind, kind) : undefined,
    fromDate ? gte(auditEvents.at, moment.tz(fromDate, timeZone).toDate()) : undefined,
    toDate ? lte(auditEvents.at, moment.tz(toDate, timeZone).endOf('day').toDate()) : undefined
  );
}

/** `cursor` is the id of the previous page's last event. */
async function buildCursorCondition(
  { database }: QueryContext,
  recordId: string,
  cursor: string
): Promise<SQL> {
  const [event] = await database
    .select({ at: auditEvents.at, sequence: auditEvents.sequence })
    .from(auditEvents)
    .where(and(eq(auditEvents.id, cursor), eq(auditEvents.recordId, recordId)));
  if (!event) {
    throw new ValidationError('cursor', 'This page of the activity log does not exist.');
  }
  return sql`(${auditEvents.at}, ${auditEvents.sequence}) < (${event.at}, ${event.sequence})`;
}

/** Returns up to `pageSize` events, newest first. */
export async function queryAuditPage(
  context: QueryContext,
  { recordId, caller }: RecordAccess,
  query: AuditQuery,
  pageSize: number
): Promise<AuditPage> {
  const cursorCondition = query.cursor
    ? await buildCursorCondition(context, recordId, query.cursor)
    : undefined;
  const rows = await context.database
    .select()
    .from(auditEvents)
    .where(and(eq(auditEvents.recordId, recordId), buildFilterCondition(query), cursorCondition))
    .orderBy(desc(auditEvents.at), desc(auditEvents.sequence))
    .limit(pageSize + 1);

  const events = rows.slice(0, pageSize).map((row) => {
    const subjects = context.keyRing.decrypt(row);
    return {
      id: row.id,
      at: row.at.toISOString(),
      kind: row.kind,
      action: row.action,
      actorName: subjects.actorName,
      sentence: AUDIT_SENTENCES[row.action](subjects),
      ip: row.actorId === caller.userId ? row.ip : null,
    };
  });
  const lastEvent = events.at(-1);
  return { events, nextCursor: lastEvent && rows.length > pageSize ? lastEvent.id : null };
}
