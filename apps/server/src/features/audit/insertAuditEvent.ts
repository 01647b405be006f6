import { randomUUID } from 'node:crypto';
import { getAuditKind, type AuditAction } from '@kinrelay/shared/audit/auditActions';
import { buildInsert, executeWrites, type Write } from '../../database/executeWrites';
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

export function buildAuditEventInsert(
  { keyRing, now }: TransactionContext,
  { recordId, actor, action, target, targetLabel = '' }: AuditEventInput
): Write {
  const id = randomUUID();
  return buildInsert(auditEvents, {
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

export function insertAuditEvent(
  context: TransactionContext,
  input: AuditEventInput
): Promise<void> {
  return executeWrites(context.database, [buildAuditEventInsert(context, input)]);
}
