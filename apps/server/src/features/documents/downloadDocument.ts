import type { DocumentVariant } from '@kinrelay/shared/documents/documentSchemas';
import { splitFileName } from '@kinrelay/shared/documents/fileNames';
import { canReadWholeRecord } from '@kinrelay/shared/members/permissions';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import type { Attachment } from '../../http/sendAttachment';
import { auditRecordRead } from '../audit/auditRecordRead';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { assertCanReadDocument } from './documentAccess';
import { getDocument } from './documentQueries';
import { getCleanFileKey } from './getCleanFileKey';
import { openStoredFile } from './storedFiles';

interface Download extends Attachment {
  sizeBytes: number;
}

/** Audits every variant but the thumbnail, which lists load without the user asking. */
export async function downloadDocument(
  dependencies: Dependencies,
  access: RecordAccess,
  documentId: string,
  requestedVariant: DocumentVariant
): Promise<Download> {
  const document = await getDocument(dependencies.database, documentId);
  assertCanReadDocument(access, document);
  // The original photo can hold the coordinates of the family's home.
  const isOriginalWithheld = document.isPhoto && !canReadWholeRecord(access.permissions);
  const variant = requestedVariant === 'file' && isOriginalWithheld ? 'preview' : requestedVariant;
  const fileKey = getCleanFileKey(document, variant);
  const { title, fileName } = dependencies.keyRing.decrypt(document);

  if (variant !== 'thumbnail') {
    await runInTransaction(dependencies, (context) =>
      auditRecordRead(context, access, {
        action: 'document.downloaded',
        target: documentId,
        targetLabel: title,
        verbPhrase: 'opened a document in',
      })
    );
  }
  const { stream, sizeBytes } = await openStoredFile(dependencies, fileKey);
  const fileType =
    variant === 'file'
      ? { fileName, mime: document.mime }
      : { fileName: `${splitFileName(fileName).baseName}.jpg`, mime: 'image/jpeg' };
  return { ...fileType, content: stream, sizeBytes };
}
