import { canReadDocument, canWriteDocument } from '@kinrelay/shared/documents/documentPermissions';
import type { VaultDocument } from '@kinrelay/shared/documents/documentSchemas';
import { and, desc, eq, isNotNull, ne, not, or, sql } from 'drizzle-orm';
import {
  buildJsonObject,
  mergeDecryptedContent,
  selectJsonRows,
  type RowsOf,
} from '../../database/jsonRows';
import type { KeyRing } from '../../services/encryption/KeyRing';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { documents } from './tables';

export const DOCUMENT_ROWS = selectJsonRows({
  columns: {
    content: documents.content,
    columns: buildJsonObject({
      id: documents.id,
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
    }),
  },
  orderBy: [desc(documents.position)],
  addSource: (select) =>
    select
      .from(documents)
      .where(
        and(
          eq(documents.recordId, sql.placeholder('recordId')),
          or(not(documents.isPhoto), ne(documents.scanState, 'clean'))
        )
      ),
});

/** Lists newest first. A rejected document is listed only for those who could replace it. */
export function listDocuments(
  keyRing: KeyRing,
  { permissions }: RecordAccess,
  rows: RowsOf<typeof DOCUMENT_ROWS>
): VaultDocument[] {
  return rows
    .filter(({ columns }) =>
      columns.scanState === 'rejected'
        ? canWriteDocument(permissions, columns)
        : canReadDocument(permissions, columns)
    )
    .map((row) => mergeDecryptedContent(keyRing, row));
}
