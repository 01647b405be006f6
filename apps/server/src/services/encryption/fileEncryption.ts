import { createCipheriv, createDecipheriv } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const SEGMENT_BYTES = 64 * 1024;
const TAG_BYTES = 16;
const ENCRYPTED_SEGMENT_BYTES = SEGMENT_BYTES + TAG_BYTES;

/** A key encrypts one file, so the index is a unique nonce. It also fixes the segments' order. */
function createNonce(segmentIndex: number): Buffer {
  const nonce = Buffer.alloc(12);
  nonce.writeUInt32BE(segmentIndex, 8);
  return nonce;
}

/**
 * Encrypts in segments of `SEGMENT_BYTES`, each followed by its tag. The last segment is always
 * shorter, and may be empty, so a file that is cut at a segment boundary does not decrypt.
 */
export async function* encryptFile(
  key: Buffer,
  plaintext: AsyncIterable<Buffer>
): AsyncGenerator<Buffer> {
  let segmentIndex = 0;
  let remainingBytes = SEGMENT_BYTES;
  let cipher = createCipheriv(ALGORITHM, key, createNonce(segmentIndex));
  for await (const chunk of plaintext) {
    let offset = 0;
    while (offset < chunk.length) {
      const slice = chunk.subarray(offset, offset + remainingBytes);
      offset += slice.length;
      remainingBytes -= slice.length;
      yield cipher.update(slice);
      if (remainingBytes === 0) {
        cipher.final();
        yield cipher.getAuthTag();
        segmentIndex += 1;
        remainingBytes = SEGMENT_BYTES;
        cipher = createCipheriv(ALGORITHM, key, createNonce(segmentIndex));
      }
    }
  }
  cipher.final();
  yield cipher.getAuthTag();
}

function decryptSegment(key: Buffer, segmentIndex: number, segment: Buffer): Buffer {
  const decipher = createDecipheriv(ALGORITHM, key, createNonce(segmentIndex), {
    authTagLength: TAG_BYTES,
  });
  decipher.setAuthTag(segment.subarray(-TAG_BYTES));
  const plaintext = decipher.update(segment.subarray(0, -TAG_BYTES));
  decipher.final();
  return plaintext;
}

/**
 * Yields only authenticated bytes. Each segment is withheld until the next one is verified, so a
 * modified or truncated file throws before its last byte is yielded.
 */
export async function* decryptFile(
  key: Buffer,
  ciphertext: AsyncIterable<Buffer>
): AsyncGenerator<Buffer> {
  let segmentIndex = 0;
  let unreadBytes = Buffer.alloc(0);
  let withheldPlaintext: Buffer = Buffer.alloc(0);
  for await (const chunk of ciphertext) {
    unreadBytes = Buffer.concat([unreadBytes, chunk]);
    while (unreadBytes.length >= ENCRYPTED_SEGMENT_BYTES) {
      const segment = unreadBytes.subarray(0, ENCRYPTED_SEGMENT_BYTES);
      const plaintext = decryptSegment(key, segmentIndex, segment);
      if (segmentIndex > 0) {
        yield withheldPlaintext;
      }
      withheldPlaintext = plaintext;
      unreadBytes = unreadBytes.subarray(ENCRYPTED_SEGMENT_BYTES);
      segmentIndex += 1;
    }
  }
  yield Buffer.concat([withheldPlaintext, decryptSegment(key, segmentIndex, unreadBytes)]);
}
