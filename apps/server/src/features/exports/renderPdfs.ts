import { getCalendarDate } from '@kinrelay/shared/common/dates';
import type { CareDocument, DocumentSource } from '@kinrelay/shared/exports/documentModel';
import { buildEmergencySheet } from '@kinrelay/shared/exports/emergencySheet';
import { buildLetterOfIntent, type LetterSource } from '@kinrelay/shared/exports/letterOfIntent';
import { buildStaffPlanDocument } from '@kinrelay/shared/staffPlans/staffPlanDocument';
import type { StaffPlanFields } from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import type { Dependencies } from '../../dependencies';
import { readPhotoJpeg } from '../documents/readPhotoJpeg';
import type { PdfOptions } from './pdf/writeDocumentPdf';

async function renderPdf(
  dependencies: Dependencies,
  { photoDocId, timeZone }: DocumentSource,
  buildDocument: (today: string) => CareDocument,
  options: Omit<PdfOptions, 'photo'> = { layout: 'sheet', createdAt: dependencies.clock.now() }
): Promise<Buffer> {
  // pdfkit and its fonts stay out of memory until the first PDF.
  const { writeDocumentPdf } = await import('./pdf/writeDocumentPdf');
  const photo = photoDocId ? await readPhotoJpeg(dependencies, photoDocId) : null;
  const document = buildDocument(getCalendarDate(options.createdAt, timeZone));
  return writeDocumentPdf(document, { ...options, photo });
}

export function renderEmergencySheetPdf(
  dependencies: Dependencies,
  snapshot: DocumentSource
): Promise<Buffer> {
  return renderPdf(dependencies, snapshot, (today) => buildEmergencySheet(snapshot, today));
}

export function renderLetterPdf(
  dependencies: Dependencies,
  snapshot: LetterSource,
  createdAt: Date = dependencies.clock.now()
): Promise<Buffer> {
  return renderPdf(dependencies, snapshot, (today) => buildLetterOfIntent(snapshot, today), {
    layout: 'letter',
    createdAt,
  });
}

export function renderStaffPlanPdf(
  dependencies: Dependencies,
  snapshot: DocumentSource,
  plan: StaffPlanFields
): Promise<Buffer> {
  return renderPdf(dependencies, snapshot, (today) =>
    buildStaffPlanDocument(snapshot, plan, today)
  );
}
