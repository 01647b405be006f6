import type { DeliverRecordKeyRequest } from '@kinrelay/shared/keys/keySchemas';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { ConflictError, NotFoundError } from '../../http/errors';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import { assertCanReadWholeRecord } from '../members/assertCanReadWholeRecord';
import { markRecordChanged } from '../records/markRecordChanged';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { assertCurrentPublicKey } from './assertCurrentPublicKey';
import { listEntitledUsers } from './listEntitledUsers';
import { upsertWrappedKey } from './wrappedKeyQueries';

/** Stores the copy that a holder wrapped for `recipientId`. It never replaces an existing copy. */
export async function deliverRecordKey(
  dependencies: Dependencies,
  access: RecordAccess,
  recipientId: string,
  { keyVersion, publicKey, wrappedKey, isConfirmed }: DeliverRecordKeyRequest
): Promise<void> {
  assertCanReadWholeRecord(access);
  const { recordId, caller } = access;
  await runInTransaction(dependencies, async (context) => {
    await markRecordChanged(context, recordId);
    const entitledUsers = await listEntitledUsers(context, recordId, context.now);
    const holder = entitledUsers.find(({ userId }) => userId === caller.userId);
    if (!holder?.wrappedKey || holder.keyVersion !== keyVersion) {
      throw new ConflictError(
        'record_key_not_held',
        `The caller has no copy of keyVersion ${keyVersion}`
      );
    }
    const recipient = entitledUsers.find(({ userId }) => userId === recipientId);
    if (!recipient) {
      throw new NotFoundError(
        'key_recipient_not_found',
        `userId ${recipientId} is not entitled to the record key`
      );
    }
    if (recipient.wrappedKey) {
      return;
    }
    assertCurrentPublicKey(recipient, publicKey);
    if (recipient.needsConfirmation && !isConfirmed) {
      throw new ConflictError(
        'key_confirmation_required',
        `isConfirmed is false and userId ${recipientId} replaced their key pair`
      );
    }

    await upsertWrappedKey(context, { recordId, userId: recipientId, wrappedKey });
    await insertAuditEvent(context, {
      recordId,
      actor: caller,
      action: 'record_key.delivered',
      target: recipientId,
      targetLabel: recipient.displayName,
    });
  });
}
