import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { ZipFile } from 'yazl';

export const PDF_CONTENT = Buffer.from('%PDF-1.4\n1 0 obj <<>> endobj\ntrailer <<>>\n%%EOF\n');

/** Returns a sharp pipeline of a 60 by 40 picture in one color. */
export function createTestImage() {
  return sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } });
}

/** `overrides` are fields of the upload's metadata. */
export function buildUploadForm(recordId, { content = PDF_CONTENT, ...overrides } = {}) {
  const metadata = {
    id: randomUUID(),
    recordId,
    title: 'Neurology report',
    fileName: 'Neurology report.pdf',
    category: 'medical',
    sectionKey: null,
    expiresOn: null,
    isPhoto: false,
    ...overrides,
  };
  const form = new FormData();
  form.append('metadata', JSON.stringify(metadata));
  form.append('file', new Blob([content]), 'upload');
  return form;
}

/** Returns the id of a document that stays pending until the jobs run. */
export async function uploadDocumentFixture(client, recordId, overrides = {}) {
  const id = overrides.id ?? randomUUID();
  const response = await client.post('/documents', buildUploadForm(recordId, { ...overrides, id }));
  if (response.statusCode !== 201) {
    throw new Error(`POST /documents returned ${response.statusCode}: ${response.body}`);
  }
  return id;
}

/** Returns the id that becomes the record's `photoDocId` when the jobs run. */
export async function uploadPhotoFixture(client, recordId, overrides = {}) {
  return uploadDocumentFixture(client, recordId, {
    content: await createTestImage().jpeg().toBuffer(),
    title: 'Photo',
    fileName: 'Photo.jpg',
    category: 'other',
    sectionKey: 'identity',
    isPhoto: true,
    ...overrides,
  });
}

export async function listVisibleDocuments(client, recordId) {
  const response = await client.get(`/records/${recordId}`);
  return response.json().documents;
}

/** Returns a PDF header followed by spaces, `sizeBytes` in all. */
export function buildPdfOfSize(sizeBytes) {
  const content = Buffer.alloc(sizeBytes, ' ');
  PDF_CONTENT.copy(content);
  return content;
}

/** Lists the objects in the server's disk storage. */
export async function listStoredFileKeys(server) {
  return (await readdir(server.storageDirectory)).sort();
}

/** Returns a minimal Word file. `extraEntries` maps further paths in its archive to their text. */
export function buildDocx(extraEntries = {}) {
  const entries = {
    '[Content_Types].xml':
      '<Types><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>',
    'word/document.xml': '<w:document/>',
    ...extraEntries,
  };
  const archive = new ZipFile();
  for (const [path, text] of Object.entries(entries)) {
    archive.addBuffer(Buffer.from(text), path);
  }
  archive.end();
  return buffer(archive.outputStream);
}
