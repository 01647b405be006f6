import type { Readable } from 'node:stream';
import type { Dependencies } from '../../dependencies';
import { getDocument } from './documentQueries';
import { getCleanFileKey } from './getCleanFileKey';
import { openStoredFile } from './storedFiles';

/** Streams the decrypted original of a clean document. The caller checks access and audits. */
export async function openDocumentStream(
  dependencies: Dependencies,
  documentId: string
): Promise<Readable> {
  const document = await getDocument(dependencies.database, documentId);
  const { stream } = await openStoredFile(dependencies, getCleanFileKey(document, 'file'));
  return stream;
}
