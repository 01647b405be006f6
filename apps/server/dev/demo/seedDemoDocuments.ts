import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import type { DemoUser } from './createDemoUser';

const DEMO_DOCUMENTS = [
  {
    title: 'Photo',
    category: 'other',
    sectionKey: 'identity',
    isPhoto: true,
    drawingName: 'portrait.svg',
  },
  {
    title: 'Medicaid card',
    category: 'insurance',
    sectionKey: 'coverage',
    drawingName: 'card.svg',
  },
  { title: 'Seizure action plan', category: 'medical', sectionKey: 'protocols' },
  { title: 'Letters of guardianship', category: 'guardianship', sectionKey: 'guardianship' },
  { title: 'SSI award letter', category: 'benefit', sectionKey: 'benefits' },
];

async function renderDrawing(drawingName: string): Promise<Buffer> {
  return sharp(await readFile(new URL(drawingName, import.meta.url)))
    .jpeg()
    .toBuffer();
}

function renderSamplePdf(title: string): Promise<Buffer> {
  const pdf = new PDFDocument();
  pdf.fontSize(24).text(title).fontSize(12).text('A sample document for an invented family.').end();
  return buffer(pdf);
}

export async function seedDemoDocuments(owner: DemoUser, recordId: string): Promise<void> {
  for (const { drawingName, ...document } of DEMO_DOCUMENTS) {
    const content = await (drawingName
      ? renderDrawing(drawingName)
      : renderSamplePdf(document.title));
    const fileName = `${document.title}.${drawingName ? 'jpg' : 'pdf'}`;
    const form = new FormData();
    form.append(
      'metadata',
      JSON.stringify({
        id: randomUUID(),
        recordId,
        fileName,
        expiresOn: null,
        isPhoto: false,
        ...document,
      })
    );
    form.append('file', new Blob([content]), fileName);
    await owner.sendRequest({ method: 'POST', url: '/documents', data: form });
  }
}
