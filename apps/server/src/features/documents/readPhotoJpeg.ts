import { buffer } from 'node:stream/consumers';
import type { Dependencies } from '../../dependencies';
import { findDocument } from './documentQueries';
import { openStoredFile } from './storedFiles';

/**
 * Returns the square thumbnail of a clean image, or `null`. A storage failure also gives `null`,
 * so that it never stops an emergency sheet from printing. The caller checks access.
 */
export async function readPhotoJpeg(
  dependencies: Dependencies,
  documentId: string
): Promise<Buffer | null> {
  const document = await findDocument(dependencies.database, documentId);
  if (!document?.thumbnailFileKey) {
    return null;
  }
  try {
    const { stream } = await openStoredFile(dependencies, document.thumbnailFileKey);
    return await buffer(stream);
  } catch (error) {
    dependencies.logger.error({ err: error, documentId }, 'Photo could not be read');
    return null;
  }
}
