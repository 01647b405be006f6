import { addMilliseconds, HOUR_MS } from '@kinrelay/shared/common/dates';
import { and, eq, type SQL } from 'drizzle-orm';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { auditRecordRead } from '../audit/auditRecordRead';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { recordCopies } from './tables';

const REFRESH_AUDIT_INTERVAL_MS = HOUR_MS;

interface SnapshotRead {
  permissionsHash: string;
  /** The request named a copy that was made under the same permissions. */
  hasCachedCopy: boolean;
}

/** SQL condition on `record_copies`. */
export function isCopyOf(recordId: string, userId: string): SQL | undefined {
  return and(eq(recordCopies.recordId, recordId), eq(recordCopies.userId, userId));
}

/**
 * Audits a snapshot that is sent to a member. A new copy is a view. A phone also refreshes its copy
 * after every edit by anyone, so refreshes are audited once an hour.
 */
export function auditSnapshotRead(
  dependencies: Dependencies,
  access: RecordAccess,
  { permissionsHash, hasCachedCopy }: SnapshotRead
): Promise<void> {
  const { recordId, caller } = access;
  return runInTransaction(dependencies, async (context) => {
    const { database, now } = context;
    const isCallerCopy = isCopyOf(recordId, caller.userId);
    const [copy] = await database.select().from(recordCopies).where(isCallerCopy);

    if (!hasCachedCopy || copy?.permissionsHash !== permissionsHash) {
      await auditRecordRead(context, access, {
        action: 'record.viewed',
        target: recordId,
        verbPhrase: 'viewed',
      });
      const values = { permissionsHash, downloadedAt: now, syncedAt: now };
      await database
        .insert(recordCopies)
        .values({ recordId, userId: caller.userId, ...values })
        .onConflictDoUpdate({ target: [recordCopies.recordId, recordCopies.userId], set: values });
    } else if (now >= addMilliseconds(copy.syncedAt, REFRESH_AUDIT_INTERVAL_MS)) {
      await auditRecordRead(context, access, {
        action: 'record.synced',
        target: recordId,
        verbPhrase: 'received the latest changes to',
      });
      await database.update(recordCopies).set({ syncedAt: now }).where(isCallerCopy);
    }
  });
}
