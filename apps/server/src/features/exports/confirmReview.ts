import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import { markRecordChanged } from '../records/markRecordChanged';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { careRecords } from '../records/tables';

export async function confirmReview(
  dependencies: Dependencies,
  { recordId, caller }: RecordAccess
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    await markRecordChanged(context, recordId);
    await context.database
      .update(careRecords)
      .set({ reviewedAt: context.now })
      .where(eq(careRecords.id, recordId));
    await insertAuditEvent(context, {
      recordId,
      actor: caller,
      action: 'record.reviewed',
      target: recordId,
    });
  });
}
