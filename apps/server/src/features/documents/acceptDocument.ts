import { and, eq, lt } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { markRecordChanged } from '../records/markRecordChanged';
import { careRecords } from '../records/tables';
import { deleteDocumentRows } from './deleteDocument';
import { attachStoredFile, type StoredFile } from './storedFiles';
import { documents, type DocumentRow } from './tables';

async function replaceRecordPhoto(context: TransactionContext, photo: DocumentRow): Promise<void> {
  await context.database
    .update(careRecords)
    .set({ photoDocId: photo.id })
    .where(eq(careRecords.id, photo.recordId));
  await deleteDocumentRows(context, photo.recordId, [
    eq(documents.isPhoto, true),
    lt(documents.position, photo.position),
  ]);
}

/** Marks a pending document clean. Does nothing when it was deleted or decided during the scan. */
export async function acceptDocument(
  dependencies: Dependencies,
  document: DocumentRow,
  variants?: { preview: StoredFile; thumbnail: StoredFile }
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    await markRecordChanged(context, document.recordId);
    const { rowCount } = await context.database
      .update(documents)
      .set({
        scanState: 'clean',
        previewFileKey: variants?.preview.fileKey,
        thumbnailFileKey: variants?.thumbnail.fileKey,
      })
      .where(and(eq(documents.id, document.id), eq(documents.scanState, 'pending')));
    if (rowCount === 0) {
      return;
    }
    if (variants) {
      await attachStoredFile(context, variants.preview, document.id);
      await attachStoredFile(context, variants.thumbnail, document.id);
    }
    if (document.isPhoto) {
      await replaceRecordPhoto(context, document);
    }
  });
}
