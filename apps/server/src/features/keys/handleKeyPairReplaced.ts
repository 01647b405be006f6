import type { TransactionContext } from '../../database/runInTransaction';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import type { Caller } from '../auth/authenticateSession';
import { isMemberReleased } from '../handoff/isMemberReleased';
import { listActiveMemberUsers } from '../members/listActiveMemberUsers';
import { listUserRecordIds } from '../members/memberQueries';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getRecordHeader } from '../records/getRecordHeader';
import { markRecordChanged } from '../records/markRecordChanged';
import { listEntitledUsers } from './listEntitledUsers';
import { upsertWrappedKey } from './wrappedKeyQueries';

/** Asks the holders who may deliver the key: the owner and released successors. */
async function requestKeyConfirmation(
  context: TransactionContext,
  recordId: string,
  caller: Caller
): Promise<void> {
  const entitledUsers = await listEntitledUsers(context, recordId, context.now);
  if (!entitledUsers.some(({ userId }) => userId === caller.userId)) {
    return;
  }
  const { name, ownerId } = await getRecordHeader(context, recordId);
  const releasedSuccessors = await listActiveMemberUsers(context, recordId, isMemberReleased());
  const confirmerIds = [ownerId, ...releasedSuccessors.map(({ id }) => id)];

  for (const { userId, wrappedKey } of entitledUsers) {
    if (wrappedKey && confirmerIds.includes(userId)) {
      await enqueueNotification(context, {
        recipient: { userId },
        recordId,
        category: 'security',
        kind: 'key_confirmation_requested',
        title: `${caller.displayName} needs the key to ${name}’s record again`,
        paragraphs: [
          `${caller.displayName} replaced a lost personal key and cannot open protected numbers until you confirm.`,
          'Call them to check that it was really them. Then open the record and share the key.',
        ],
        linkPath: `records/${recordId}`,
      });
    }
  }
}

/** Called in the transaction that changes `users.publicKey`. It deletes no field ciphertext. */
export async function handleKeyPairReplaced(
  context: TransactionContext,
  caller: Caller
): Promise<void> {
  const { userId } = caller;
  for (const recordId of await listUserRecordIds(context, userId)) {
    await markRecordChanged(context, recordId);
    await upsertWrappedKey(context, { recordId, userId, wrappedKey: null });
    await insertAuditEvent(context, {
      recordId,
      actor: caller,
      action: 'key_pair.replaced',
      target: userId,
    });
    await requestKeyConfirmation(context, recordId, caller);
  }
}
