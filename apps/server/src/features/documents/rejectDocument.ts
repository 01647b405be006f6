import { getErrorCodeMessage } from '@kinrelay/shared/common/errorMessages';
import type { RejectionReason } from '@kinrelay/shared/documents/documentSchemas';
import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getRecordHeader } from '../records/getRecordHeader';
import { markRecordChanged } from '../records/markRecordChanged';
import { syncDocumentReminder } from '../reminders/syncLinkedReminders';
import { documents, storedFiles, type DocumentRow } from './tables';

/** Orphans the file, which a job deletes, and keeps the row so that the uploader sees why. */
export async function rejectDocument(
  dependencies: Dependencies,
  document: DocumentRow,
  rejectionReason: RejectionReason
): Promise<void> {
  const { id, recordId, uploadedBy } = document;
  await runInTransaction(dependencies, async (context) => {
    const { database, keyRing } = context;
    await markRecordChanged(context, recordId);
    const { rowCount } = await database
      .update(documents)
      .set({ scanState: 'rejected', rejectionReason, fileKey: null, expiresOn: null })
      .where(and(eq(documents.id, id), eq(documents.scanState, 'pending')));
    if (rowCount === 0) {
      return;
    }
    await database
      .update(storedFiles)
      .set({ documentId: null })
      .where(eq(storedFiles.documentId, id));
    await syncDocumentReminder(context, id);

    await insertAuditEvent(context, {
      recordId,
      actor: null,
      action: 'document.rejected',
      target: id,
      targetLabel: keyRing.decrypt(document).title,
    });
    if (uploadedBy) {
      const { name } = await getRecordHeader(context, recordId);
      await enqueueNotification(context, {
        recipient: { userId: uploadedBy },
        recordId,
        category: 'document',
        kind: 'document_rejected',
        title: `A file could not be added to ${name}’s record`,
        paragraphs: [getErrorCodeMessage(rejectionReason)],
        linkPath: `records/${recordId}/${document.isPhoto ? 'parts/identity' : 'vault'}`,
      });
    }
  });
}
