import type { CreateRecordRequest } from '@kinrelay/shared/records/recordSchemas';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { ConflictError, PaymentRequiredError } from '../../http/errors';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import type { Caller } from '../auth/authenticateSession';
import { lockSubscription } from '../billing/lockSubscription';
import { careRecords } from './tables';

/** Creates a record within the plan's limit. Repeating the request with the same `id` is a no-op. */
export async function createRecord(
  dependencies: Dependencies,
  caller: Caller,
  { id, name, timeZone }: CreateRecordRequest
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const { database, keyRing, now } = context;
    const ownerId = caller.userId;
    const { limits, isLapsed } = await lockSubscription(context, ownerId);
    const ownedRecords = await database
      .select({ id: careRecords.id })
      .from(careRecords)
      .where(eq(careRecords.ownerId, ownerId));
    if (ownedRecords.some((record) => record.id === id)) {
      return;
    }
    if (isLapsed) {
      throw new PaymentRequiredError('plan_lapsed', `The plan of ownerId ${ownerId} has lapsed`, {
        isOwner: true,
      });
    }
    if (ownedRecords.length >= limits.recordCount) {
      throw new PaymentRequiredError(
        'record_limit_reached',
        `recordCount ${ownedRecords.length} has reached the limit ${limits.recordCount}`,
        { isOwner: true }
      );
    }

    const { rowCount } = await database
      .insert(careRecords)
      .values({
        id,
        ownerId,
        content: keyRing.encrypt(id, { name, timeZone }),
        createdAt: now,
        updatedAt: now,
        updatedBy: ownerId,
      })
      .onConflictDoNothing();
    if (rowCount === 0) {
      throw new ConflictError('id_already_used', `id ${id} belongs to another record`);
    }
    await insertAuditEvent(context, {
      recordId: id,
      actor: caller,
      action: 'record.created',
      target: id,
    });
    context.pushEvents.push({ type: 'record_changed', recordId: id });
  });
}
