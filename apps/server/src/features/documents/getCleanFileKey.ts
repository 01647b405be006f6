import type { DocumentVariant } from '@kinrelay/shared/documents/documentSchemas';
import { ConflictError, NotFoundError } from '../../http/errors';
import type { DocumentRow } from './tables';

const COLUMN_BY_VARIANT = {
  file: 'fileKey',
  preview: 'previewFileKey',
  thumbnail: 'thumbnailFileKey',
} as const;

/** Throws unless the document has passed its scan and has `variant`. */
export function getCleanFileKey(document: DocumentRow, variant: DocumentVariant): string {
  if (document.scanState === 'pending') {
    throw new ConflictError(
      'document_not_scanned',
      `documentId ${document.id} has scanState "pending"`
    );
  }
  const fileKey = document[COLUMN_BY_VARIANT[variant]];
  if (!fileKey) {
    throw new NotFoundError(
      document.rejectionReason ?? 'not_found',
      `documentId ${document.id} has no variant "${variant}"`
    );
  }
  return fileKey;
}
