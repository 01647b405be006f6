import { and, eq, type SQL } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { careRecords } from '../records/tables';
import { assertCanWriteDocument } from './documentAccess';
import { findDocument } from './documentQueries';
import { deletedDocuments, documents } from './tables';

/** Replaces the record's matching rows with tombstones. A job then deletes their files. */
export async function deleteDocumentRows(
  { database }: TransactionContext,
  recordId: string,
  conditions: SQL[]
): Promise<void> {
  const deletedRows = await database
    .delete(documents)
    .where(and(eq(documents.recordId, recordId), ...conditions))
    .returning({ id: documents.id, recordId: documents.recordId });
  if (deletedRows.length > 0) {
    await database.insert(deletedDocuments).values(deletedRows);
  }
}

/** Succeeds on a lapsed plan, and when the document is already deleted. */
export async function deleteDocument(
  context: TransactionContext,
  access: RecordAccess,
  documentId: string
): Promise<void> {
  const { database, keyRing } = context;
  const { recordId } = access;
  const document = await findDocument(database, documentId);
  if (!document) {
    return;
  }
  assertCanWriteDocument(access, document);

  await deleteDocumentRows(context, recordId, [eq(documents.id, documentId)]);
  await database
    .update(careRecords)
    .set({ photoDocId: null })
    .where(and(eq(careRecords.id, recordId), eq(careRecords.photoDocId, documentId)));
  await insertAuditEvent(context, {
    recordId,
    actor: access.caller,
    action: 'document.deleted',
    target: documentId,
    targetLabel: keyRing.decrypt(document).title,
  });
}
