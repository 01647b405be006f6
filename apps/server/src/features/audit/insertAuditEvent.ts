import { randomUUID } from 'node:crypto';
import { getAuditKind, type AuditAction } from '@kinrelay/shared/audit/auditActions';
import { sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { TransactionContext } from '../../database/runInTransaction';
import type { Caller } from '../auth/authenticateSession';
import { auditEvents } from './tables';

export interface AuditEventInput {
  recordId: string;
  /** `null` for a job. */
  actor: Caller | null;
  action: AuditAction;
  /** The id or scope that the action concerns. Stored unencrypted. */
  target: string;
  /** The name of `target` in the audit sentence. Stored encrypted. */
  targetLabel?: string;
}

const getEventInsert = definePreparedQuery((database) =>
  database
    .insert(auditEvents)
    .values({
      id: sql.placeholder('id'),
      recordId: sql.placeholder('recordId'),
      actorId: sql.placeholder('actorId'),
      action: sql.placeholder('action'),
      kind: sql.placeholder('kind'),
      target: sql.placeholder('target'),
      at: sql.placeholder('at'),
      ip: sql.placeholder('ip'),
      content: sql.placeholder('content'),
    })
    .prepare('insert_audit_event')
);

export async function insertAuditEvent(
  { database, keyRing, now }: TransactionContext,
  { recordId, actor, action, target, targetLabel = '' }: AuditEventInput
): Promise<void> {
  const id = randomUUID();
  await getEventInsert(database).execute({
    id,
    recordId,
    actorId: actor?.userId ?? null,
    action,
    kind: getAuditKind(action),
    target,
    at: now,
    ip: actor?.ip ?? null,
    content: keyRing.encrypt(id, { actorName: actor?.displayName ?? 'Kinrelay', targetLabel }),
  });
}
