import type { DocumentCategory } from '@kinrelay/shared/documents/documentSchemas';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { markRecordChanged } from '../records/markRecordChanged';
import { detectFileType } from './detectFileType';
import { findDocumentRecordId } from './documentQueries';
import { insertDocument } from './insertDocument';
import { withStoredFile } from './storedFiles';

interface GeneratedDocument {
  id: string;
  recordId: string;
  title: string;
  category: DocumentCategory;
  content: Buffer;
}

/** Stores a file that the server wrote, with no scan and no quota check. Idempotent by `id`. */
export async function storeGeneratedDocument(
  dependencies: Dependencies,
  { content, ...document }: GeneratedDocument
): Promise<void> {
  const fileType = await detectFileType(content, document.title);
  await withStoredFile(dependencies, [content], (file) =>
    runInTransaction(dependencies, async (context) => {
      await markRecordChanged(context, document.recordId);
      if (await findDocumentRecordId(context.database, document.id)) {
        return;
      }
      await insertDocument(context, {
        ...document,
        ...fileType,
        file,
        sectionKey: null,
        expiresOn: null,
        isPhoto: false,
        scanState: 'clean',
        uploader: null,
      });
    })
  );
}
