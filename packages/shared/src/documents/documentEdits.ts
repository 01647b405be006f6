import type { EditRequest } from '../sync/editRequest';
import type { UpdateDocumentRequest, VaultDocument } from './documentSchemas';

export type DocumentEdit =
  | ({ type: 'updateDocument'; documentId: string } & UpdateDocumentRequest)
  | { type: 'deleteDocument'; documentId: string };

export function applyDocumentEdits(
  documents: VaultDocument[],
  edits: DocumentEdit[]
): VaultDocument[] {
  if (edits.length === 0) {
    return documents;
  }
  const documentById = new Map(documents.map((document) => [document.id, document]));
  for (const edit of edits) {
    const document = documentById.get(edit.documentId);
    if (edit.type === 'deleteDocument') {
      documentById.delete(edit.documentId);
    } else if (document) {
      documentById.set(document.id, { ...document, ...edit.fields });
    }
  }
  return [...documentById.values()];
}

export function getDocumentEditRequest(_recordId: string, edit: DocumentEdit): EditRequest {
  const url = `/documents/${edit.documentId}`;
  return edit.type === 'deleteDocument'
    ? { method: 'DELETE', url }
    : { method: 'PATCH', url, data: { fields: edit.fields, baseFields: edit.baseFields } };
}

/** Returns the sentence that the sync screen shows, including any text that the user typed. */
export function describeDocumentEdit(edit: DocumentEdit, documents: VaultDocument[]): string {
  const document = documents.find(({ id }) => id === edit.documentId);
  const name = document ? `“${document.title}”` : 'a file';
  if (edit.type === 'deleteDocument') {
    return `Delete ${name}`;
  }
  return edit.fields.title
    ? `Rename “${edit.baseFields.title}” to “${edit.fields.title}”`
    : `Change the details of ${name}`;
}
