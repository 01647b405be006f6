import {
  documentFieldsSchema,
  type DocumentFields,
  type UpdateDocumentRequest,
} from '@kinrelay/shared/documents/documentSchemas';
import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { ConflictError } from '../../http/errors';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import { assertPlanActive, type RecordAccess } from '../records/resolveRecordAccess';
import { syncDocumentReminder } from '../reminders/syncLinkedReminders';
import { assertCanWriteDocument } from './documentAccess';
import { getDocument } from './documentQueries';
import { documents } from './tables';

function assertNoConflict(
  currentFields: DocumentFields,
  { fields, baseFields }: UpdateDocumentRequest
): void {
  for (const field of documentFieldsSchema.keyof().options) {
    const currentValue = currentFields[field];
    if (field in fields && currentValue !== baseFields[field] && currentValue !== fields[field]) {
      throw new ConflictError('document_changed', `${field} differs from baseFields.${field}`, {
        field,
        currentValue,
        requestedValue: fields[field],
      });
    }
  }
}

export async function updateDocument(
  context: TransactionContext,
  access: RecordAccess,
  documentId: string,
  request: UpdateDocumentRequest
): Promise<void> {
  const { database, keyRing } = context;
  const row = await getDocument(database, documentId);
  const document = { ...row, ...keyRing.decrypt(row) };
  const updatedDocument = { ...document, ...request.fields };
  assertCanWriteDocument(access, document);
  assertCanWriteDocument(access, updatedDocument);
  assertPlanActive(access);
  assertNoConflict(document, request);

  const { title, fileName, category, sectionKey, expiresOn } = updatedDocument;
  const content = keyRing.encrypt(documentId, { title, fileName });
  await database
    .update(documents)
    .set({ content, category, sectionKey, expiresOn })
    .where(eq(documents.id, documentId));
  await syncDocumentReminder(context, documentId);
  await insertAuditEvent(context, {
    recordId: access.recordId,
    actor: access.caller,
    action: 'document.updated',
    target: documentId,
    targetLabel: title,
  });
}
