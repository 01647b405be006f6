import type { TransactionContext } from '../../database/runInTransaction';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getRecordHeader } from '../records/getRecordHeader';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { insertAuditEvent, type AuditEventInput } from './insertAuditEvent';

interface RecordRead extends Pick<AuditEventInput, 'action' | 'target' | 'targetLabel'> {
  /** Completes "<reader> … <name>’s record" with no health detail, for example "opened a document in". */
  verbPhrase: string;
}

/** Audits a view or download, and notifies the owner when the reader is someone else. */
export async function auditRecordRead(
  context: TransactionContext,
  { recordId, ownerId, caller }: Pick<RecordAccess, 'recordId' | 'ownerId' | 'caller'>,
  { verbPhrase, ...event }: RecordRead
): Promise<void> {
  await insertAuditEvent(context, { ...event, recordId, actor: caller });
  if (caller.userId === ownerId) {
    return;
  }
  const { name } = await getRecordHeader(context, recordId);
  await enqueueNotification(context, {
    recipient: { userId: ownerId },
    recordId,
    category: 'access',
    kind: 'record_read',
    title: `${caller.displayName} ${verbPhrase} ${name}’s record`,
    paragraphs: ['There is nothing you need to do. The activity log lists every view.'],
    linkPath: `records/${recordId}/activity`,
    digestKey: `${recordId}:${caller.userId}`,
  });
}
