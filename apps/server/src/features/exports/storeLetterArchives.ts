import { formatDate, getCalendarDate } from '@kinrelay/shared/common/dates';
import { createReaderPermissions } from '@kinrelay/shared/exports/selectGrantContent';
import { RECORD_SCOPES } from '@kinrelay/shared/records/scopes';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { storeGeneratedDocument } from '../documents/storeGeneratedDocument';
import { renderLetterPdf } from './renderPdfs';
import { letterArchives } from './tables';

const WHOLE_RECORD_PERMISSIONS = createReaderPermissions(
  RECORD_SCOPES.map((scope) => `${scope}:read` as const)
);

async function storeLetterArchive(
  dependencies: Dependencies,
  archive: typeof letterArchives.$inferSelect
): Promise<void> {
  const { id, recordId, createdAt } = archive;
  const record = dependencies.keyRing.decrypt(archive);
  const source = { ...record, permissions: WHOLE_RECORD_PERMISSIONS, documents: [] };
  await storeGeneratedDocument(dependencies, {
    id,
    recordId,
    title: `Letter of intent as of ${formatDate(getCalendarDate(createdAt, record.timeZone))}`,
    category: 'other',
    content: await renderLetterPdf(dependencies, source, createdAt),
  });
  await dependencies.database.delete(letterArchives).where(eq(letterArchives.id, id));
}

/** Takes no lock: the document has the archive's id, so a second worker or a retry adds nothing. */
export async function storeLetterArchives(dependencies: Dependencies): Promise<void> {
  for (const archive of await dependencies.database.select().from(letterArchives)) {
    try {
      await storeLetterArchive(dependencies, archive);
    } catch (error) {
      dependencies.logger.error({ err: error, archiveId: archive.id }, 'Letter archive failed');
    }
  }
}
