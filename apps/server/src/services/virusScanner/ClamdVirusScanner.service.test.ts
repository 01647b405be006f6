import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { expect, it } from 'vitest';
import { EICAR_TEST_STRING } from '../../../dev/FakeVirusScanner';
import { createTestServer } from '../../../test/createTestServer';
import {
  buildDocx,
  buildPdfOfSize,
  listVisibleDocuments,
  uploadDocumentFixture,
} from '../../../test/documentFixtures';
import { createOwnerFixture } from '../../../test/fixtures';
import { getRequiredVariable } from '../../../test/getRequiredVariable';
import { ClamdVirusScanner } from './ClamdVirusScanner';

const MAX_FILE_SIZE_BYTES = 52_428_800;
const INFECTED = { scanState: 'rejected', rejectionReason: 'file_infected' };

const server = await createTestServer({
  virusScanner: new ClamdVirusScanner({
    host: getRequiredVariable('CLAMD_HOST'),
    port: Number(getRequiredVariable('CLAMD_PORT')),
  }),
});

async function uploadAndScan(content) {
  const { owner, recordId } = await createOwnerFixture(server);
  await uploadDocumentFixture(owner, recordId, { content });
  await server.runJobs();
  const [document] = await listVisibleDocuments(owner, recordId);
  return document;
}

function renderPdf(options) {
  const pdf = new PdfDocument(options).text('Guardianship order');
  pdf.end();
  return buffer(pdf);
}

it('accepts an ordinary PDF', async () => {
  expect(await uploadAndScan(await renderPdf())).toMatchObject({ scanState: 'clean' });
});

it('accepts a clean 50 MB file', async () => {
  expect(await uploadAndScan(buildPdfOfSize(MAX_FILE_SIZE_BYTES))).toMatchObject({
    scanState: 'clean',
  });
});

it('rejects the EICAR file', async () => {
  expect(await uploadAndScan(EICAR_TEST_STRING)).toMatchObject(INFECTED);
});

it('rejects EICAR inside a .docx', async () => {
  const content = await buildDocx({ 'word/embeddings/object.bin': EICAR_TEST_STRING });

  expect(await uploadAndScan(content)).toMatchObject(INFECTED);
});

it('rejects EICAR at the end of a 50 MB file', async () => {
  const content = buildPdfOfSize(MAX_FILE_SIZE_BYTES);
  content.write(EICAR_TEST_STRING, MAX_FILE_SIZE_BYTES - EICAR_TEST_STRING.length);

  expect(await uploadAndScan(content)).toMatchObject(INFECTED);
});

it.each(['1.4', '1.7', '1.7ext3'])(
  'rejects a password-protected PDF %s as encrypted',
  async (pdfVersion) => {
    const content = await renderPdf({ pdfVersion, userPassword: 'secret' });

    expect(await uploadAndScan(content)).toMatchObject({ rejectionReason: 'file_encrypted' });
  }
);

it('accepts a PDF that restricts editing but opens without a password', async () => {
  const content = await renderPdf({ pdfVersion: '1.7', ownerPassword: 'secret' });

  expect(await uploadAndScan(content)).toMatchObject({ scanState: 'clean' });
});
