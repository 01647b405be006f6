import {
  canReadDocument,
  canWriteDocument,
  type DocumentClassification,
} from '@kinrelay/shared/documents/documentPermissions';
import { ForbiddenError } from '../../http/errors';
import type { RecordAccess } from '../records/resolveRecordAccess';

export function assertCanReadDocument(
  { permissions }: RecordAccess,
  document: DocumentClassification
): void {
  if (!canReadDocument(permissions, document)) {
    throw new ForbiddenError(
      'access_denied',
      'The caller may not read this category or sectionKey'
    );
  }
}

export function assertCanWriteDocument(
  { permissions }: RecordAccess,
  document: DocumentClassification
): void {
  if (!canWriteDocument(permissions, document)) {
    throw new ForbiddenError(
      'access_denied',
      'The caller may not write this category or sectionKey'
    );
  }
}
