import { rm, mkdir } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { uploadDocumentFixture, uploadPhotoFixture } from '../../../test/documentFixtures';
import {
  createOwnerFixture,
  createReleasedSuccessorFixture,
  listAuditActions,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import { readZipEntries } from '../../../test/readZipEntries';
import { addItemFixture } from '../../../test/recordFixtures';

const server = await createTestServer();

async function createGuardianFixture() {
  const { owner, recordId } = await createOwnerFixture(server);
  await setSubscriptionFixture(server, owner, { plan: 'guardian' });
  return { owner, recordId, archiveUrl: `/records/${recordId}/archive` };
}

it('holds the JSON, both PDFs, the photo and two documents with one name', async () => {
  const { owner, recordId, archiveUrl } = await createGuardianFixture();
  await uploadPhotoFixture(owner, recordId);
  await uploadDocumentFixture(owner, recordId, { fileName: 'Evaluación 계획.pdf' });
  await uploadDocumentFixture(owner, recordId, { fileName: 'Evaluación 계획.pdf' });
  await server.runJobs();

  const entries = await readZipEntries((await owner.get(archiveUrl)).rawPayload);

  expect(Object.keys(entries)).toEqual([
    'record.json',
    'Emergency sheet.pdf',
    'Letter of intent.pdf',
    'photo/Photo.jpg',
    'documents/medical/1 Evaluación 계획.pdf',
    'documents/medical/2 Evaluación 계획.pdf',
  ]);
});

it('writes the record as versioned JSON', async () => {
  const { owner, recordId, archiveUrl } = await createGuardianFixture();
  await addItemFixture(owner, recordId, 'allergies', { substance: 'Penicillin' });

  const entries = await readZipEntries((await owner.get(archiveUrl)).rawPayload);

  expect(JSON.parse(entries['record.json'])).toMatchObject({
    formatVersion: 1,
    record: { lists: { allergies: { items: [{ fields: { substance: 'Penicillin' } }] } } },
  });
});

it('leaves out a file that has not been scanned', async () => {
  const { owner, recordId, archiveUrl } = await createGuardianFixture();
  await uploadDocumentFixture(owner, recordId);

  const entries = await readZipEntries((await owner.get(archiveUrl)).rawPayload);

  expect(Object.keys(entries)).toHaveLength(3);
});

it('returns 402 on the Family plan', async () => {
  const { owner, recordId } = await createOwnerFixture(server);

  const response = await owner.get(`/records/${recordId}/archive`);

  expect(response.json().code).toBe('guardian_plan_required');
});

it('serves a released successor after the Guardian plan has lapsed', async () => {
  const { owner, recordId, archiveUrl } = await createGuardianFixture();
  const successor = await createReleasedSuccessorFixture(server, recordId);
  await setSubscriptionFixture(server, owner, { plan: 'guardian', status: 'lapsed' });

  const response = await successor.get(archiveUrl);

  expect(response.statusCode).toBe(200);
});

it('audits the export', async () => {
  const { owner, recordId, archiveUrl } = await createGuardianFixture();

  await owner.get(archiveUrl);

  expect(await listAuditActions(server, recordId)).toContain('archive.exported');
});

it('fails the download when a stored file is missing', async () => {
  const { owner, recordId, archiveUrl } = await createGuardianFixture();
  await uploadDocumentFixture(owner, recordId);
  await server.runJobs();
  await rm(server.storageDirectory, { recursive: true });
  await mkdir(server.storageDirectory);

  await expect(owner.get(archiveUrl)).rejects.toThrow();
});
