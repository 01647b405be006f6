import type { TransactionContext } from '../../database/runInTransaction';
import { insertAuditEvent, type AuditEventInput } from '../audit/insertAuditEvent';
import { enqueueNotification, type NotificationInput } from '../notifications/enqueueNotification';
import type { LockedMember } from './memberQueries';

type CircleNotification = Pick<NotificationInput, 'kind' | 'title' | 'paragraphs'> &
  Partial<Pick<NotificationInput, 'category' | 'linkPath'>>;

export async function auditMemberEvent(
  context: TransactionContext,
  { id, recordId, name }: LockedMember,
  event: Pick<AuditEventInput, 'actor' | 'action' | 'targetLabel'>
): Promise<void> {
  await insertAuditEvent(context, { recordId, target: id, targetLabel: name, ...event });
}

export async function notifyOwner(
  context: TransactionContext,
  { record }: LockedMember,
  notification: CircleNotification
): Promise<void> {
  await enqueueNotification(context, {
    recipient: { userId: record.ownerId },
    recordId: record.id,
    category: 'circle',
    linkPath: `records/${record.id}/circle`,
    ...notification,
  });
}

export async function notifyMember(
  context: TransactionContext,
  { recordId, userId, email }: LockedMember,
  notification: CircleNotification
): Promise<void> {
  await enqueueNotification(context, {
    recipient: userId ? { userId } : { email },
    recordId,
    category: 'circle',
    linkPath: 'home',
    ...notification,
  });
}
