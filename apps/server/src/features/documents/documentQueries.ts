import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { NotFoundError } from '../../http/errors';
import { deletedDocuments, documents, type DocumentRow } from './tables';

export async function findDocument(
  database: Queryable,
  documentId: string
): Promise<DocumentRow | undefined> {
  const [document] = await database.select().from(documents).where(eq(documents.id, documentId));
  return document;
}

export async function getDocument(database: Queryable, documentId: string): Promise<DocumentRow> {
  const document = await findDocument(database, documentId);
  if (!document) {
    throw new NotFoundError('document_not_found', `documentId ${documentId} was deleted`);
  }
  return document;
}

/** Also finds the record of a deleted document. */
export async function findDocumentRecordId(
  database: Queryable,
  documentId: string
): Promise<string | undefined> {
  const [row] = await database
    .select({ recordId: documents.recordId })
    .from(documents)
    .where(eq(documents.id, documentId))
    .unionAll(
      database
        .select({ recordId: deletedDocuments.recordId })
        .from(deletedDocuments)
        .where(eq(deletedDocuments.id, documentId))
    );
  return row?.recordId;
}
