import { buffer } from 'node:stream/consumers';
import type { CareDocument } from '@kinrelay/shared/exports/documentModel';
import PDFDocument from 'pdfkit';
import { drawLetter } from './drawLetter';
import { drawSection } from './drawSection';
import { drawFooters, drawHeader, reserveFooterSpace } from './pageFrame';
import { PdfWriter } from './PdfWriter';
import { PAGE } from './styles';

export interface PdfOptions {
  /** A `letter` opens with prose and a table of contents. */
  layout: 'sheet' | 'letter';
  photo: Buffer | null;
  createdAt: Date;
}

export async function writeDocumentPdf(
  document: CareDocument,
  { layout, photo, createdAt }: PdfOptions
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    pdfVersion: '1.7',
    tagged: true,
    lang: 'en-US',
    displayTitle: true,
    bufferPages: true,
    info: {
      Title: `${document.title} for ${document.personName}`,
      Creator: 'Kinrelay',
      CreationDate: createdAt,
    },
  });
  const root = pdf.struct('Document');
  pdf.addStructure(root);

  const writer = new PdfWriter(pdf);
  reserveFooterSpace(writer, document);
  drawHeader(writer, root, document, photo);
  if (layout === 'letter') {
    await drawLetter(writer, root, document.sections);
  } else {
    for (const section of document.sections) {
      await drawSection(writer, root, section);
    }
  }
  drawFooters(writer, document);

  root.end();
  pdf.end();
  return buffer(pdf);
}
