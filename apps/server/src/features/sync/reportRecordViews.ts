import { formatZonedDateTime } from '@kinrelay/shared/common/dates';
import { VIEW_DURATION_MS, type RecordView } from '@kinrelay/shared/sync/syncSchemas';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { auditRecordRead } from '../audit/auditRecordRead';
import type { Caller } from '../auth/authenticateSession';
import { getRecordHeader } from '../records/getRecordHeader';
import { listRecords } from '../records/listRecords';
import { isCopyOf } from './auditSnapshotRead';
import { idempotencyKeys, recordCopies } from './tables';

async function auditRecordView(
  context: TransactionContext,
  caller: Caller,
  { id, recordId, ...view }: RecordView
): Promise<void> {
  const { database, now } = context;
  const [copy] = await database
    .select()
    .from(recordCopies)
    .where(isCopyOf(recordId, caller.userId));
  if (!copy) {
    return;
  }
  const { rowCount } = await database
    .insert(idempotencyKeys)
    .values({ recordId, key: id })
    .onConflictDoNothing();
  // The phone's clock may be ahead.
  const viewedAtMs = Math.min(Date.parse(view.viewedAt), now.getTime());
  const isPartOfDownload = Math.abs(viewedAtMs - copy.downloadedAt.getTime()) < VIEW_DURATION_MS;
  if (rowCount === 0 || isPartOfDownload) {
    return;
  }

  const { ownerId, timeZone } = await getRecordHeader(context, recordId);
  const isDelayed = now.getTime() - viewedAtMs >= VIEW_DURATION_MS;
  await auditRecordRead(
    context,
    { recordId, ownerId, caller },
    {
      action: isDelayed ? 'record.viewed_offline' : 'record.viewed',
      target: recordId,
      targetLabel: formatZonedDateTime(new Date(viewedAtMs), timeZone),
      verbPhrase: 'viewed',
    }
  );
}

/**
 * Audits views of the copies on the caller's phone, and ignores records of which the caller was
 * sent no copy. A member who lost access while offline can report one last time.
 */
export async function reportRecordViews(
  dependencies: Dependencies,
  caller: Caller,
  views: RecordView[]
): Promise<void> {
  const { records } = await listRecords(dependencies, caller);
  const endedRecordIds = new Set(views.map((view) => view.recordId));
  records.forEach((record) => endedRecordIds.delete(record.id));

  await runInTransaction(dependencies, async (context) => {
    for (const view of views) {
      await auditRecordView(context, caller, view);
    }
    for (const recordId of endedRecordIds) {
      await context.database.delete(recordCopies).where(isCopyOf(recordId, caller.userId));
    }
  });
}
