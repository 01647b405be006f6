import { canReadDocument, canWriteDocument } from '@kinrelay/shared/documents/documentPermissions';
import type { VaultDocument } from '@kinrelay/shared/documents/documentSchemas';
import { and, desc, eq, isNotNull, ne, not, or, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { QueryContext } from '../../database/runInTransaction';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { documents } from './tables';

const getDocumentsQuery = definePreparedQuery((database) =>
  database
    .select({
      id: documents.id,
      content: documents.content,
      category: documents.category,
      sectionKey: documents.sectionKey,
      expiresOn: documents.expiresOn,
      isPhoto: documents.isPhoto,
      sizeBytes: documents.sizeBytes,
      mime: documents.mime,
      scanState: documents.scanState,
      rejectionReason: documents.rejectionReason,
      hasPreview: isNotNull(documents.previewFileKey).mapWith(Boolean),
      createdAt: documents.createdAt,
    })
    .from(documents)
    .where(
      and(
        eq(documents.recordId, sql.placeholder('recordId')),
        or(not(documents.isPhoto), ne(documents.scanState, 'clean'))
      )
    )
    .orderBy(desc(documents.position))
    .prepare('select_documents')
);

/** Lists newest first. A rejected document is listed only for those who could replace it. */
export async function listDocuments(
  { database, keyRing }: QueryContext,
  { recordId, permissions }: RecordAccess
): Promise<VaultDocument[]> {
  const rows = await getDocumentsQuery(database).execute({ recordId });
  return rows
    .filter((row) =>
      row.scanState === 'rejected'
        ? canWriteDocument(permissions, row)
        : canReadDocument(permissions, row)
    )
    .map(({ content, createdAt, ...columns }) => ({
      ...columns,
      ...keyRing.decrypt({ id: columns.id, content }),
      createdAt: createdAt.toISOString(),
    }));
}
