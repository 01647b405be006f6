import { expect, it } from 'vitest';
import { createTestServer } from '../../test/createTestServer';
import { uploadDocumentFixture } from '../../test/documentFixtures';
import {
  createRecordFixture,
  createUserFixture,
  setSubscriptionFixture,
} from '../../test/fixtures';
import { addItemFixture } from '../../test/recordFixtures';
import { scanPendingDocuments } from '../features/documents/scanPendingDocuments';

const server = await createTestServer();

it.each([
  ['a lone surrogate', 'a\ud83d'],
  ['control characters', 'a\r\n\t\x1b\x7f\u202e\ufeffb'],
  ['path separators', '../C:\\a/%'],
  ['only combining marks', '\u0301'.repeat(255)],
])('serves every download of a record whose names hold %s', async (_title, text) => {
  const owner = await createUserFixture(server, { displayName: text });
  await setSubscriptionFixture(server, owner, { plan: 'guardian' });
  const recordId = await createRecordFixture(owner, text);
  await addItemFixture(owner, recordId, 'allergies', { substance: text });
  const documentId = await uploadDocumentFixture(owner, recordId, { title: text, fileName: text });
  await scanPendingDocuments(server.dependencies);
  const urls = ['emergency-sheet/pdf', 'letter/pdf', 'audit/export', 'archive']
    .map((path) => `/records/${recordId}/${path}`)
    .concat(`/documents/${documentId}/file`);

  const responses = await Promise.all(urls.map((url) => owner.get(url)));

  expect(responses.map((response) => response.statusCode)).toEqual([200, 200, 200, 200, 200]);
});
