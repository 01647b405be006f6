import type { Readable } from 'node:stream';
import type { VaultDocument } from '@kinrelay/shared/documents/documentSchemas';
import { sanitizeFileName } from '@kinrelay/shared/documents/fileNames';
import { ARCHIVE_FORMAT_VERSION } from '@kinrelay/shared/settings/settingsSchemas';
import type { ShiftNote } from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import { ZipFile } from 'yazl';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { auditRecordRead } from '../audit/auditRecordRead';
import { getDocument } from '../documents/documentQueries';
import { openDocumentStream } from '../documents/openDocumentStream';
import { renderEmergencySheetPdf, renderLetterPdf } from '../exports/renderPdfs';
import { assertCanReadWholeRecord } from '../members/assertCanReadWholeRecord';
import { getRecordSnapshot } from '../records/getRecordSnapshot';
import { assertGuardianPlan, type RecordAccess } from '../records/resolveRecordAccess';
import { listShiftNotes } from '../staffPlans/listShiftNotes';

/** Numbering keeps two files with one name apart. An unscanned file has no path. */
function getArchivePath(
  { category, fileName, scanState }: VaultDocument,
  index: number
): string | null {
  return scanState === 'clean'
    ? `documents/${category}/${index + 1} ${sanitizeFileName(fileName)}`
    : null;
}

async function listAllShiftNotes(
  dependencies: Dependencies,
  access: RecordAccess,
  planId: string,
  cursor?: number
): Promise<ShiftNote[]> {
  const { notes, nextCursor } = await listShiftNotes(dependencies, access, planId, cursor);
  return nextCursor
    ? [...notes, ...(await listAllShiftNotes(dependencies, access, planId, nextCursor))]
    : notes;
}

/** Streams a zip of the record as JSON, both PDFs and every original file, one file at a time. */
export async function createRecordArchive(
  dependencies: Dependencies,
  access: RecordAccess
): Promise<Readable> {
  const { database, keyRing, clock } = dependencies;
  assertCanReadWholeRecord(access);
  assertGuardianPlan(access);
  const snapshot = await getRecordSnapshot(dependencies, access);
  await runInTransaction(dependencies, (context) =>
    auditRecordRead(context, access, {
      action: 'archive.exported',
      target: access.recordId,
      verbPhrase: 'exported',
    })
  );

  const { permissions, recordKey, ...record } = snapshot;
  const documents = record.documents.map((document, index) => ({
    ...document,
    path: getArchivePath(document, index),
  }));
  const photoRow = record.photoDocId ? await getDocument(database, record.photoDocId) : null;
  const photo = photoRow && {
    id: photoRow.id,
    path: `photo/${sanitizeFileName(keyRing.decrypt(photoRow).fileName)}`,
  };
  const staffPlans = await Promise.all(
    record.staffPlans.map(async (plan) => ({
      ...plan,
      shiftNotes: await listAllShiftNotes(dependencies, access, plan.id),
    }))
  );
  const manifest = {
    formatVersion: ARCHIVE_FORMAT_VERSION,
    exportedAt: clock.now(),
    record: { ...record, documents, photo, staffPlans },
  };

  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  zipFile.on('error', (error) => output.destroy(error));
  zipFile.addBuffer(Buffer.from(JSON.stringify(manifest, null, 2)), 'record.json');
  zipFile.addBuffer(await renderEmergencySheetPdf(dependencies, snapshot), 'Emergency sheet.pdf');
  zipFile.addBuffer(await renderLetterPdf(dependencies, snapshot), 'Letter of intent.pdf');

  // yazl neither forwards a source's error nor closes the source when the download is cancelled.
  let currentSource: Readable | undefined;
  output.on('close', () => currentSource?.destroy());
  for (const file of [photo, ...documents]) {
    if (file?.path) {
      zipFile.addReadStreamLazy(file.path, { compress: false }, (callback) => {
        openDocumentStream(dependencies, file.id).then(
          (source) => {
            currentSource = source.on('error', (error) => output.destroy(error));
            callback(null, output.destroyed ? source.destroy() : source);
          },
          (error) => output.destroy(error)
        );
      });
    }
  }
  zipFile.end();
  return output;
}
