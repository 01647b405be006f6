import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import {
  buildDocx,
  buildPdfOfSize,
  buildUploadForm,
  createTestImage,
  listStoredFileKeys,
  listVisibleDocuments,
  PDF_CONTENT,
  uploadDocumentFixture,
} from '../../../test/documentFixtures';
import {
  createMemberFixture,
  createOwnerFixture,
  createUserFixture,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import { members } from '../members/tables';
import { getUsedStorageBytes } from './getUsedStorageBytes';
import { storeGeneratedDocument } from './storeGeneratedDocument';
import { documents } from './tables';

const DOCX_MIME = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const COMPOUND_FILE = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');
const EXECUTABLE = Buffer.from('4d5a9000'.padEnd(256, '0'), 'hex');

const server = await createTestServer();
const serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });

function postUpload(client, recordId, overrides) {
  return client.post('/documents', buildUploadForm(recordId, overrides));
}

/** Opens a real connection, and returns it with the body that the test is to send. */
async function openUploadRequest(user, recordId, overrides) {
  const encodedForm = new Response(buildUploadForm(recordId, overrides));
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const headers = {
    authorization: `Bearer ${user.token}`,
    'content-type': encodedForm.headers.get('content-type'),
    'content-length': body.length,
  };
  return { body, uploadRequest: request(`${serverUrl}/documents`, { method: 'POST', headers }) };
}

/** Resolves once the server has started to store the file. */
async function sendHalfOfUpload(user, recordId) {
  const initialFileKeys = await listStoredFileKeys(server);
  const overrides = { content: buildPdfOfSize(1_000_000), sectionKey: 'diet' };
  const { body, uploadRequest } = await openUploadRequest(user, recordId, overrides);
  uploadRequest.write(body.subarray(0, 500_000));
  await expect
    .poll(() => listStoredFileKeys(server), { timeout: 20_000 })
    .not.toEqual(initialFileKeys);
  return { uploadRequest, remainingBody: body.subarray(500_000) };
}

/** Leaves `remainingBytes` of the Family plan's 10 GB. */
async function fillVault(owner, recordId, remainingBytes) {
  for (let index = 0; index < 10; index += 1) {
    const id = await uploadDocumentFixture(owner, recordId);
    const sizeBytes = 1024 ** 3 - (index === 0 ? remainingBytes : 0);
    await server.database.update(documents).set({ sizeBytes }).where(eq(documents.id, id));
  }
}

it('lists a new document as pending', async () => {
  const { owner, recordId } = await createOwnerFixture(server);

  await postUpload(owner, recordId, { sectionKey: 'education', expiresOn: '2028-03-01' });

  expect(await listVisibleDocuments(owner, recordId)).toMatchObject([
    {
      title: 'Neurology report',
      scanState: 'pending',
      sectionKey: 'education',
      expiresOn: '2028-03-01',
      sizeBytes: 48,
    },
  ]);
});

describe('type detection', async () => {
  it.each([
    ['scan.jpg', 'image/png', 'scan.jpg.png', await createTestImage().png().toBuffer()],
    ['scan.webp', 'image/webp', 'scan.webp', await createTestImage().webp().toBuffer()],
    ['SCAN.TIFF', 'image/tiff', 'SCAN.TIFF', await createTestImage().tiff().toBuffer()],
    ['IEP 3.1.2027', 'application/pdf', 'IEP 3.1.2027.pdf', PDF_CONTENT],
    ['letter.docx', DOCX_MIME, 'letter.docx', await buildDocx()],
    ['budget.xls', 'application/vnd.ms-excel', 'budget.xls', COMPOUND_FILE],
    ['weight.txt', 'text/plain', 'weight.txt', 'BMI 21 in March'],
    ['utf16.txt', 'text/plain', 'utf16.txt', Buffer.from('\ufeffNotes', 'utf16le')],
    ['stray.txt', 'text/plain', 'stray.txt', 'Give one tablet\0 with breakfast'],
    ['page.html', 'text/plain', 'page.html.txt', '<html></html>'],
  ])('stores %s as %s named %s', async (fileName, mime, expectedFileName, content) => {
    const { owner, recordId } = await createOwnerFixture(server);

    await postUpload(owner, recordId, { fileName, content });

    expect(await listVisibleDocuments(owner, recordId)).toMatchObject([
      { mime, fileName: expectedFileName },
    ]);
  });
});

describe('bad input', () => {
  it.each([
    [400, 'file_empty', { content: '' }],
    [400, 'file_type_unsupported', { content: EXECUTABLE }],
    [400, 'photo_unreadable', { isPhoto: true }],
    [400, 'validation_failed', { expiresOn: '2027-02-30' }],
    [413, 'file_too_large', { content: buildPdfOfSize(52_428_801) }],
  ])('returns %i %s and stores nothing', async (statusCode, code, overrides) => {
    const { owner, recordId } = await createOwnerFixture(server);
    const initialFileKeys = await listStoredFileKeys(server);

    const response = await postUpload(owner, recordId, overrides);

    expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
    expect(await listStoredFileKeys(server)).toEqual(initialFileKeys);
    expect(await getUsedStorageBytes(server.database, owner.id)).toBe(0);
  });

  it('accepts a file of exactly 52,428,800 bytes', async () => {
    const { owner, recordId } = await createOwnerFixture(server);

    await postUpload(owner, recordId, { content: buildPdfOfSize(52_428_800) });

    expect(await getUsedStorageBytes(server.database, owner.id)).toBe(52_428_800);
  });

  it('returns 400 when the file precedes the metadata', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const form = buildUploadForm(recordId, { content: buildPdfOfSize(500_000) });
    const metadata = form.get('metadata');
    form.delete('metadata');
    form.append('metadata', metadata);

    const response = await owner.post('/documents', form);

    expect(response.json().code).toBe('request_malformed');
  });

  it('returns 400 when the body is not multipart', async () => {
    const { owner, recordId } = await createOwnerFixture(server);

    const response = await owner.post('/documents', { recordId });

    expect(response.json().code).toBe('request_malformed');
  });

  it('lets a client finish sending a file that is refused early', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const content = Buffer.alloc(30_000_000, EXECUTABLE);
    const { body, uploadRequest } = await openUploadRequest(owner, recordId, { content });

    uploadRequest.end(body);

    const [[response]] = await Promise.all([
      once(uploadRequest, 'response'),
      once(uploadRequest, 'finish'),
    ]);
    expect(response.resume().statusCode).toBe(400);
  });

  it('keeps no file and uses no quota when the upload is cut off halfway', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const initialFileKeys = await listStoredFileKeys(server);
    const { uploadRequest } = await sendHalfOfUpload(owner, recordId);

    await once(uploadRequest.destroy(), 'error');

    await expect
      .poll(() => listStoredFileKeys(server), { timeout: 20_000 })
      .toEqual(initialFileKeys);
    expect(await getUsedStorageBytes(server.database, owner.id)).toBe(0);
  });
});

describe('retries', () => {
  it('stores one file for concurrent requests with one id', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const initialFileKeys = await listStoredFileKeys(server);
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => postUpload(owner, recordId, { id })));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([201, 201, 201]);
    expect(await listStoredFileKeys(server)).toHaveLength(initialFileKeys.length + 1);
  });

  it('does not restore a deleted document', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const id = await uploadDocumentFixture(owner, recordId);
    await owner.delete(`/documents/${id}`);

    await uploadDocumentFixture(owner, recordId, { id });

    expect(await listVisibleDocuments(owner, recordId)).toEqual([]);
  });
});

describe('access', () => {
  it.each([
    [201, { sectionKey: 'education', category: 'iep' }],
    [403, { sectionKey: 'education', category: 'id' }],
    [403, { sectionKey: 'diet', category: 'other' }],
    [403, { sectionKey: null, category: 'other' }],
    [403, { sectionKey: 'education', isPhoto: true }],
  ])('returns %i when a contributor to education uploads %o', async (statusCode, overrides) => {
    const { recordId } = await createOwnerFixture(server);
    const grants = ['education:write', 'diet:read'];
    const contributor = await createMemberFixture(server, recordId, {
      role: 'contributor',
      grants,
    });

    const response = await postUpload(contributor, recordId, overrides);

    expect(response.statusCode).toBe(statusCode);
  });

  it('returns 403 when a contributor to identity links a photo to another scope', async () => {
    const { recordId } = await createOwnerFixture(server);
    const contributor = await createMemberFixture(server, recordId, {
      role: 'contributor',
      grants: ['identity:write'],
    });

    const response = await postUpload(contributor, recordId, {
      isPhoto: true,
      sectionKey: 'trust',
    });

    expect(response.statusCode).toBe(403);
  });

  it('returns 404 outside the circle', async () => {
    const { recordId } = await createOwnerFixture(server);

    const response = await postUpload(await createUserFixture(server), recordId);

    expect(response.statusCode).toBe(404);
  });

  it('returns 404 when the uploader is revoked during the transfer', async () => {
    const { recordId } = await createOwnerFixture(server);
    const contributor = await createMemberFixture(server, recordId, {
      role: 'contributor',
      grants: ['diet:write'],
    });
    const { uploadRequest, remainingBody } = await sendHalfOfUpload(contributor, recordId);
    await server.database
      .update(members)
      .set({ state: 'revoked' })
      .where(eq(members.id, contributor.memberId));

    const [response] = await once(uploadRequest.end(remainingBody), 'response');

    expect(response.resume().statusCode).toBe(404);
  });

  it('returns 402 on a lapsed plan', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    const response = await postUpload(owner, recordId);

    expect(response.json().code).toBe('plan_lapsed');
  });
});

describe('quota', () => {
  it('returns 402 with the used and remaining bytes', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await fillVault(owner, recordId, 999);

    const response = await postUpload(owner, recordId, { content: buildPdfOfSize(1000) });

    expect(response.statusCode).toBe(402);
    expect(response.json().details).toEqual({
      usedBytes: 10_737_417_241,
      remainingBytes: 999,
      isOwner: true,
    });
  });

  it('accepts only the concurrent uploads that fit', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await fillVault(owner, recordId, 2000);
    const content = buildPdfOfSize(1000);

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => postUpload(owner, recordId, { content }))
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 201, 402, 402]);
  });

  it('stores a generated document once, even in a full vault', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    await fillVault(owner, recordId, 0);
    const letter = {
      id: randomUUID(),
      recordId,
      title: 'Letter',
      category: 'other',
      content: PDF_CONTENT,
    };

    await storeGeneratedDocument(server.dependencies, letter);
    await storeGeneratedDocument(server.dependencies, letter);

    const listedDocuments = await listVisibleDocuments(owner, recordId);
    expect(listedDocuments.filter(({ title }) => title === 'Letter')).toMatchObject([
      { fileName: 'Letter.pdf', scanState: 'clean' },
    ]);
  });
});
