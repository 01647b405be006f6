import type { RecordScope } from '@kinrelay/shared/records/scopes';
import type { TransactionContext } from '../../database/runInTransaction';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getRecordHeader } from './getRecordHeader';
import type { RecordAccess } from './resolveRecordAccess';

export type Editor = Pick<RecordAccess, 'recordId' | 'ownerId' | 'caller'>;

/** A notice can appear on a lock screen, so these names disclose no condition. */
const NOTIFIED_SCOPE_NAMES: Partial<Record<RecordScope, string>> = {
  allergies: 'allergy list',
  medications: 'medication list',
  protocols: 'emergency plans',
};

export async function notifyOwnerOfEdit(
  context: TransactionContext,
  { recordId, ownerId, caller }: Editor,
  scope: RecordScope
): Promise<void> {
  const scopeName = NOTIFIED_SCOPE_NAMES[scope];
  if (!scopeName || caller.userId === ownerId) {
    return;
  }
  const { name } = await getRecordHeader(context, recordId);
  await enqueueNotification(context, {
    recipient: { userId: ownerId },
    recordId,
    category: 'change',
    kind: 'record_edited',
    title: `${caller.displayName} changed ${name}’s ${scopeName}`,
    paragraphs: ['The history shows what changed, and lets you restore what was there before.'],
    linkPath: `records/${recordId}/history/${scope}`,
    digestKey: `${recordId}:${caller.userId}:${scope}`,
  });
}
