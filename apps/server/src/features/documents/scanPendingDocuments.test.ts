import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { EICAR_TEST_STRING } from '../../../dev/FakeVirusScanner';
import { createTestServer } from '../../../test/createTestServer';
import {
  buildPdfOfSize,
  buildUploadForm,
  createTestImage,
  listStoredFileKeys,
  listVisibleDocuments,
  uploadDocumentFixture,
  uploadPhotoFixture,
} from '../../../test/documentFixtures';
import {
  createMemberFixture,
  createOwnerFixture,
  listNotificationKinds,
} from '../../../test/fixtures';
import { createLogger } from '../../services/logging/createLogger';
import { careRecords } from '../records/tables';
import { getDocument } from './documentQueries';
import { getUsedStorageBytes } from './getUsedStorageBytes';
import { readPhotoJpeg } from './readPhotoJpeg';
import { storedFiles } from './tables';

const HEIC_SAMPLE_URL = new URL('../../../test/samples/teal-128x64.heic', import.meta.url);
const CORRUPT_JPEG = Buffer.from('ffd8ffe000104a464946', 'hex');

const server = await createTestServer({ logger: createLogger('silent') });

afterEach(() => vi.restoreAllMocks());

async function createPendingDocument(overrides) {
  const { owner, recordId } = await createOwnerFixture(server);
  const documentId = await uploadDocumentFixture(owner, recordId, overrides);
  const { fileKey } = await getDocument(server.database, documentId);
  return { owner, recordId, documentId, fileKey };
}

async function getPhotoDocId(owner, recordId) {
  const response = await owner.get(`/records/${recordId}`);
  return response.json().photoDocId;
}

async function downloadImage(owner, documentId, variant) {
  const response = await owner.get(`/documents/${documentId}/${variant}`);
  return sharp(response.rawPayload);
}

describe('an infected file', () => {
  it('is deleted and uses no quota', async () => {
    const { owner, fileKey } = await createPendingDocument({ content: EICAR_TEST_STRING });

    await server.runJobs();

    expect(await listStoredFileKeys(server)).not.toContain(fileKey);
    expect(await getUsedStorageBytes(server.database, owner.id)).toBe(0);
  });

  it('is reported to its uploader once, even by concurrent workers', async () => {
    const { owner, recordId } = await createPendingDocument({ content: EICAR_TEST_STRING });

    await Promise.all([server.runJobs(), server.runJobs()]);

    expect(await listNotificationKinds(server, owner)).toEqual(['document_rejected']);
    expect(await listVisibleDocuments(owner, recordId)).toMatchObject([
      { scanState: 'rejected', rejectionReason: 'file_infected' },
    ]);
  });

  it('is not listed for a viewer', async () => {
    const { recordId } = await createPendingDocument({
      content: EICAR_TEST_STRING,
      sectionKey: 'diet',
    });
    const viewer = await createMemberFixture(server, recordId, { grants: ['diet:read'] });

    await server.runJobs();

    expect(await listVisibleDocuments(viewer, recordId)).toEqual([]);
  });
});

describe('an unavailable scanner', () => {
  it('leaves a 40 MB file pending and stored', async () => {
    const { owner, recordId, fileKey } = await createPendingDocument({
      content: buildPdfOfSize(40 * 1024 ** 2),
    });
    vi.spyOn(server.virusScanner, 'scanStream').mockRejectedValue(new Error('ECONNREFUSED'));

    await server.runJobs();

    expect(await listVisibleDocuments(owner, recordId)).toMatchObject([{ scanState: 'pending' }]);
    expect(await listStoredFileKeys(server)).toContain(fileKey);
  });

  it('is tried again after a minute', async () => {
    const { owner, recordId } = await createPendingDocument();
    vi.spyOn(server.virusScanner, 'scanStream').mockRejectedValue(new Error('ECONNREFUSED'));
    await server.runJobs();
    vi.restoreAllMocks();

    await server.advanceClock(MINUTE_MS);
    await server.runJobs();

    expect(await listVisibleDocuments(owner, recordId)).toMatchObject([{ scanState: 'clean' }]);
  });
});

describe('images', () => {
  it('previews HEIC content named card.jpg', async () => {
    const content = await readFile(HEIC_SAMPLE_URL);
    const { owner, recordId, documentId } = await createPendingDocument({
      content,
      fileName: 'card.jpg',
    });

    await server.runJobs();

    const preview = await downloadImage(owner, documentId, 'preview');
    expect(await preview.metadata()).toMatchObject({ format: 'jpeg', width: 128, height: 64 });
    expect(await listVisibleDocuments(owner, recordId)).toMatchObject([{ mime: 'image/heic' }]);
  });

  it('previews a TIFF as a JPEG', async () => {
    const content = await createTestImage().tiff().toBuffer();
    const { owner, documentId } = await createPendingDocument({ content });

    await server.runJobs();

    const preview = await downloadImage(owner, documentId, 'preview');
    expect(await preview.metadata()).toMatchObject({ format: 'jpeg', width: 60, height: 40 });
  });

  it('turns the thumbnail upright by its EXIF orientation', async () => {
    // Orientation 6 rotates clockwise, which moves the white left half to the top.
    const image = createTestImage().extend({ left: 60, background: 'white' });
    const content = await image.withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { owner, documentId } = await createPendingDocument({ content });

    await server.runJobs();

    const thumbnail = await downloadImage(owner, documentId, 'thumbnail');
    const topRightPixel = thumbnail.extract({ left: 399, top: 0, width: 1, height: 1 });
    expect([...(await topRightPixel.raw().toBuffer())]).toEqual([255, 255, 255]);
  });

  it.each(['thumbnail', 'preview'])('removes GPS tags from the %s', async (variant) => {
    const gpsTags = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } };
    const content = await createTestImage().withExif(gpsTags).jpeg().toBuffer();
    const { owner, documentId } = await createPendingDocument({ content });

    await server.runJobs();

    const image = await downloadImage(owner, documentId, variant);
    expect(await image.metadata()).not.toHaveProperty('exif');
  });

  it('keeps a document whose image cannot be decoded', async () => {
    const { owner, recordId } = await createPendingDocument({ content: CORRUPT_JPEG });

    await server.runJobs();

    expect(await listVisibleDocuments(owner, recordId)).toMatchObject([
      { scanState: 'clean', hasPreview: false },
    ]);
  });
});

describe('the record photo', () => {
  it('is not set before its scan', async () => {
    const { owner, recordId } = await createOwnerFixture(server);

    const photoId = await uploadPhotoFixture(owner, recordId);

    expect(await getPhotoDocId(owner, recordId)).toBeNull();
    expect(await readPhotoJpeg(server.dependencies, photoId)).toBeNull();
  });

  it('is the latest of several uploads, which replaces the others', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const firstPhotoId = await uploadPhotoFixture(owner, recordId);
    const secondPhotoId = await uploadPhotoFixture(owner, recordId);

    await Promise.all([server.runJobs(), server.runJobs()]);

    expect(await getPhotoDocId(owner, recordId)).toBe(secondPhotoId);
    expect(await readPhotoJpeg(server.dependencies, firstPhotoId)).toBeNull();
  });

  it('stays when its replacement cannot be decoded', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const photoId = await uploadPhotoFixture(owner, recordId);
    await uploadPhotoFixture(owner, recordId, { content: CORRUPT_JPEG });

    await server.runJobs();

    expect(await getPhotoDocId(owner, recordId)).toBe(photoId);
    expect(await listVisibleDocuments(owner, recordId)).toMatchObject([
      { rejectionReason: 'photo_unreadable' },
    ]);
  });

  it('is unset when its document is deleted', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const photoId = await uploadPhotoFixture(owner, recordId);
    await server.runJobs();

    await owner.delete(`/documents/${photoId}`);

    expect(await getPhotoDocId(owner, recordId)).toBeNull();
  });
});

describe('orphaned files', () => {
  /** Stores what a process leaves behind while it is writing an upload. */
  async function createReservedFile() {
    const id = randomUUID();
    const reservedUntil = addMilliseconds(server.clock.now(), HOUR_MS);
    await server.database
      .insert(storedFiles)
      .values({ id, content: server.keyRing.encrypt(id, {}), reservedUntil });
    await server.fileStorage.writeFile(id, Readable.from(['partial']));
    return id;
  }

  it('deletes the file of a deleted document', async () => {
    const { owner, documentId, fileKey } = await createPendingDocument();
    await owner.delete(`/documents/${documentId}`);

    await server.runJobs();

    expect(await listStoredFileKeys(server)).not.toContain(fileKey);
  });

  it('deletes the files of a deleted record', async () => {
    const { recordId, fileKey } = await createPendingDocument();
    await server.database.delete(careRecords).where(eq(careRecords.id, recordId));

    await server.runJobs();

    expect(await listStoredFileKeys(server)).not.toContain(fileKey);
  });

  it('retries a deletion that storage refused', async () => {
    const { owner, documentId, fileKey } = await createPendingDocument();
    await owner.delete(`/documents/${documentId}`);
    vi.spyOn(server.fileStorage, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
    await server.runJobs();

    await server.runJobs();

    expect(await listStoredFileKeys(server)).not.toContain(fileKey);
  });

  it('deletes a file that storage completes after reporting a failed write', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    const writeFile = vi.spyOn(server.fileStorage, 'writeFile');
    writeFile.mockRejectedValueOnce(new Error('socket hang up'));
    await owner.post('/documents', buildUploadForm(recordId));
    const [fileKey] = writeFile.mock.lastCall;
    await server.fileStorage.writeFile(fileKey, Readable.from(['ciphertext']));

    await server.advanceClock(DAY_MS);
    await server.runJobs();

    expect(await listStoredFileKeys(server)).not.toContain(fileKey);
  });

  it('keeps a file that is still being written', async () => {
    const fileKey = await createReservedFile();

    await server.runJobs();

    expect(await listStoredFileKeys(server)).toContain(fileKey);
  });

  it('deletes the file of a crashed upload when its reservation ends', async () => {
    const fileKey = await createReservedFile();

    await server.advanceClock(HOUR_MS);
    await server.runJobs();

    expect(await listStoredFileKeys(server)).not.toContain(fileKey);
  });
});
