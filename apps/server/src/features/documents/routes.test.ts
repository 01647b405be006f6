import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse as parseContentDisposition } from 'content-disposition';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import {
  buildPdfOfSize,
  createTestImage,
  listVisibleDocuments,
  uploadDocumentFixture,
  uploadPhotoFixture,
} from '../../../test/documentFixtures';
import {
  createMemberFixture,
  createOwnerFixture,
  createReleasedSuccessorFixture,
  createUserFixture,
  listAuditActions,
  listNotificationKinds,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import { createLogger } from '../../services/logging/createLogger';
import { getDocument } from './documentQueries';

const server = await createTestServer({ logger: createLogger('silent') });
const serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });

async function createCleanDocument(overrides) {
  const { owner, recordId } = await createOwnerFixture(server);
  const documentId = await uploadDocumentFixture(owner, recordId, overrides);
  await server.runJobs();
  const { fileKey } = await getDocument(server.database, documentId);
  return {
    owner,
    recordId,
    url: `/documents/${documentId}`,
    storedPath: join(server.storageDirectory, fileKey),
  };
}

describe('GET /documents/:id/file', () => {
  it('returns the uploaded bytes', async () => {
    const content = buildPdfOfSize(200_000);
    const { owner, url } = await createCleanDocument({ content });

    const response = await owner.get(`${url}/file`);

    expect(response.rawPayload.equals(content)).toBe(true);
  });

  it('reads from an object that holds no plaintext', async () => {
    const { storedPath } = await createCleanDocument({ content: 'Diagnosis: Dravet syndrome' });

    expect(await readFile(storedPath, 'latin1')).not.toContain('Dravet');
  });

  it('gives Evaluación 계획.pdf the same name in the list and the download', async () => {
    const { owner, recordId, url } = await createCleanDocument({ fileName: 'Evaluación 계획.pdf' });

    const { headers } = await owner.get(`${url}/file`);

    expect(parseContentDisposition(headers['content-disposition']).parameters.filename).toBe(
      'Evaluación 계획.pdf'
    );
    expect(await listVisibleDocuments(owner, recordId)).toMatchObject([
      { fileName: 'Evaluación 계획.pdf' },
    ]);
  });

  it('returns 409 while the scan is pending', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const documentId = await uploadDocumentFixture(owner, recordId);

    const response = await owner.get(`/documents/${documentId}/file`);

    expect(response.statusCode).toBe(409);
  });

  it.each([
    ['modified', (object) => object.fill(0, 199_000, 199_016)],
    ['truncated', (object) => object.subarray(0, 3 * 65_552)],
  ])('never completes the download of a %s object', async (_description, corruptObject) => {
    const { owner, url, storedPath } = await createCleanDocument({
      content: buildPdfOfSize(200_000),
    });
    await writeFile(storedPath, corruptObject(await readFile(storedPath)));

    const download = fetch(`${serverUrl}${url}/file`, {
      headers: { authorization: `Bearer ${owner.token}` },
    }).then((response) => response.arrayBuffer());

    await expect(download).rejects.toThrow();
  });

  it('returns an error response when the first segment is corrupt', async () => {
    const { owner, url, storedPath } = await createCleanDocument();
    await writeFile(storedPath, Buffer.alloc(64));

    const response = await fetch(`${serverUrl}${url}/file`, {
      headers: { authorization: `Bearer ${owner.token}` },
    });

    expect(await response.json()).toMatchObject({ code: 'internal_error' });
  });

  it('succeeds on a lapsed plan', async () => {
    const { owner, url } = await createCleanDocument();
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    const response = await owner.get(`${url}/file`);

    expect(response.statusCode).toBe(200);
  });

  it('audits the download of a released successor and notifies the owner', async () => {
    const { owner, recordId, url } = await createCleanDocument({ category: 'trust' });
    const successor = await createReleasedSuccessorFixture(server, recordId);

    await successor.get(`${url}/file`);

    expect(await listAuditActions(server, recordId)).toContain('document.downloaded');
    expect(await listNotificationKinds(server, owner)).toEqual(['record_read']);
  });

  it('returns 404 outside the circle', async () => {
    const { url } = await createCleanDocument();
    const otherUser = await createUserFixture(server);

    const response = await otherUser.get(`${url}/file`);

    expect(response.statusCode).toBe(404);
  });

  it.each([
    [200, { sectionKey: 'diet' }, { grants: ['diet:read'] }, 1],
    [403, { sectionKey: 'diet' }, { grants: ['safety:read', 'emergencySheet'] }, 0],
    [403, { sectionKey: null }, { grants: ['diet:read'], canReadSensitive: true }, 0],
    [403, { sectionKey: 'diet' }, { role: 'successor' }, 0],
    [403, { sectionKey: 'coverage', category: 'insurance' }, { grants: ['coverage:read'] }, 0],
    [
      200,
      { sectionKey: 'coverage', category: 'insurance' },
      { grants: ['coverage:read'], canReadSensitive: true },
      1,
    ],
  ])(
    'returns %i for document %o and member %o',
    async (statusCode, metadata, membership, listedCount) => {
      const { recordId, url } = await createCleanDocument(metadata);
      const member = await createMemberFixture(server, recordId, membership);

      const response = await member.get(`${url}/file`);

      expect(response.statusCode).toBe(statusCode);
      expect(await listVisibleDocuments(member, recordId)).toHaveLength(listedCount);
    }
  );

  it('gives a reader of the emergency sheet the photo without its metadata', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const content = await createTestImage()
      .withExif({ IFD0: { Artist: 'Maria' } })
      .jpeg()
      .toBuffer();
    const photoId = await uploadPhotoFixture(owner, recordId, { content });
    await server.runJobs();
    const viewer = await createMemberFixture(server, recordId, { grants: ['emergencySheet'] });

    const response = await viewer.get(`/documents/${photoId}/file`);

    expect(response.statusCode).toBe(200);
    expect(response.rawPayload.includes('Maria')).toBe(false);
  });
});

describe('PATCH /documents/:id', () => {
  const RENAME = { fields: { title: 'EEG' }, baseFields: { title: 'Neurology report' } };

  it('merges changes to different fields', async () => {
    const { owner, recordId, url } = await createCleanDocument();
    await owner.patch(url, RENAME);

    await owner.patch(url, { fields: { category: 'other' }, baseFields: { category: 'medical' } });

    expect(await listVisibleDocuments(owner, recordId)).toMatchObject([
      { title: 'EEG', category: 'other' },
    ]);
  });

  it('returns 409 with both values when one field is changed twice', async () => {
    const { owner, url } = await createCleanDocument();
    await owner.patch(url, RENAME);

    const response = await owner.patch(url, { ...RENAME, fields: { title: 'MRI' } });

    expect(response.json().details).toEqual({
      field: 'title',
      currentValue: 'EEG',
      requestedValue: 'MRI',
    });
  });

  it('keeps one reminder for a changed expiry date', async () => {
    const { owner, recordId, url } = await createCleanDocument({ expiresOn: '2028-01-31' });

    await owner.patch(url, {
      fields: { expiresOn: '2029-01-31' },
      baseFields: { expiresOn: '2028-01-31' },
    });

    const response = await owner.get(`/records/${recordId}`);
    expect(response.json().reminders).toMatchObject([{ type: 'renewal' }]);
  });

  it('returns 403 when a contributor moves a document out of their scopes', async () => {
    const { recordId, url } = await createCleanDocument({ sectionKey: 'diet' });
    const contributor = await createMemberFixture(server, recordId, {
      role: 'contributor',
      grants: ['diet:write'],
    });

    const response = await contributor.patch(url, {
      fields: { sectionKey: 'safety' },
      baseFields: { sectionKey: 'diet' },
    });

    expect(response.statusCode).toBe(403);
  });

  it('returns 402 on a lapsed plan', async () => {
    const { owner, url } = await createCleanDocument();
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    const response = await owner.patch(url, RENAME);

    expect(response.statusCode).toBe(402);
  });
});

describe('DELETE /documents/:id', () => {
  it('succeeds when the document is already deleted', async () => {
    const { owner, url } = await createCleanDocument();
    await owner.delete(url);

    const response = await owner.delete(url);

    expect(response.statusCode).toBe(200);
  });

  it('deletes the document and its reminder on a lapsed plan', async () => {
    const { owner, recordId, url } = await createCleanDocument({ expiresOn: '2028-01-31' });
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    await owner.delete(url);

    const response = await owner.get(`/records/${recordId}`);
    expect(response.json()).toMatchObject({ documents: [], reminders: [] });
  });

  it('returns 403 for a viewer', async () => {
    const { recordId, url } = await createCleanDocument({ sectionKey: 'diet' });
    const viewer = await createMemberFixture(server, recordId, { grants: ['diet:read'] });

    const response = await viewer.delete(url);

    expect(response.statusCode).toBe(403);
  });
});
