import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { decryptFile, encryptFile } from './fileEncryption';

const KEY = randomBytes(32);
const SEGMENT_BYTES = 65_536;
const ENCRYPTED_SEGMENT_BYTES = 65_552;

function* splitIntoChunks(content, chunkBytes) {
  for (let offset = 0; offset < content.length; offset += chunkBytes) {
    yield content.subarray(offset, offset + chunkBytes);
  }
}

/** Returns two full segments and the empty last one. */
async function createEncryptedSegments() {
  const ciphertext = await buffer(encryptFile(KEY, [randomBytes(2 * SEGMENT_BYTES)]));
  return [...splitIntoChunks(ciphertext, ENCRYPTED_SEGMENT_BYTES)];
}

it.each([1, 65_535, 65_536, 65_537, 200_000])(
  'decrypts %i bytes to the same bytes',
  async (sizeBytes) => {
    const plaintext = randomBytes(sizeBytes);
    const ciphertext = await buffer(encryptFile(KEY, splitIntoChunks(plaintext, 7001)));

    const result = await buffer(decryptFile(KEY, splitIntoChunks(ciphertext, 9973)));

    expect(result.equals(plaintext)).toBe(true);
  }
);

it.each([
  ['reordered', [1, 0, 2]],
  ['missing from the middle', [0, 2]],
  ['missing from the end', [0, 1]],
  ['appended', [0, 1, 2, 2]],
  ['all missing', []],
])('throws when segments are %s', async (_description, segmentIndexes) => {
  const segments = await createEncryptedSegments();

  const result = buffer(
    decryptFile(
      KEY,
      segmentIndexes.map((index) => segments[index])
    )
  );

  await expect(result).rejects.toThrow();
});

it('withholds the last full segment until the end of the file is verified', async () => {
  const segments = await createEncryptedSegments();
  const plaintextChunks = decryptFile(KEY, segments.slice(0, 2));

  await plaintextChunks.next();

  await expect(plaintextChunks.next()).rejects.toThrow();
});
