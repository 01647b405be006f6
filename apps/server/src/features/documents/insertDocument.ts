import type { UploadMetadata } from '@kinrelay/shared/documents/documentSchemas';
import type { TransactionContext } from '../../database/runInTransaction';
import { ConflictError } from '../../http/errors';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import type { Caller } from '../auth/authenticateSession';
import { syncDocumentReminder } from '../reminders/syncLinkedReminders';
import { attachStoredFile, type StoredFile } from './storedFiles';
import { documents } from './tables';

interface NewDocument extends UploadMetadata {
  file: StoredFile;
  mime: string;
  scanState: 'pending' | 'clean';
  /** `null` for a document that the server generated. */
  uploader: Caller | null;
}

export async function insertDocument(
  context: TransactionContext,
  { title, fileName, file, uploader, ...columns }: NewDocument
): Promise<void> {
  const { database, keyRing, now } = context;
  const { id, recordId } = columns;
  const { rowCount } = await database
    .insert(documents)
    .values({
      ...columns,
      ...file,
      content: keyRing.encrypt(id, { title, fileName }),
      uploadedBy: uploader?.userId,
      nextScanAt: now,
      createdAt: now,
    })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new ConflictError('id_already_used', `id ${id} belongs to another document`);
  }
  await attachStoredFile(context, file, id);
  await syncDocumentReminder(context, id);
  await insertAuditEvent(context, {
    recordId,
    actor: uploader,
    action: 'document.uploaded',
    target: id,
    targetLabel: title,
  });
}
