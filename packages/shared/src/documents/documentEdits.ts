/* eslint-disable -- PLACEHOLDER */
import type { EditRequest } from '../sync/editRequest';
import type { VaultDocument } from './documentSchemas';

/** Every variant has `documentId`. */
export type DocumentEdit = { type: 'deleteDocument'; documentId: string };

export function applyDocumentEdits(
  documents: VaultDocument[],
  edits: DocumentEdit[]
): VaultDocument[] {
  return documents;
}

export function getDocumentEditRequest(recordId: string, edit: DocumentEdit): EditRequest {
  throw new Error('Not implemented');
}

/** Returns the sentence that the sync screen shows, including any text that the user typed. */
export function describeDocumentEdit(edit: DocumentEdit, documents: VaultDocument[]): string {
  return '';
}
