import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import {
  buildPdfOfSize,
  buildUploadForm,
  uploadDocumentFixture,
} from '../../../test/documentFixtures';
import { createOwnerFixture } from '../../../test/fixtures';
import { getRequiredVariable } from '../../../test/getRequiredVariable';
import { S3FileStorage } from './S3FileStorage';

const bucket = `kinrelay-test-${randomUUID()}`;
const address = { endpoint: getRequiredVariable('S3_ENDPOINT'), region: 'us-east-1' };
const credentials = {
  accessKeyId: getRequiredVariable('S3_ACCESS_KEY_ID'),
  secretAccessKey: getRequiredVariable('S3_SECRET_ACCESS_KEY'),
};
const client = new S3Client({ ...address, credentials, forcePathStyle: true });
await client.send(new CreateBucketCommand({ Bucket: bucket }));
const fileStorage = new S3FileStorage({ ...address, ...credentials, bucket });
const server = await createTestServer({ fileStorage });

it.each([1000, 52_428_800])('returns the %i bytes of an uploaded document', async (sizeBytes) => {
  const { owner, recordId } = await createOwnerFixture(server);
  const content = buildPdfOfSize(sizeBytes);
  const documentId = await uploadDocumentFixture(owner, recordId, { content });
  await server.runJobs();

  const response = await owner.get(`/documents/${documentId}/file`);

  expect(response.rawPayload.equals(content)).toBe(true);
});

it('returns 413 for a file that exceeds the limit by one byte', async () => {
  const { owner, recordId } = await createOwnerFixture(server);
  const form = buildUploadForm(recordId, { content: buildPdfOfSize(52_428_801) });

  const response = await owner.post('/documents', form);

  expect(response.statusCode).toBe(413);
});

it('leaves no object when the source fails', async () => {
  const fileKey = randomUUID();
  async function* readInterruptedUpload() {
    yield randomBytes(12_000_000);
    throw new Error('Connection closed');
  }

  const write = fileStorage.writeFile(fileKey, Readable.from(readInterruptedUpload()));

  await expect(write).rejects.toThrow('Connection closed');
  await expect(fileStorage.readFile(fileKey)).rejects.toMatchObject({ name: 'NoSuchKey' });
});

it('rejects a write that the server refuses', async () => {
  const misconfiguredStorage = new S3FileStorage({
    ...address,
    ...credentials,
    bucket,
    secretAccessKey: 'mistyped',
  });

  const write = misconfiguredStorage.writeFile(
    randomUUID(),
    Readable.from(randomBytes(12_000_000))
  );

  await expect(write).rejects.toThrow();
});

it('deletes an object', async () => {
  const fileKey = randomUUID();
  await fileStorage.writeFile(fileKey, Readable.from(randomBytes(100)));

  await fileStorage.deleteFile(fileKey);

  await expect(fileStorage.readFile(fileKey)).rejects.toMatchObject({ name: 'NoSuchKey' });
});

it('succeeds in deleting an object that does not exist', async () => {
  await expect(fileStorage.deleteFile(randomUUID())).resolves.toBeUndefined();
});
