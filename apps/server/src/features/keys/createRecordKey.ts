import type { CreateRecordKeyRequest } from '@kinrelay/shared/keys/keySchemas';
import { and, eq, isNotNull } from 'drizzle-orm';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { ConflictError } from '../../http/errors';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import { markRecordChanged } from '../records/markRecordChanged';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { assertCurrentPublicKey } from './assertCurrentPublicKey';
import { listEntitledUsers } from './listEntitledUsers';
import { recordKeys, wrappedKeys } from './tables';
import { upsertWrappedKey } from './wrappedKeyQueries';

/**
 * Stores the first record key, or the next version for an owner who has no copy. Of two phones
 * that send the same `keyVersion`, the second gets `record_key_exists` and adopts the first's key.
 */
export async function createRecordKey(
  dependencies: Dependencies,
  { recordId, caller }: RecordAccess,
  { keyVersion, publicKey, wrappedKey }: CreateRecordKeyRequest
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const { database, now } = context;
    await markRecordChanged(context, recordId);
    const entitledUsers = await listEntitledUsers(context, recordId, now);
    const owner = entitledUsers.find(({ userId }) => userId === caller.userId);
    if (!owner || owner.wrappedKey || keyVersion !== owner.keyVersion + 1) {
      throw new ConflictError(
        'record_key_exists',
        `keyVersion ${keyVersion} is not the next version, or the owner holds the current key`
      );
    }
    assertCurrentPublicKey(owner, publicKey);

    await database
      .insert(recordKeys)
      .values({ recordId, keyVersion })
      .onConflictDoUpdate({ target: recordKeys.recordId, set: { keyVersion } });
    await database
      .delete(wrappedKeys)
      .where(and(eq(wrappedKeys.recordId, recordId), isNotNull(wrappedKeys.wrappedKey)));
    await upsertWrappedKey(context, { recordId, userId: caller.userId, wrappedKey });
    await insertAuditEvent(context, {
      recordId,
      actor: caller,
      action: keyVersion === 1 ? 'record_key.created' : 'record_key.replaced',
      target: recordId,
    });
  });
}
